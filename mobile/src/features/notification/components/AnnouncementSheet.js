import { announcementFields, createObjectSchema } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField.js';
import { FormSheet } from '../../../components/overlay/FormSheet.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';

const announcementSchema = createObjectSchema(announcementFields);

export function AnnouncementSheet({ onPost, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(announcementSchema, { text: '' });
  const handleSubmit = form.createSubmitHandler(async (fields) => {
    await onPost(fields);
    onClose();
  });

  return (
    <FormSheet
      title={t('notification.announcements.create')}
      subtitle={t('notification.announcements.audience')}
      form={form}
      submitIcon="send"
      submitLabel={t('notification.announcements.send')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('notification.announcements.field')}
        placeholder={t('notification.announcements.placeholder')}
        requiredMessage={t('notification.announcements.required')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
