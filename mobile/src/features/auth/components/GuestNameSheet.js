import { createObjectSchema, getDisplayName, guestNameFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { IconTile } from '../../../components/IconTile.js';
import { NameFields } from '../../../components/NameFields.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useUpdateProfileMutation } from '../../../queries/session/useAuthMutations.js';

const guestNameSchema = createObjectSchema(guestNameFields);

export function GuestNameSheet({ user, onClose }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const updateProfile = useUpdateProfileMutation();
  const { control, formState, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(guestNameSchema, {
    firstName: '',
    lastName: '',
  });
  const { isDirty } = formState;
  const name = getDisplayName(user);

  const handleSubmit = createSubmitHandler(async (names) => {
    await updateProfile.mutateAsync(names);
    onClose();
  });

  async function handleClose() {
    const confirmation = {
      title: t('auth.guestName.discardTitle'),
      message: t('auth.guestName.discardMessage', { name }),
      confirmLabel: t('auth.guestName.discard'),
    };
    if (!isDirty || (await confirmAction(confirmation))) onClose();
  }

  return (
    <Sheet
      title={t('auth.guestName.title')}
      leading={<IconTile icon="card-account-details-outline" />}
      errorMessage={submitErrorMessage}
      onClose={handleClose}
      footer={
        <>
          <Button label={t('auth.guestName.save')} isLoading={isSubmitting} onPress={handleSubmit} />
          <Button label={t('auth.guestName.skip')} variant="text" onPress={handleClose} />
        </>
      }
    >
      <Text color="textSecondary">{t('auth.guestName.message', { name })}</Text>
      <NameFields control={control} isLastNameOptional onSubmitEditing={handleSubmit} />
    </Sheet>
  );
}
