import { createObjectSchema, playerFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../FormTextField.js';
import { FormSheet } from '../overlay/FormSheet.js';
import { useSchemaForm } from '../useSchemaForm.js';
import { Crest } from './Crest.js';

const playerSchema = createObjectSchema(playerFields);

/**
 * Adds a name-only player to `team`, or edits the roster entry `player`. `onSubmit({ name, shirtNumber })` saves, and
 * the caller then unmounts the sheet; a rejection keeps the input. `onClose` is called when the user cancels.
 */
export function PlayerFormSheet({ team, player, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(playerSchema, {
    name: player?.name ?? '',
    shirtNumber: String(player?.shirtNumber ?? ''),
  });
  const handleSubmit = form.createSubmitHandler(onSubmit);
  // A member's name is a copy of their profile's.
  const isNameEditable = !player?.userId;

  return (
    <FormSheet
      title={t(player ? 'team.playerForm.editTitle' : 'team.playerForm.addTitle')}
      subtitle={isNameEditable ? team.name : player.name}
      leading={<Crest team={team} size={36} />}
      form={form}
      submitLabel={submitLabel ?? t(player ? 'team.save' : 'team.playerForm.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {isNameEditable && (
        <FormTextField
          control={form.control}
          name="name"
          label={t('team.playerForm.name')}
          hint={player ? undefined : t('team.playerForm.nameHint')}
          requiredMessage={t('team.playerForm.nameRequired')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('shirtNumber')}
        />
      )}
      <FormTextField
        control={form.control}
        name="shirtNumber"
        label={t('team.playerForm.shirtNumber')}
        icon="tshirt-crew-outline"
        inputMode="numeric"
        maxLength={2}
        onSubmitEditing={handleSubmit}
      />
    </FormSheet>
  );
}
