import { useCollectionQuery, useTournamentQuery } from './tournamentQueries.js';

/** Keeps all that an organizer needs offline current and stored, whichever screen is open. */
export function OrganizerSubscriptions({ tournamentId }) {
  useTournamentQuery(tournamentId);
  useCollectionQuery(tournamentId, 'teams');
  useCollectionQuery(tournamentId, 'venues');
  useCollectionQuery(tournamentId, 'roster');
  useCollectionQuery(tournamentId, 'events');
  return null;
}
