export const getUserPath = (userId) => `users/${userId}`;

/** The path of a tournament, or of a collection or document under it. */
export const getTournamentPath = (tournamentId, ...segments) => ['tournaments', tournamentId, ...segments].join('/');

/** Keys start with the path, so `['tournaments', tournamentId]` matches everything of one tournament. */
export function getSourceKey({ path, ...constraints }) {
  return [...path.split('/'), constraints];
}
