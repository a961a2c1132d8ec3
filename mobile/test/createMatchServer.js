import {
  applyEditCommand,
  applyQualifiers,
  applyShiftCommand,
  applyWithdrawal,
  computeStandings,
  getExpectedState,
  requireOpenTournament,
  requireValidQualifiers,
  splitMatchRecords,
} from '@cupside/domain';
import { createFakeApi } from './createFakeApi.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { buildTournamentDocuments, buildUser, TOURNAMENT_PATH, USER_ID } from './factories.js';

const getRecordPath = (matchId) => `${TOURNAMENT_PATH}/events/${matchId}`;

/**
 * A fake `api` that runs match commands through the domain and keeps receipts, as the server does.
 * `options` are those of `buildTournamentDocuments`. Set `isSilent` to keep changes from the listeners.
 */
export function createMatchServer({ commands, ...options } = {}) {
  const documents = {
    ...buildTournamentDocuments({ role: 'organizer', ...options }),
    [`users/${USER_ID}`]: buildUser(),
  };
  const listDocuments = (collectionName) =>
    Object.keys(documents)
      .filter((path) => path.startsWith(`${TOURNAMENT_PATH}/${collectionName}/`))
      .map((path) => server.api.getDocument(path))
      .filter(Boolean);
  const receiptsByCommandId = new Map();
  let remoteCommandCount = 0;

  function executeCommand(applyCommand, params, commandId) {
    requireOpenTournament(server.api.getDocument(TOURNAMENT_PATH));
    const recordsById = new Map(listDocuments('events').map((record) => [record.id, record]));
    const records = applyCommand({ recordsById, rosterEntries: listDocuments('roster'), commandId, params });
    const changedDocuments = Object.fromEntries(records.map((record) => [getRecordPath(record.id), record]));
    server.api.setDocuments(changedDocuments, { isSilent: server.isSilent });
  }

  function createCommand(applyCommand) {
    return function runCommand(params, { commandId }) {
      if (!receiptsByCommandId.has(commandId)) {
        try {
          receiptsByCommandId.set(commandId, { result: executeCommand(applyCommand, params, commandId) });
        } catch (error) {
          receiptsByCommandId.set(commandId, { error });
        }
      }
      const { error } = receiptsByCommandId.get(commandId);
      if (error) throw error;
    };
  }

  function applyValidQualifiers(input) {
    const { matches, events } = splitMatchRecords([...input.recordsById.values()]);
    const standingsRows = computeStandings({ teams: listDocuments('teams'), matches, events });
    requireValidQualifiers({ matches, standingsRows, params: input.params });
    return applyQualifiers(input);
  }

  const network = createFakeNetwork();
  const matchCommands = {
    confirmQualifiers: createCommand(applyValidQualifiers),
    editMatch: createCommand(applyEditCommand),
    setTeamWithdrawal: createCommand(applyWithdrawal),
    shiftMatches: createCommand(applyShiftCommand),
  };
  const server = {
    network,
    api: createFakeApi({ documents, network, userId: USER_ID, commands: { ...matchCommands, ...commands } }),
    isSilent: false,
    getRecord: (matchId) => server.api.getDocument(getRecordPath(matchId)),
    deleteMatch: (matchId) => server.api.setDocuments({ [getRecordPath(matchId)]: null }),
    /** An edit by another organizer's phone. */
    applyRemoteEdit(matchId, edit) {
      remoteCommandCount += 1;
      const expected = getExpectedState(server.getRecord(matchId).match);
      executeCommand(applyEditCommand, { matchId, edit, expected }, `remote-${remoteCommandCount}`);
    },
  };
  return server;
}
