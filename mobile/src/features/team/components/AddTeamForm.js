import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FieldError } from '../../../components/TextField.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { TeamNameField, teamSchema } from './TeamNameField.js';

/** The field is cleared and stays focused after each save, so every further team takes one tap. */
export function AddTeamForm({ onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(teamSchema, { name: '' });
  const { isDirty } = form.formState;
  usePreventRemove(
    isDirty,
    useDiscardConfirmation(isDirty, (event) => navigation.dispatch(event.data.action)),
  );

  const handleSubmit = form.createSubmitHandler(async (values) => {
    await onSubmit(values);
    form.resetField('name');
    form.setFocus('name');
  });

  return (
    <Card variant="inset" padding="md" gap="md">
      <TeamNameField
        control={form.control}
        icon="shield-outline"
        placeholder={t('team.form.namePlaceholder')}
        onSubmitEditing={form.isSubmitting ? undefined : handleSubmit}
      />
      <FieldError message={form.submitErrorMessage} />
      <Button
        variant={isDirty ? 'primary' : 'secondary'}
        isCompact
        icon="plus"
        label={t('team.form.add')}
        isLoading={form.isSubmitting}
        onPress={handleSubmit}
      />
    </Card>
  );
}
