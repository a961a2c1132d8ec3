import { MAX_SCORE } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { Row } from '../../../components/Stack.js';
import { Stepper } from '../../../components/Stepper.js';
import { spacing } from '../../../theme/tokens.js';

const MIN_WIDTH_FOR_LARGE_NAMES = 360;

/** `score` is `{ homeScore, awayScore }`. */
export function ScoreSteppers({ matchData, score, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_NAMES;
  return (
    <RowGroup>
      {['home', 'away'].map((side) => {
        const team = matchData[`${side}Team`];
        const field = `${side}Score`;
        return (
          <Row key={side} gap="sm" padding="md" style={styles.row}>
            <Crest team={team} />
            <NameText name={team.name} variant={isNarrow ? 'label' : 'bodyStrong'} style={styles.name} />
            <Stepper
              label={t('match.teamScore', { teamName: team.name })}
              value={score[field]}
              min={0}
              max={MAX_SCORE}
              onChange={(value) => onChange({ ...score, [field]: value })}
            />
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs }, name: { flex: 1 } });
