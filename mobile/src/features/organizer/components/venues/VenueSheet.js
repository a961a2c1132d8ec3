import { createObjectSchema, venueFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/FormTextField.js';
import { FormSheet } from '../../../../components/overlay/FormSheet.js';
import { useSchemaForm } from '../../../../components/useSchemaForm.js';
import { PointField } from '../fields/PointField.js';

const venueSchema = createObjectSchema(venueFields);

/** Edits `venue`, or without one adds a venue that starts at `townPoint`. */
export function VenueSheet({ venue, townPoint, onSave, onClose }) {
  const { t } = useTranslation();
  const { lat, lng } = venue ?? townPoint;
  const form = useSchemaForm(venueSchema, { name: venue?.name ?? '', lat, lng });

  const handleSubmit = form.createSubmitHandler(async (fields) => {
    await onSave(fields);
    onClose();
  });

  return (
    <FormSheet
      title={t(venue ? 'organizer.venues.editTitle' : 'organizer.venues.addTitle')}
      form={form}
      submitLabel={t('organizer.venues.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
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
    </FormSheet>
  );
}
