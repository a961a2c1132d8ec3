import { useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useSession } from '../session/SessionContext.js';

export const indexById = (documents) => new Map(documents.map((document) => [document.id, document]));
const sortBySeed = (teams) => [...teams].sort((first, second) => first.seed - second.seed);
const listActiveVenues = (venues) =>
  venues.filter((venue) => !venue.isDeleted).sort((first, second) => first.name.localeCompare(second.name));

export function useCollectionQuery(tournamentId, collectionName, options) {
  return useLiveQuery({ path: getTournamentPath(tournamentId, collectionName) }, options);
}

export const useTournamentQuery = (tournamentId) => useLiveQuery({ path: getTournamentPath(tournamentId) });

export const useTeamsQuery = (tournamentId) => useDerivedQuery(useCollectionQuery(tournamentId, 'teams'), sortBySeed);
export const useTeamsByIdQuery = (tournamentId) =>
  useDerivedQuery(useCollectionQuery(tournamentId, 'teams'), indexById);

export const useVenuesQuery = (tournamentId) =>
  useDerivedQuery(useCollectionQuery(tournamentId, 'venues'), listActiveVenues);
/** Includes deleted venues, whose names played matches keep. */
export const useVenuesByIdQuery = (tournamentId) =>
  useDerivedQuery(useCollectionQuery(tournamentId, 'venues'), indexById);

export const useRosterQuery = (tournamentId, options) => useCollectionQuery(tournamentId, 'roster', options);
export const useRosterByIdQuery = (tournamentId) => useDerivedQuery(useRosterQuery(tournamentId), indexById);

/** The id of the team that the user plays for, or `null`. It costs one read instead of the whole roster. */
export function useRosterTeamId(tournamentId) {
  const { user } = useSession();
  return useLiveQuery({ path: getTournamentPath(tournamentId, 'roster', user.playerId) }).data?.teamId ?? null;
}

/** The id of the team that the user follows, or `null`. `followedTeamId` stays in the preferences if that team is deleted. */
function useFollowedTeamId(tournamentId) {
  const { userId } = useSession();
  const preferences = useLiveQuery({ path: getTournamentPath(tournamentId, 'preferences', userId) }).data;
  const teamId = preferences?.followedTeamId ?? null;
  const teamQuery = useLiveQuery(
    { path: getTournamentPath(tournamentId, 'teams', teamId) },
    { enabled: teamId !== null },
  );
  return teamQuery.data === null ? null : teamId;
}

/** The id of the team that the user plays for, or else of the one that they follow, or `null`. */
export function useMyTeamId(tournamentId) {
  const followedTeamId = useFollowedTeamId(tournamentId);
  return useRosterTeamId(tournamentId) ?? followedTeamId;
}
