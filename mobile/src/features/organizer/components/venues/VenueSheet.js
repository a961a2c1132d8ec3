import { createObjectSchema, venueFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { FormTextField } from '../../../../components/FormTextField.js';
import { Sheet } from '../../../../components/overlay/Sheet.js';
import { useSchemaForm } from '../../../../components/useSchemaForm.js';
import { useDiscardConfirmation } from '../../../../components/useDiscardConfirmation.js';
import { PointField } from '../fields/PointField.js';

const venueSchema = createObjectSchema(venueFields);

/** Edits `venue`, or without one adds a venue that starts at `townPoint`. */
export function VenueSheet({ venue, townPoint, onSave, onClose }) {
  const { t } = useTranslation();
  const { lat, lng } = venue ?? townPoint;
  const form = useSchemaForm(venueSchema, { name: venue?.name ?? '', lat, lng });
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);

  const handleSubmit = form.createSubmitHandler(async (fields) => {
    await onSave(fields);
    onClose();
  });

  return (
    <Sheet
      title={t(venue ? 'organizer.venues.editTitle' : 'organizer.venues.addTitle')}
      errorMessage={form.submitErrorMessage}
      footer={<Button label={t('organizer.venues.save')} isLoading={form.isSubmitting} onPress={handleSubmit} />}
      onClose={handleClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        icon="soccer-field"
        label={t('organizer.venues.name')}
        placeholder={t('organizer.venues.namePlaceholder')}
        requiredMessage={t('organizer.venues.nameRequired')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PointField
        control={form.control}
        label={t('organizer.venues.point')}
        note={{ icon: 'lock-outline', message: t('organizer.venues.pointNote') }}
        height={220}
      />
    </Sheet>
  );
}
