import { DAY_MS } from '../durations.js';

export const NOTIFICATION_LIFETIME_MS = 30 * DAY_MS;

/** Each category is a field of the user's preferences and an Android channel. */
export const NOTIFICATION_CATEGORIES = ['reminders', 'goals', 'results'];

const CATEGORIES_BY_TYPE = {
  reminder: 'reminders',
  rescheduled: 'reminders',
  delayed: 'reminders',
  postponed: 'reminders',
  matchesRescheduled: 'reminders',
  matchesPostponed: 'reminders',
  goal: 'goals',
  result: 'results',
  withdrawal: 'results',
};

/** `null` for an inbox-only entry, which is never pushed or displayed. */
export const getNotificationCategory = ({ type }) => CATEGORIES_BY_TYPE[type] ?? null;

/** What a tap needs to open the notification's screen. Push services accept only string values. */
export function buildNotificationData({ id, type, tournamentId, match, teamId, round }) {
  return {
    id,
    type,
    tournamentId,
    ...(match && { matchId: match.id }),
    ...(teamId && { teamId }),
    ...(round && { round: String(round) }),
  };
}
