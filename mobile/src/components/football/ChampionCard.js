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
  const isLongName = team.name.length > LONG_NAME_LENGTH;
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
          <Row gap="xs">
            {isLongName && <Icon name="trophy" size={18} color="accent" />}
            <Text variant="label" weight={700} color="accentText" maxFontSizeMultiplier={1.3}>
              {t('football.champions')}
            </Text>
          </Row>
          <Text variant={isLongName ? 'heading' : 'headline'} weight={800} maxFontSizeMultiplier={1.3}>
            {team.name}
          </Text>
        </Column>
        {!isLongName && <Icon name="trophy" size={44} color="accent" />}
      </Row>
    </ThemeScope>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({ card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.panel } });
