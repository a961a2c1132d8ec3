import { DomainError } from '../DomainError.js';

const UNNUMBERED_SORT_KEY = 100;

export const isOnRoster = (entry) => Boolean(entry?.teamId) && !entry.mergedIntoPlayerId && !entry.isDeleted;

export function requireOnRoster(entry, playerId) {
  if (!isOnRoster(entry)) throw new DomainError('player-not-on-roster', `playerId=${playerId} is on no team`);
}

/** The current players of `teamId` and those of `extraPlayerIds`, who may have left it, by shirt number and then by name. */
export function listTeamPlayers(rosterEntries, teamId, extraPlayerIds = []) {
  const getSortKey = (entry) => entry.shirtNumber ?? UNNUMBERED_SORT_KEY;
  // A deleted player has no name.
  const compareNames = (first, second) => (first.name ?? '').localeCompare(second.name ?? '');
  return rosterEntries
    .filter((entry) => (entry.teamId === teamId && isOnRoster(entry)) || extraPlayerIds.includes(entry.playerId))
    .sort((first, second) => getSortKey(first) - getSortKey(second) || compareNames(first, second));
}

/** The fields that an edit changes. A member's `name` is a copy of their profile's, so it stays. */
export function getPlayerChanges(entry, { name, shirtNumber }) {
  return entry.userId ? { shirtNumber } : { name, shirtNumber };
}

export const isCaptain = (entry, team) => Boolean(entry.userId) && entry.userId === team.captainId;
