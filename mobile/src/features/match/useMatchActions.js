import { buildClockToggleEdit, isLevelKnockoutMatch, listAvailableActions } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/Dialog.js';
import { createDraftEvent } from './eventActions.js';

const ICONS = {
  appearances: 'account-check-outline',
  clock: 'timer-edit-outline',
  delay: 'timer-sand',
  finalScore: 'scoreboard-outline',
  finish: 'flag-checkered',
  forfeit: 'account-cancel-outline',
  incident: 'alert-outline',
  pauseClock: 'pause',
  postpone: 'calendar-clock',
  reschedule: 'calendar-refresh-outline',
  reset: 'restore',
  restartClock: 'play',
  resume: 'play-circle-outline',
  schedule: 'calendar-edit',
  shootout: 'bullseye-arrow',
  start: 'whistle',
};

/** What the organizer can do to the match in its current state: `{ icon, label, onPress }` by name. */
export function useMatchActions(matchData, editor) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const { match } = matchData;

  async function saveAfterConfirmation(edit, dialogName) {
    const isConfirmed = await confirmAction({
      title: t(`match.dialogs.${dialogName}.title`),
      message: t(`match.dialogs.${dialogName}.message`),
      confirmLabel: t(`match.dialogs.${dialogName}.confirm`),
    });
    if (isConfirmed) await editor.saveEdit(edit, { message: t(`match.saved.${edit.type}`) });
  }

  const toggleClock = (name) =>
    editor.saveEdit(buildClockToggleEdit(match, Date.now()), { message: t(`match.saved.${name}`) });
  const finishOutcome = { message: t('match.saved.finish'), undoEdit: { type: 'resume' } };

  const handlers = {
    start: () => editor.saveEdit({ type: 'start', startedAt: Date.now() }, { message: t('match.saved.start') }),
    pauseClock: () => toggleClock('pauseClock'),
    restartClock: () => toggleClock('restartClock'),
    finish: () =>
      editor.openSheet(isLevelKnockoutMatch(match) ? 'shootout' : 'finish', {
        edit: { type: 'finish' },
        outcome: finishOutcome,
      }),
    clock: () => editor.openSheet('clock'),
    reschedule: () => editor.openSheet('schedule'),
    schedule: () => editor.openSheet('schedule'),
    delay: () => editor.openSheet('delay'),
    appearances: () => editor.openSheet('appearances'),
    finalScore: () => editor.openSheet('finalScore'),
    shootout: () =>
      editor.openSheet('shootout', { edit: { type: 'finish' }, outcome: { message: t('match.saved.shootout') } }),
    incident: () => editor.openSheet('incident', { event: createDraftEvent(match, { type: 'incident' }) }),
    forfeit: () => editor.openSheet('forfeit'),
    resume: () => editor.saveEdit({ type: 'resume' }, { message: t('match.saved.resume') }),
    postpone: () => saveAfterConfirmation({ type: 'postpone' }, match.status === 'live' ? 'abandon' : 'postpone'),
    reset: () => saveAfterConfirmation({ type: 'reset' }, 'reset'),
  };

  return Object.fromEntries(
    listAvailableActions(matchData).map((name) => [
      name,
      { icon: ICONS[name], label: t(`match.actions.${name}`), onPress: handlers[name] },
    ]),
  );
}
