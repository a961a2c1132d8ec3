import { DomainError } from '@cupside/domain';

/** The only fields that a non-member ever receives. */
export function pickPublicFields({ id, name, town, lat, lng, startDate, endDate, organizerName }) {
  return { id, name, town, lat, lng, startDate, endDate, organizerName };
}

export function requireListedTournament({ tournament, params }) {
  if (!tournament?.isListed)
    throw new DomainError('tournament-unavailable', `tournamentId=${params.tournamentId} is not listed`);
}
