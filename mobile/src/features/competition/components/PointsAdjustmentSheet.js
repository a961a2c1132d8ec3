import { LIMITS, MAX_POINTS_ADJUSTMENT, pointsAdjustmentSchema } from '@cupside/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { StepperRow } from '../../../components/OptionRows.js';
import { FormSheet } from '../../../components/overlay/FormSheet.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { formatSignedPoints } from '../../../i18n/disciplineTexts.js';

const INITIAL_ADJUSTMENT = { points: -3, reason: '' };

function PointsField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'points' }).field;
  return (
    <Card>
      <StepperRow
        title={t('competition.discipline.points')}
        caption={t(value < 0 ? 'competition.discipline.deducted' : 'competition.discipline.awarded')}
        value={value}
        valueText={formatSignedPoints(value)}
        min={-MAX_POINTS_ADJUSTMENT}
        max={MAX_POINTS_ADJUSTMENT}
        // An adjustment is never 0, so the stepper goes between -1 and +1.
        onChange={(points) => onChange(points === 0 ? -value : points)}
      />
    </Card>
  );
}

export function PointsAdjustmentSheet({ team, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pointsAdjustmentSchema, team.pointsAdjustment ?? INITIAL_ADJUSTMENT);
  const handleSubmit = form.createSubmitHandler(onSubmit);
  return (
    <FormSheet
      title={t('competition.discipline.adjustPoints')}
      subtitle={team.name}
      leading={<Crest team={team} size={36} />}
      form={form}
      submitLabel={t('competition.discipline.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <PointsField control={form.control} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('competition.discipline.reason')}
        requiredMessage={t('competition.discipline.reasonRequired')}
        maxLength={LIMITS.noteLength}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      {team.pointsAdjustment && (
        <Button variant="destructiveText" label={t('competition.discipline.remove')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
