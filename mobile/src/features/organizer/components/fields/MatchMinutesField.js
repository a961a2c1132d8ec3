import { tournamentFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FieldNote } from './FieldNote.js';
import { NumberField } from './NumberField.js';

const PRESETS = [20, 30, 40, 60, 90];

export function MatchMinutesField({ control }) {
  const { t } = useTranslation();
  return (
    <NumberField
      control={control}
      name="matchMinutes"
      schema={tournamentFields.matchMinutes}
      label={t('organizer.fields.matchMinutes')}
      presets={PRESETS}
      step={5}
    >
      <FieldNote icon="timer-outline" message={t('organizer.fields.matchMinutesNote')} />
    </NumberField>
  );
}
