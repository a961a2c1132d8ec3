import { getTournamentPath } from '../core/paths.js';

// An entry's `resourceKeys` name what it changes, and its `dependencyKeys` what it relies on.

export const getMatchKey = (tournamentId, matchId) => getTournamentPath(tournamentId, 'events', matchId);

/** Every edit changes the tournament's content. Closing the tournament depends on it, or held edits could never be sent. */
export const getContentKey = (tournamentId) => `${getTournamentPath(tournamentId)}#content`;

/** Reopening a tournament changes this key, and every other edit depends on it. */
export const getReopeningKey = (tournamentId) => `${getTournamentPath(tournamentId)}#reopening`;
