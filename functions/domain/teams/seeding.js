/** `teams` in the order of `teamIds`. Teams that it does not list follow, in their own order. */
export function orderTeamsBySeed(teams, teamIds) {
  const getIndex = (team) => (teamIds.includes(team.id) ? teamIds.indexOf(team.id) : teamIds.length);
  return [...teams].sort((first, second) => getIndex(first) - getIndex(second));
}

export function moveSeed(teamIds, fromIndex, toIndex) {
  const movedTeamIds = teamIds.filter((_teamId, index) => index !== fromIndex);
  movedTeamIds.splice(toIndex, 0, teamIds[fromIndex]);
  return movedTeamIds;
}

/** A uniform permutation of `teamIds`. `getRandom` returns a number in [0, 1). */
export function drawSeeds(teamIds, getRandom) {
  const remainingTeamIds = [...teamIds];
  return teamIds.flatMap(() => remainingTeamIds.splice(Math.floor(getRandom() * remainingTeamIds.length), 1));
}
