import { createObjectSchema, guestNameFields, personNameFields } from '@cupside/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { NameFields } from '../../../components/NameFields.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useUpdateProfileMutation } from '../../../queries/session/useAuthMutations.js';
import { ProfilePhotoField } from '../components/ProfilePhotoField.js';

const guestSchema = createObjectSchema(guestNameFields);
const registeredSchema = createObjectSchema(personNameFields);

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { showToast } = useToast();
  const confirmAction = useConfirmation();
  const updateProfile = useUpdateProfileMutation();
  const { control, formState, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(
    user.isGuest ? guestSchema : registeredSchema,
    { firstName: user.firstName, lastName: user.lastName },
  );

  usePreventRemove(formState.isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('player.edit.discardTitle'),
      message: t('player.edit.discardMessage'),
      confirmLabel: t('player.edit.discard'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const handleSubmit = createSubmitHandler(async (names) => {
    await updateProfile.mutateAsync(names);
    showToast(t('player.edit.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen>
      <Header title={t('player.edit.title')} />
      <FormLayout
        errorMessage={submitErrorMessage}
        footer={<Button label={t('player.edit.save')} isLoading={isSubmitting} onPress={handleSubmit} />}
      >
        <ProfilePhotoField />
        <NameFields control={control} isLastNameOptional={user.isGuest} onSubmitEditing={handleSubmit} />
        <Text variant="detail" color="textSecondary">
          {t('player.edit.nameHint')}
        </Text>
        {!user.isGuest && (
          <Card variant="inset">
            <ListRow
              icon="email-lock-outline"
              title={t('player.edit.emailHint')}
              caption={user.email}
              captionProps={{ numberOfLines: 1, ellipsizeMode: 'middle' }}
            />
          </Card>
        )}
      </FormLayout>
    </Screen>
  );
}
