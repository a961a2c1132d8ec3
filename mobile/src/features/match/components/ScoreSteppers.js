import { MAX_SCORE } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { ListRow } from '../../../components/ListRow.js';
import { Stepper } from '../../../components/Stepper.js';

/** `score` is `{ homeScore, awayScore }`. */
export function ScoreSteppers({ matchData, score, onChange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {['home', 'away'].map((side) => {
        const team = matchData[`${side}Team`];
        const field = `${side}Score`;
        return (
          <ListRow
            key={side}
            leading={<Crest team={team} size={32} />}
            title={team.name}
            trailing={
              <Stepper
                label={t('match.teamScore', { teamName: team.name })}
                value={score[field]}
                min={0}
                max={MAX_SCORE}
                onChange={(value) => onChange({ ...score, [field]: value })}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
