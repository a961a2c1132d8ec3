import { i18n } from './i18n.js';

/** "+2" or "−3". */
export const formatSignedPoints = (points) => (points > 0 ? `+${points}` : `−${-points}`);

/** "3 points deducted: Ineligible player". */
export function formatPointsAdjustment({ points, reason }) {
  return i18n.t(points < 0 ? 'football.pointsDeducted' : 'football.pointsAwarded', { count: Math.abs(points), reason });
}

/** "Banned for 2 matches". */
export const formatBan = (ban) => i18n.t('football.ban', { count: ban.remainingMatchCount });
