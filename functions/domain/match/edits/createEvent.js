export function createEvent(
  match,
  { id, type, teamId = null, playerId = null, minute = null, note = null, isOwnGoal = false },
) {
  return { id, matchId: match.id, type, teamId, playerId, minute, note, isOwnGoal: type === 'goal' && isOwnGoal };
}
