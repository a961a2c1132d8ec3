const ROUTE_NAMES_BY_TYPE = { accessRequested: 'Requests', announcement: 'Announcements' };

/** The `[name, params]` that a tap opens, from the result of `buildNotificationData`. */
export function getNotificationRoute({ type, tournamentId, matchId, teamId, round }) {
  if (matchId) return ['Match', { tournamentId, matchId }];
  if (teamId) return ['Team', { tournamentId, teamId }];
  if (round) return ['Tournament', { tournamentId, screen: 'Fixtures', params: { round: Number(round) } }];
  return [ROUTE_NAMES_BY_TYPE[type] ?? 'Tournament', { tournamentId }];
}
