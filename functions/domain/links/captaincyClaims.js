import { isOnRoster } from '../teams/index.js';

/**
 * A claim is the `captaincyClaim` field of a roster entry, for that entry's team. A guest's claim is
 * `awaitingRegistration`; a `pending` one waits for an organizer.
 */
export function buildCaptaincyClaim({ isGuest }, now) {
  return { state: isGuest ? 'awaitingRegistration' : 'pending', claimedAt: now };
}

export const hasPendingClaim = (entry) => isOnRoster(entry) && entry.captaincyClaim?.state === 'pending';

/** The roster entries of `teamId` whose claim waits for an organizer, oldest claim first. */
export function listClaimants(rosterEntries, teamId) {
  return rosterEntries
    .filter((entry) => entry.teamId === teamId && hasPendingClaim(entry))
    .sort((first, second) => first.captaincyClaim.claimedAt - second.captaincyClaim.claimedAt);
}

/** `[{ team, claimants }]`, one item for each team with pending claims. */
export function groupClaimsByTeam({ teams, rosterEntries }) {
  return teams
    .map((team) => ({ team, claimants: listClaimants(rosterEntries, team.id) }))
    .filter(({ claimants }) => claimants.length > 0);
}
