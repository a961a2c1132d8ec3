import { useTranslation } from 'react-i18next';
import { Crest } from '../../../components/football/Crest.js';
import { FormSheet } from '../../../components/overlay/FormSheet.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { TeamNameField, teamSchema } from './TeamNameField.js';

export function RenameTeamSheet({ team, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(teamSchema, { name: team.name });
  const handleSubmit = form.createSubmitHandler(onSubmit);
  return (
    <FormSheet
      title={t('team.menu.rename')}
      subtitle={team.name}
      leading={<Crest team={team} size={36} />}
      form={form}
      submitLabel={t('team.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TeamNameField control={form.control} autoFocus onSubmitEditing={handleSubmit} />
    </FormSheet>
  );
}
