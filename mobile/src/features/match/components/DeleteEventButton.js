import { canRestoreEvent } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { pickEventFields } from '../eventActions.js';

/** Deletes at once where Undo can add the event again, and otherwise asks first. */
export function DeleteEventButton({ matchData, editor, event }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const isUndoable = canRestoreEvent(matchData.match, event);

  async function deleteEvent() {
    const dialog = {
      title: t('match.dialogs.deleteEvent.title'),
      message: t('match.dialogs.deleteEvent.message'),
      confirmLabel: t('match.dialogs.deleteEvent.confirm'),
    };
    if (!isUndoable && !(await confirmAction(dialog))) return;
    await editor.saveEdit(
      { type: 'deleteEvent', eventId: event.id },
      {
        message: t('match.saved.deleteEvent'),
        undoEdit: isUndoable ? { type: 'addEvent', event: pickEventFields(event) } : null,
      },
    );
  }

  return (
    <Button
      variant="destructiveText"
      icon="trash-can-outline"
      label={t('match.correction.delete')}
      onPress={deleteEvent}
    />
  );
}
