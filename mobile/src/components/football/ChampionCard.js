import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemeScope, useStyles, useTheme } from '../../theme/ThemeContext.js';
import { Wedges } from '../Header.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';

const LONG_NAME_LENGTH = 24;

export function ChampionCard({ team }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <ThemeScope scheme="dark">
      <Row
        gap="lg"
        padding="lg"
        accessible
        role="img"
        aria-label={t('football.championsName', { teamName: team.name })}
        style={styles.card}
      >
        <Wedges color={colors.accent} opacity={0.16} />
        <Crest team={team} size={52} />
        <Column isFlexible>
          <Text variant="label" weight={700} color="accentText">
            {t('football.champions')}
          </Text>
          <Text
            variant={team.name.length > LONG_NAME_LENGTH ? 'heading' : 'headline'}
            weight={800}
            maxFontSizeMultiplier={1.3}
          >
            {team.name}
          </Text>
        </Column>
        <Icon name="trophy" size={44} color="accent" />
      </Row>
    </ThemeScope>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({ card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.panel } });
