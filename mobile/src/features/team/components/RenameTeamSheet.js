import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Crest } from '../../../components/football/Crest.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { TeamNameField, teamSchema } from './TeamNameField.js';

export function RenameTeamSheet({ team, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(teamSchema, { name: team.name });
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);
  const handleSubmit = form.createSubmitHandler(onSubmit);
  return (
    <Sheet
      title={t('team.menu.rename')}
      subtitle={team.name}
      leading={<Crest team={team} size={36} />}
      errorMessage={form.submitErrorMessage}
      onClose={handleClose}
      footer={<Button label={t('team.save')} isLoading={form.isSubmitting} onPress={handleSubmit} />}
    >
      <TeamNameField control={form.control} autoFocus onSubmitEditing={handleSubmit} />
    </Sheet>
  );
}
