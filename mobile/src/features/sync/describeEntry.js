import { UNREADABLE_ENTRY_CODE } from '../../offline/createEntryStore.js';
import { formatDayAndTime } from '../../i18n/formatDates.js';

const EVENT_ICONS = { goal: 'soccer', yellow: 'card', red: 'card', incident: 'note-text-outline' };
const EDIT_ICONS = {
  deleteEvent: 'undo',
  enterFinalScore: 'scoreboard-outline',
  finish: 'flag-checkered',
  postpone: 'calendar-remove-outline',
  recordForfeit: 'account-off-outline',
  reset: 'restore',
  resume: 'play',
  setAppearances: 'account-multiple-check-outline',
  setClock: 'timer-outline',
  setDelay: 'clock-alert-outline',
  setSchedule: 'calendar-clock',
  start: 'whistle-outline',
};

export const getTeamName = (t, { names }, teamId) => names.teamNamesById[teamId] ?? t('football.undecided');

function getEditTitle(t, entry) {
  const { edit } = entry.params;
  switch (edit.type) {
    case 'addEvent':
    case 'updateEvent':
    case 'deleteEvent':
      return t(`sync.edits.${edit.type}.${edit.event?.isOwnGoal ? 'ownGoal' : entry.eventType}`);
    case 'setSchedule':
      return edit.kickoff === null
        ? t('sync.edits.setVenue')
        : t('sync.edits.setSchedule', { time: formatDayAndTime(edit.kickoff) });
    case 'setDelay':
      return edit.delayMinutes === 0
        ? t('sync.edits.clearDelay')
        : t('sync.edits.setDelay', { count: edit.delayMinutes });
    case 'setAppearances':
      return t('sync.edits.setAppearances', { count: edit.playerIds.length });
    case 'recordForfeit':
      return t(`football.status.${edit.status}`);
    default:
      return t(`sync.edits.${edit.type}`, { homeScore: edit.homeScore, awayScore: edit.awayScore });
  }
}

function listEditDetails(t, entry) {
  const { event, teamId = event?.teamId, absentTeamIds = [], shootout } = entry.params.edit;
  return [
    Number.isInteger(event?.minute) && t('football.minute', { minute: event.minute }),
    entry.names.playerName,
    ...[teamId, ...absentTeamIds].filter(Boolean).map((id) => getTeamName(t, entry, id)),
    event?.note,
    shootout && t('sync.edits.shootout', { ...shootout }),
  ].filter(Boolean);
}

/** A queue entry in the user's words: `{ icon, title, detail }`. */
export function describeEntry(t, entry) {
  if (entry.error?.code === UNREADABLE_ENTRY_CODE)
    return { icon: 'file-alert-outline', title: t('sync.edits.unreadable') };
  if (entry.commandName === 'editMatch') {
    return {
      icon: EDIT_ICONS[entry.params.edit.type] ?? EVENT_ICONS[entry.eventType],
      title: getEditTitle(t, entry),
      detail: listEditDetails(t, entry).join(' · '),
    };
  }
  if (entry.commandName === 'setTeamWithdrawal') {
    const { teamId, isWithdrawn } = entry.params;
    const name = getTeamName(t, entry, teamId);
    return {
      icon: 'shield-off-outline',
      title: t(isWithdrawn ? 'sync.edits.withdraw' : 'sync.edits.reinstate', { name }),
    };
  }
  return { icon: 'pencil-outline', title: t(entry.label?.key ?? 'sync.edits.other', { ...entry.label?.values }) };
}
