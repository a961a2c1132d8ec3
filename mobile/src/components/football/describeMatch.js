import { getEffectiveKickoff, getWinnerId, hasStarted, isWalkover } from '@cupside/domain';
import { formatDayAndTime } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/i18n.js';
import { hasShootout } from '../../i18n/matchNames.js';

/** "FT", "Walkover", "Postponed" and so on. */
export function formatMatchStatus(match) {
  return i18n.t(`football.status.${isWalkover(match) ? 'walkover' : match.status}`);
}

/** "Thorn Vale win on pens", or `null` without a shoot-out. */
export function formatShootoutWinner(match, { homeName, awayName }) {
  if (!hasShootout(match)) return null;
  return i18n.t('football.shootoutWinner', { teamName: getWinnerId(match) === match.homeTeamId ? homeName : awayName });
}

/** What a screen reader says for a match. */
export function describeMatch(match, { homeName, awayName }) {
  const { homeScore, awayScore } = match;
  const kickoff = match.status === 'scheduled' && getEffectiveKickoff(match);
  const summaryKey = hasStarted(match) ? 'football.scoreLine' : 'football.versus';
  return [
    i18n.t(summaryKey, { homeName, awayName, homeScore, awayScore }),
    formatMatchStatus(match),
    kickoff && formatDayAndTime(kickoff),
    formatShootoutWinner(match, { homeName, awayName }),
    match.isWaiting && i18n.t('football.waiting'),
  ]
    .filter(Boolean)
    .join(', ');
}
