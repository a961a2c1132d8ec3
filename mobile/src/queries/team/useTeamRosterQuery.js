import { isTeamManager } from '@cupside/domain';
import { mapQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useRosterPhotos } from '../moderation/rosterPhotoQueries.js';
import { useSession } from '../session/SessionContext.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';
import { useRosterQuery, useTeamsByIdQuery } from '../tournament/tournamentQueries.js';

/**
 * The roster entries of `teamId`, each with its `photoUrl`. Only the team's managers load the whole roster, because a
 * queued new player is not added to a filtered list.
 */
export function useTeamRosterQuery(tournamentId, teamId) {
  const { userId } = useSession();
  const team = useTeamsByIdQuery(tournamentId).data?.get(teamId);
  const isManager = isTeamManager({ team, userId, isOrganizer: useIsOrganizer(tournamentId) });
  const managerQuery = useRosterQuery(tournamentId, { enabled: isManager });
  const followerQuery = useLiveQuery(
    { path: getTournamentPath(tournamentId, 'roster'), filters: [['teamId', '==', teamId]] },
    { enabled: !isManager },
  );
  const query = isManager ? managerQuery : followerQuery;
  // A new captain keeps the filtered list while the whole roster loads.
  const isLoading = !query.data && !query.error;
  const entries = (isLoading ? followerQuery : query).data?.filter((entry) => entry.teamId === teamId);
  const { photoUrlsByPlayerId, refetchPhotos } = useRosterPhotos(tournamentId, entries ?? []);

  return mapQuery(
    { ...query, refetch: () => Promise.all([query.refetch(), refetchPhotos()]) },
    entries?.map((entry) => ({ ...entry, photoUrl: photoUrlsByPlayerId.get(entry.id) })),
  );
}
