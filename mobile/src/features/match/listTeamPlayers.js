const NO_SHIRT_NUMBER = 100;

/** The team's current players in shirt order, and those of `extraPlayerIds`, who may have left it. */
export function listTeamPlayers(rosterById, teamId, extraPlayerIds = []) {
  const isCurrent = (entry) => entry.teamId === teamId && !entry.mergedIntoPlayerId && !entry.isDeleted;
  return [...rosterById.values()]
    .filter((entry) => isCurrent(entry) || extraPlayerIds.includes(entry.playerId))
    .sort(
      (first, second) =>
        (first.shirtNumber ?? NO_SHIRT_NUMBER) - (second.shirtNumber ?? NO_SHIRT_NUMBER) ||
        (first.name ?? '').localeCompare(second.name ?? ''),
    );
}
