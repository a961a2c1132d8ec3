import { buildNotificationData, describeNotification, getNotificationCategory } from '@cupside/domain';
import { getTranslator } from '../i18n/getTranslator.js';

const KICKOFF_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };

/** The second argument of `PushGateway.send`, worded in the user's language and the tournament's time zone. */
export function buildPushPayload({ user, entry, details, timeZone }) {
  const { t, language } = getTranslator(user.language);
  const { title, body } = describeNotification(entry, details, {
    translate: t,
    formatKickoff: (instant) => new Date(instant).toLocaleString(language, { ...KICKOFF_FORMAT, timeZone }),
  });
  return {
    id: entry.id,
    title,
    subtitle: entry.tournamentName,
    body,
    category: getNotificationCategory(entry),
    data: buildNotificationData(entry),
    deviceTokens: user.pushTokens ?? [],
  };
}
