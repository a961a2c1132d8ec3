/**
 * The roster is also the tournament's directory of names: an entry outlives its player's leaving
 * (`teamId: null`), merging (`mergedIntoPlayerId`) and deletion (`isDeleted`), so that events stay readable.
 * `userId` is `null` for a name-only player. The photo's URL is not stored, because a block must be able to hide it.
 */
export function createRosterEntry({
  tournamentId,
  playerId,
  teamId,
  name,
  shirtNumber = null,
  userId = null,
  photoUrl = null,
}) {
  return {
    id: playerId,
    tournamentId,
    playerId,
    teamId,
    name,
    shirtNumber,
    userId,
    hasPhoto: Boolean(photoUrl),
    captaincyClaim: null,
    mergedIntoPlayerId: null,
    isDeleted: false,
  };
}
