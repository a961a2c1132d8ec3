import {
  computeStandings,
  confirmQualifiersParamsSchema,
  DomainError,
  editMatchParamsSchema,
  getExpectedState,
  listEditPlayerIds,
  listLeagueMatches,
  listNextMatchIds,
  parseParams,
  requireValidQualifiers,
  splitMatchRecords,
} from '@cupside/domain';
import { getTournamentPath } from '../core/paths.js';
import { requireQueueableEntry } from './entryGuards.js';
import { getContentKey, getMatchKey, getReopeningKey } from './entryKeys.js';
import { applyEntry } from './matchOverlay.js';

/** Copied into the entry, because the sync screen must describe it after the match is deleted or access has ended. */
function buildNames({ tournament, teams, rosterEntries }, { teamIds, playerId }) {
  return {
    tournamentName: tournament?.name,
    teamNamesById: Object.fromEntries(teams.filter(({ id }) => teamIds.includes(id)).map(({ id, name }) => [id, name])),
    playerName: rosterEntries.find((entry) => entry.playerId === playerId)?.name,
  };
}

function listEditDependencyKeys(tournamentId, matchId, edit) {
  return [
    getReopeningKey(tournamentId),
    getMatchKey(tournamentId, matchId),
    ...listEditPlayerIds(edit).map((playerId) => getTournamentPath(tournamentId, 'roster', playerId)),
    ...(edit.venueId ? [getTournamentPath(tournamentId, 'venues', edit.venueId)] : []),
  ];
}

/** Throws the `DomainError` that the server would answer with. */
export function buildMatchEditEntry(localState, { commandId, tournamentId, matchId, edit, editedAt }) {
  const { recordsById } = localState;
  if (!recordsById.has(matchId)) throw new DomainError('match-not-found', `matchId=${matchId} is not in the cache`);
  const { match, events } = recordsById.get(matchId);
  const expected = getExpectedState(match);
  const event = edit.event ?? events.find(({ id }) => id === edit.eventId);
  const entry = {
    commandId,
    commandName: 'editMatch',
    tournamentId,
    params: parseParams(editMatchParamsSchema, { tournamentId, matchId, expected, edit, editedAt }),
    names: buildNames(localState, { teamIds: [match.homeTeamId, match.awayTeamId], playerId: event?.playerId }),
    eventType: event?.type,
    resourceKeys: [
      getContentKey(tournamentId),
      ...[matchId, ...listNextMatchIds(match)].map((id) => getMatchKey(tournamentId, id)),
    ],
    dependencyKeys: listEditDependencyKeys(tournamentId, matchId, edit),
  };
  requireQueueableEntry(localState, entry);
  applyEntry(localState, entry);
  return entry;
}

/** The current version of each match whose version `changedRecords` raise. */
function listReplacedVersions({ recordsById }, changedRecords) {
  return changedRecords.flatMap(({ id, match }) => {
    const { version } = recordsById.get(id).match;
    return version === match.version ? [] : [{ matchId: id, version }];
  });
}

export function buildWithdrawalEntry(localState, { commandId, tournamentId, teamId, isWithdrawn }) {
  const teamPath = getTournamentPath(tournamentId, 'teams', teamId);
  const command = { commandId, commandName: 'setTeamWithdrawal', params: { tournamentId, teamId, isWithdrawn } };
  const changedRecords = applyEntry(localState, command);
  const keys = [teamPath, ...changedRecords.map((record) => getMatchKey(tournamentId, record.id))];
  const entry = {
    ...command,
    params: { ...command.params, expectedVersions: listReplacedVersions(localState, changedRecords) },
    tournamentId,
    names: buildNames(localState, { teamIds: [teamId] }),
    optimisticDocuments: [{ path: teamPath, fields: { isWithdrawn } }],
    resourceKeys: [getContentKey(tournamentId), ...keys],
    dependencyKeys: [getReopeningKey(tournamentId), ...keys],
  };
  requireQueueableEntry(localState, entry);
  return entry;
}

/** The entry depends on everything that the table is computed from. */
export function buildQualifiersEntry(localState, { commandId, tournamentId, teamIds, expectedRanks }) {
  const { teams, recordsById } = localState;
  const params = parseParams(confirmQualifiersParamsSchema, { tournamentId, teamIds, expectedRanks });
  const command = { commandId, commandName: 'confirmQualifiers', params };
  const { matches, events } = splitMatchRecords([...recordsById.values()]);
  requireValidQualifiers({ matches, standingsRows: computeStandings({ teams, matches, events }), params });
  const getKey = ({ id }) => getMatchKey(tournamentId, id);
  const playOffKeys = applyEntry(localState, command).map(getKey);
  const entry = {
    ...command,
    tournamentId,
    label: { key: 'competition.queueLabels.confirmQualifiers' },
    names: buildNames(localState, { teamIds: [] }),
    resourceKeys: [getContentKey(tournamentId), ...playOffKeys],
    dependencyKeys: [
      getReopeningKey(tournamentId),
      ...playOffKeys,
      ...listLeagueMatches(matches).map(getKey),
      ...teams.map(({ id }) => getTournamentPath(tournamentId, 'teams', id)),
    ],
  };
  requireQueueableEntry(localState, entry);
  return entry;
}
