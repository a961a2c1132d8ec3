import { createObjectSchema, playerFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { FormTextField } from '../FormTextField.js';
import { Sheet } from '../overlay/Sheet.js';
import { useDiscardConfirmation } from '../useDiscardConfirmation.js';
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
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);
  const handleSubmit = form.createSubmitHandler(onSubmit);
  // A member's name is a copy of their profile's.
  const isNameEditable = !player?.userId;

  return (
    <Sheet
      title={t(player ? 'team.playerForm.editTitle' : 'team.playerForm.addTitle')}
      subtitle={isNameEditable ? team.name : player.name}
      leading={<Crest team={team} size={36} />}
      errorMessage={form.submitErrorMessage}
      onClose={handleClose}
      footer={
        <Button
          label={submitLabel ?? t(player ? 'team.save' : 'team.playerForm.submit')}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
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
    </Sheet>
  );
}
