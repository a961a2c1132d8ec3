import { countFormatMatches, tournamentFields } from '@cupside/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../../components/football/Crest.js';
import { Row } from '../../../../components/Stack.js';
import { FieldNote } from './FieldNote.js';
import { NumberField } from './NumberField.js';

const PRESETS = [4, 6, 8, 12, 16, 32];

/** `teams` are those already entered; the other slots show as empty crests. */
export function MaxTeamsField({ control, teams = [] }) {
  const { t } = useTranslation();
  const [format, teamCount] = useWatch({ control, name: ['format', 'maxTeams'] });
  const matchCount = countFormatMatches({ format, teamCount });
  return (
    <NumberField
      control={control}
      name="maxTeams"
      schema={tournamentFields.maxTeams}
      label={t('organizer.steps.maxTeams.name')}
      presets={PRESETS}
    >
      <Row gap="xs" justify="center" isWrapped>
        {Array.from({ length: teamCount }, (_, index) => (
          <Crest key={index} team={teams[index]} size={28} />
        ))}
      </Row>
      <FieldNote message={t('organizer.fields.matchCount', { teamCount, count: matchCount })} />
    </NumberField>
  );
}
