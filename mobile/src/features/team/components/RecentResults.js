import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { FormPill } from '../../../components/football/FormPill.js';
import { Section } from '../../../components/Section.js';
import { Row } from '../../../components/Stack.js';
import { Touchable } from '../../../components/Touchable.js';
import { useStyles } from '../../../theme/ThemeContext.js';

const RESULT_COUNT = 5;

function EmptySlot() {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.result, styles.emptySlot]}>
      <Crest size={28} />
      <View style={[styles.pill, styles.emptyPill]} />
    </View>
  );
}

/** The last of `results` (from `listTeamResults`), each under its opponent's crest. */
export function RecentResults({ results, teamsById, onOpenMatch }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const emptySlotCount = Math.max(RESULT_COUNT - results.length, 0);
  return (
    <Section title={t('team.results.title')} detail={results.length > 1 && t('team.results.order')}>
      <Card>
        <Row style={styles.row}>
          {results.slice(-RESULT_COUNT).map((result) => {
            const opponent = teamsById.get(result.opponentId);
            const opponentName = opponent?.name ?? t('football.noOpponent');
            return (
              <Touchable
                key={result.matchId}
                aria-label={t(`team.results.${result.outcome}`, { ...result, opponentName })}
                onPress={() => onOpenMatch(result.matchId)}
                style={styles.result}
              >
                <Crest team={opponent} size={28} />
                <FormPill result={result} style={styles.pill} />
              </Touchable>
            );
          })}
          {Array.from({ length: emptySlotCount }, (_, index) => (
            <EmptySlot key={index} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.xs },
    result: { width: `${100 / RESULT_COUNT}%`, alignItems: 'center', gap: 6, paddingVertical: spacing.md },
    pill: { minWidth: '84%', paddingHorizontal: 2 },
    emptySlot: { opacity: 0.5 },
    emptyPill: { height: 24, borderRadius: 7, backgroundColor: colors.skeleton },
  });
