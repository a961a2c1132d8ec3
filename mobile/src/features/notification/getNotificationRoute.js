const ROUTE_NAMES_BY_TYPE = { accessRequested: 'Requests', announcement: 'Announcements' };

/** The `[name, params]` that a tap opens, from the result of `buildNotificationData`. */
export function getNotificationRoute({ type, tournamentId, matchId, teamId }) {
  if (matchId) return ['Match', { tournamentId, matchId }];
  if (teamId) return ['Team', { tournamentId, teamId }];
  return [ROUTE_NAMES_BY_TYPE[type] ?? 'Tournament', { tournamentId }];
}
