/** Distributes `teamIds`, in seed order, by serpentine seeding (A B C C B A), so that the groups are equally strong. */
export function distributeTeams({ teamIds, groupCount }) {
  const groups = Array.from({ length: groupCount }, () => []);
  teamIds.forEach((teamId, index) => {
    const offset = index % groupCount;
    const isReversed = Math.floor(index / groupCount) % 2 === 1;
    groups[isReversed ? groupCount - 1 - offset : offset].push(teamId);
  });
  return groups;
}

/** The 0-based group of a match or a standings row, or `null` outside a group. */
export const getGroupIndex = (item) => item.groupIndex ?? null;

/** Splits matches or standings rows into `[{ groupIndex, items }]`, in group order. */
export function splitByGroup(items) {
  return [...new Set(items.map(getGroupIndex))]
    .sort((first, second) => first - second)
    .map((groupIndex) => ({ groupIndex, items: items.filter((item) => getGroupIndex(item) === groupIndex) }));
}

/** The distinct ids of the decided teams of `matches`. */
export function listMatchTeamIds(matches) {
  return [...new Set(matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]).filter(Boolean))];
}
