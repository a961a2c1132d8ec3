import { describeNotification } from '@cupside/domain';
import { formatDayAndTime } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/i18n.js';
import { formatPlayerName } from '../../i18n/matchNames.js';

/** `{ title, body }` in the phone's language and time. */
export function formatNotification(notification, details = {}) {
  const scorers = details.scorers?.map((scorer) => ({ ...scorer, name: formatPlayerName(scorer.rosterEntry) }));
  return describeNotification(
    notification,
    { ...details, scorers },
    { translate: i18n.t, formatKickoff: formatDayAndTime },
  );
}
