import { DomainError } from '../DomainError.js';
import { requireWithinLimit } from '../limits.js';
import { hasStarted } from '../match/matchStatus.js';
import { requireOpenTournament } from './tournamentStatus.js';

/** The scheduled and live matches at `venueId`, which prevent its deletion. */
export function listBlockingMatches({ venueId, matches }) {
  return matches.filter((match) => match.venueId === venueId && ['scheduled', 'live'].includes(match.status));
}

export function requireDeletableVenue({ tournament, venueId, matches }) {
  requireOpenTournament(tournament);
  const matchIds = listBlockingMatches({ venueId, matches }).map((match) => match.id);
  if (matchIds.length > 0) {
    throw new DomainError('venue-in-use', `venueId=${venueId} is used by matchIds=${matchIds}`, {
      matchIds,
      count: matchIds.length,
    });
  }
}

/** `venues` includes the deleted ones, which cannot be edited and do not count toward the limit. */
export function requireSavableVenue({ tournament, venueId, venues }) {
  requireOpenTournament(tournament);
  const existingVenue = venues.find((venue) => venue.id === venueId);
  if (existingVenue?.isDeleted) throw new DomainError('venue-not-found', `venueId=${venueId} is deleted`);
  if (!existingVenue) requireWithinLimit('venues', venues.filter((venue) => !venue.isDeleted).length + 1);
}

/**
 * A match that is still to be played, as after a reset, has no deleted venue. `scheduleVersion` stays, because the
 * phone that queued the edit does not expect a change.
 */
export function clearDeletedVenue(match, venues) {
  const isUnplayed = ['scheduled', 'postponed'].includes(match.status);
  const isVenueDeleted = venues.some((venue) => venue.id === match.venueId && venue.isDeleted);
  return isUnplayed && isVenueDeleted ? { ...match, venueId: null } : match;
}

/** The venues that `match` can have, by name. A started match keeps its venue even if that was deleted. */
export function listAssignableVenues({ match, venues }) {
  return venues
    .filter((venue) => !venue.isDeleted || (hasStarted(match) && venue.id === match.venueId))
    .sort((first, second) => first.name.localeCompare(second.name));
}
