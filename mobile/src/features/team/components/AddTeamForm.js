import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Stack.js';
import { FieldError } from '../../../components/TextField.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { TeamNameField, teamSchema } from './TeamNameField.js';

/** The field is cleared and stays focused after each save, so every further team takes one tap. */
export function AddTeamForm({ onSubmit, onOpenImport }) {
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
      <Row gap="sm" isWrapped>
        <Button
          variant="secondary"
          isCompact
          icon="content-paste"
          label={t('teamImport.open')}
          onPress={onOpenImport}
          style={styles.button}
        />
        <Button
          variant={isDirty ? 'primary' : 'secondary'}
          isCompact
          icon="plus"
          label={t('team.form.add')}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
