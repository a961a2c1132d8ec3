import { useQueries } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { combineQueries, mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';
import { getTournamentPath } from '../core/paths.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';
import { indexById, useRosterQuery } from '../tournament/tournamentQueries.js';

/** The documents of all `sources` as one list. */
function useSourcesQuery(sources) {
  const { api } = useAdapters();
  const query = combineQueries(useQueries({ queries: sources.map((source) => getLiveQueryOptions(api, source)) }));
  return mapQuery(query, query.data && Object.values(query.data).flat().filter(Boolean));
}

/** The current players of both teams, so that a new scorer's name is already loaded, and any other player of `record`. */
function useParticipantsQuery(tournamentId, record) {
  const rosterPath = getTournamentPath(tournamentId, 'roster');
  const teamIds = [record?.match.homeTeamId, record?.match.awayTeamId].filter(Boolean);
  const currentQuery = useSourcesQuery(
    teamIds.map((teamId) => ({ path: rosterPath, filters: [['teamId', '==', teamId]] })),
  );
  const isFormerPlayer = (playerId) => currentQuery.data?.every((entry) => entry.id !== playerId);
  const formerPlayerIds = record?.playerIds.filter(isFormerPlayer) ?? [];
  const formerQuery = useSourcesQuery(formerPlayerIds.map((playerId) => ({ path: `${rosterPath}/${playerId}` })));

  const query = combineQueries({ currentQuery, formerQuery });
  return mapQuery(query, query.data && [...currentQuery.data, ...formerQuery.data]);
}

/** The roster entries that the match `record` needs, by id. Only an organizer's phone loads the whole roster. */
export function useMatchRosterQuery(tournamentId, record) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const organizerQuery = useRosterQuery(tournamentId, { enabled: isOrganizer });
  const followerQuery = useParticipantsQuery(tournamentId, isOrganizer ? null : record);
  return useDerivedQuery(isOrganizer ? organizerQuery : followerQuery, indexById);
}
