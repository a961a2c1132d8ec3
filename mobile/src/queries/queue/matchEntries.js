import {
  DomainError,
  editMatchParamsSchema,
  getExpectedState,
  listEditPlayerIds,
  listNextMatchIds,
  parseParams,
} from '@cupside/domain';
import { getSourceKey, getTournamentPath } from '../core/paths.js';
import { applyEntry, overlayMatchRecords } from './matchOverlay.js';
import { applyOptimisticDocuments } from './optimisticDocuments.js';

export const getMatchKey = (tournamentId, matchId) => getTournamentPath(tournamentId, 'events', matchId);

/** The tournament as the organizer sees it: the cache, with `entries` applied. */
export function readLocalState({ queryClient, tournamentId, entries }) {
  const readList = (collectionName) => {
    const path = getTournamentPath(tournamentId, collectionName);
    return applyOptimisticDocuments({ path }, queryClient.getQueryData(getSourceKey({ path })) ?? [], entries);
  };
  const rosterEntries = readList('roster');
  const { records, heldEntries } = overlayMatchRecords({
    tournamentId,
    records: readList('events'),
    rosterEntries,
    entries,
  });
  return { recordsById: new Map(records.map((record) => [record.id, record])), rosterEntries, heldEntries };
}

function listMatchKeys(match) {
  return [match.id, ...listNextMatchIds(match)].map((matchId) => getMatchKey(match.tournamentId, matchId));
}

/** Throws the `DomainError` that the server would answer with. */
export function buildMatchEditEntry(localState, { commandId, tournamentId, matchId, edit, editedAt }) {
  const match = localState.recordsById.get(matchId)?.match;
  if (!match) throw new DomainError('match-not-found', `matchId=${matchId} is not in the cache`);
  const matchKey = getMatchKey(tournamentId, matchId);
  if (localState.heldEntries.some((entry) => entry.resourceKeys.includes(matchKey))) {
    throw new DomainError('edits-held', `matchId=${matchId} has held edits`);
  }
  const params = parseParams(editMatchParamsSchema, {
    tournamentId,
    matchId,
    expected: getExpectedState(match),
    edit,
    editedAt,
  });
  const playerKeys = listEditPlayerIds(edit).map((playerId) => getTournamentPath(tournamentId, 'roster', playerId));
  const entry = {
    commandId,
    commandName: 'editMatch',
    tournamentId,
    params,
    resourceKeys: listMatchKeys(match),
    dependencyKeys: [matchKey, ...playerKeys],
  };
  applyEntry(localState, entry);
  return entry;
}

export function buildWithdrawalEntry(localState, { commandId, tournamentId, teamId, isWithdrawn }) {
  const teamPath = getTournamentPath(tournamentId, 'teams', teamId);
  const entry = {
    commandId,
    commandName: 'setTeamWithdrawal',
    tournamentId,
    params: { tournamentId, teamId, isWithdrawn },
    optimisticDocuments: [{ path: teamPath, fields: { isWithdrawn } }],
  };
  const keys = [teamPath, ...applyEntry(localState, entry).map((record) => getMatchKey(tournamentId, record.id))];
  return { ...entry, resourceKeys: keys, dependencyKeys: keys };
}
