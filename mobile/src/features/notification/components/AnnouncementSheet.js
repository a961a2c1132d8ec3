import { announcementFields, createObjectSchema } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';

const announcementSchema = createObjectSchema(announcementFields);

export function AnnouncementSheet({ onPost, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(announcementSchema, { text: '' });
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);
  const handleSubmit = form.createSubmitHandler(async (fields) => {
    await onPost(fields);
    onClose();
  });

  return (
    <Sheet
      title={t('notification.announcements.create')}
      subtitle={t('notification.announcements.audience')}
      errorMessage={form.submitErrorMessage}
      footer={
        <Button
          icon="send"
          label={t('notification.announcements.send')}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
      onClose={handleClose}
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
    </Sheet>
  );
}
