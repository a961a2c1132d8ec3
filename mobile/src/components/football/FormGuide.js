import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext.js';
import { Card } from '../Card.js';
import { getInitials } from '../getInitials.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';
import { FormPill } from './FormPill.js';

const RESULT_COUNT = 5;

function Result({ result, opponent }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column gap="xs" isFlexible>
      <FormPill result={result} style={styles.pill} />
      {opponent && (
        <Row
          gap="xs"
          justify="center"
          accessible
          role="img"
          aria-label={t('football.opponent', { teamName: opponent.name })}
        >
          <Crest team={opponent} size={14} />
          <Text variant="caption" weight={500} color="textSecondary" maxFontSizeMultiplier={1.2}>
            {getInitials(opponent.name, 3)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

/** The last five of `results` (from `listTeamResults`), each above its opponent. Unused slots are outlined. */
export function FormGuide({ results, teamsById }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const recentResults = results.slice(-RESULT_COUNT);
  if (results.length === 0) {
    return (
      <Card variant="inset" padding="sm">
        <Text variant="detail" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
          {t('football.form.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Row align="flex-start" style={styles.guide}>
      {recentResults.map((result) => (
        <Result key={result.matchId} result={result} opponent={teamsById.get(result.opponentId)} />
      ))}
      {Array.from({ length: RESULT_COUNT - recentResults.length }, (_, index) => (
        <View key={index} style={styles.emptySlot} />
      ))}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    guide: { gap: 6 },
    pill: { minWidth: 0, paddingHorizontal: 0 },
    emptySlot: {
      flex: 1,
      height: 24,
      borderRadius: 7,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.neutralEdge,
    },
  });
