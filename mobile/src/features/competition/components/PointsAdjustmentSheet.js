import { LIMITS, MAX_POINTS_ADJUSTMENT, pointsAdjustmentSchema } from '@cupside/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { formatSignedPoints } from '../../../i18n/disciplineTexts.js';
import { StepperRow } from './OptionRows.js';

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
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);
  const handleSubmit = form.createSubmitHandler(onSubmit);
  return (
    <Sheet
      title={t('competition.discipline.adjustPoints')}
      subtitle={team.name}
      leading={<Crest team={team} size={36} />}
      errorMessage={form.submitErrorMessage}
      onClose={handleClose}
      footer={<Button label={t('competition.discipline.save')} isLoading={form.isSubmitting} onPress={handleSubmit} />}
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
    </Sheet>
  );
}
