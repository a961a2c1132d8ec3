import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';

/** The result that a sheet is about to save. `score` is `{ homeScore, awayScore }`. */
export function ResultPreview({ matchData: { homeTeam, awayTeam }, score: { homeScore, awayScore }, caption }) {
  const { t } = useTranslation();
  return (
    <Card variant="accent" padding="lg" gap="sm" role="status">
      <Row
        gap="xl"
        justify="center"
        accessible
        aria-label={t('football.scoreLine', { homeName: homeTeam.name, awayName: awayTeam.name, homeScore, awayScore })}
      >
        <Crest team={homeTeam} size={44} />
        <Text variant="hero" isTabular>
          {t('football.score', { homeScore, awayScore })}
        </Text>
        <Crest team={awayTeam} size={44} />
      </Row>
      <Column style={styles.caption}>
        <Text variant="label" align="center">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { paddingTop: spacing.xs } });
