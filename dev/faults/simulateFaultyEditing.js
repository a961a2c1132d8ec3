import { isDeepStrictEqual } from 'node:util';
import { computePlayerStats, computeStandings, splitMatchRecords } from '@cupside/domain';
import { getMatchRecordsRef, getStatsRef, getTeamsRef } from '../../functions/src/firestore/refs.js';
import { createClient } from '../backend/createClient.js';
import { createIsolatedBackend } from '../backend/createIsolatedBackend.js';
import { waitUntil } from '../backend/waitUntil.js';
import { writeMembership } from '../seed/members.js';
import { createTournament, editMatch } from '../seed/tournaments.js';
import { createFaultyApi } from './createFaultyApi.js';
import { createRandom } from './createRandom.js';
import { openOrganizerPhone } from './openOrganizerPhone.js';
import { startLocalFunctions } from './startLocalFunctions.js';

const CLIENT_COUNT = 3;
const MAX_BACKLOG_LENGTH = 3;
const RESTART_PROBABILITY = 0.05;
const SHARED_MATCH_PROBABILITY = 0.15;
const CLOCK_EDIT_PROBABILITY = 0.4;
// One base for all matches, so that `clockStartedAt` identifies an edit.
const CLOCK_BASE_MS = Date.UTC(2025, 0, 1);

/** Unique for each edit, and unchanged when a conflict is applied again under a new `commandId`. */
const getEditKey = (edit) => edit.event?.id ?? `clock-${edit.clockStartedAt}`;

/** Each client gets one live match and one finished match, whose corrections change the table. */
async function createLeague(backend, clients) {
  const [owner, ...coOrganizers] = clients;
  const { tournamentId, teams, matches } = await createTournament(owner, { teamCount: 4, playersPerTeam: 1 });
  for (const { user } of coOrganizers) await writeMembership(backend, { tournamentId, user, role: 'organizer' });
  const startedMatches = [];
  for (const [index, match] of matches.entries()) {
    const finishEdits = index < CLIENT_COUNT ? [{ type: 'finish' }] : [];
    startedMatches.push(
      (await editMatch(owner, match, { type: 'start', startedAt: Date.now() }, ...finishEdits)).match,
    );
  }
  return { tournamentId, teams, matches: startedMatches };
}

/** Unlike an event, a clock edit has no id by which the server could recognize a repeat. */
function drawEdit({ random, teams, match, editIndex }) {
  if (match.status === 'live' && random.drawBoolean(CLOCK_EDIT_PROBABILITY)) {
    return { type: 'setClock', clockStartedAt: CLOCK_BASE_MS + editIndex, clockPausedAt: null };
  }
  const teamId = random.drawItem([match.homeTeamId, match.awayTeamId]);
  const { playerId } = teams.find(({ id }) => id === teamId).players[0];
  const type = random.drawItem(['goal', 'yellow', 'yellow']);
  return { type: 'addEvent', event: { id: `event-${editIndex}`, type, teamId, playerId } };
}

const waitForBacklog = (phone, maxLength) =>
  waitUntil(() => phone.countSendableEntries() <= maxLength, { intervalMs: 5 });

/** A match with held edits takes no new one, so the organizer applies those again first. */
async function submitEdit(phone, matchId, edit) {
  await waitUntil(async () => {
    try {
      await phone.enqueueEdit(matchId, edit);
      return true;
    } catch (error) {
      if (error.code !== 'edits-held') throw error;
      await waitForBacklog(phone, 0);
      await phone.reapplyHeldEdits();
      return false;
    }
  });
}

async function runClient({ backend, environment, league, editCount, seed, log }, { userId }, clientIndex) {
  const client = createClient(environment);
  await client.api.signInWithToken(await backend.services.auth.createCustomToken(userId));
  const { tournamentId, teams, matches } = league;
  const random = createRandom(`${seed}/edits/${clientIndex}`);
  const api = createFaultyApi({
    api: client.api,
    random: createRandom(`${seed}/network/${clientIndex}`),
    onRequest: ({ commandId, params }) => log.editKeysByCommandId.set(commandId, getEditKey(params.edit)),
  });
  const ownMatches = matches.filter((_match, index) => index % CLIENT_COUNT === clientIndex);
  let phone = await openOrganizerPhone({ api, userId, tournamentId, onError: (error) => log.errors.push(error) });
  try {
    for (let editIndex = clientIndex; editIndex < editCount; editIndex += CLIENT_COUNT) {
      const match = random.drawItem(random.drawBoolean(SHARED_MATCH_PROBABILITY) ? matches : ownMatches);
      const edit = drawEdit({ random, teams, match, editIndex });
      await submitEdit(phone, match.id, edit);
      log.submittedEdits.push(edit);
      if (random.drawBoolean(RESTART_PROBABILITY)) phone = await phone.restart();
      await waitForBacklog(phone, MAX_BACKLOG_LENGTH);
    }
    await waitForBacklog(phone, 0);
    await api.waitForDeliveries();
    log.heldEditKeys.push(...phone.listHeldEntries().map(({ params }) => getEditKey(params.edit)));
  } finally {
    await phone.close();
    await client.close();
  }
}

/** How often `edit` took effect, plus how often it waits in a conflict. The expected count is 1. */
function countOccurrences(edit, { records, events, log }) {
  const countKey = (keys) => keys.filter((key) => key === getEditKey(edit)).length;
  const commandKeys = records.flatMap((record) =>
    record.appliedCommandIds.map((id) => log.editKeysByCommandId.get(id)),
  );
  const isEventMissing = edit.event && !events.some(({ id }) => id === edit.event.id);
  return (isEventMissing ? 0 : countKey(commandKeys)) + countKey(log.heldEditKeys);
}

async function readOutcome({ firestore }, league, log) {
  const listData = async (ref) => (await ref.get()).docs.map((snapshot) => snapshot.data());
  const readRows = async (id) => (await getStatsRef(firestore, league).doc(id).get()).get('rows');
  const records = await listData(getMatchRecordsRef(firestore, league));
  const competition = { teams: await listData(getTeamsRef(firestore, league)), ...splitMatchRecords(records) };
  const counts = log.submittedEdits.map((edit) => countOccurrences(edit, { records, events: competition.events, log }));
  return {
    submittedEditCount: log.submittedEdits.length,
    lostEditCount: counts.filter((count) => count === 0).length,
    duplicatedEditCount: counts.filter((count) => count > 1).length,
    heldEditCount: log.heldEditKeys.length,
    hasCurrentTables: isDeepStrictEqual(
      [await readRows('standings'), await readRows('players')],
      [computeStandings(competition), computePlayerStats(competition)],
    ),
    errors: log.errors,
  };
}

/**
 * Three organizers make `editCount` edits through the app's queue, over a faulty network and across restarts.
 * `seed` fixes each client's edits and faults; how the clients interleave depends on timing.
 */
export async function simulateFaultyEditing(sharedBackend, { editCount, seed }) {
  const backend = createIsolatedBackend(sharedBackend);
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => backend.createUserClient()));
  const league = await createLeague(backend, clients);
  const log = { submittedEdits: [], heldEditKeys: [], editKeysByCommandId: new Map(), errors: [] };
  const { environment, stopFunctions } = await startLocalFunctions(backend);
  const simulation = { backend, environment, league, editCount, seed, log };
  try {
    await Promise.all(clients.map((client, index) => runClient(simulation, client, index)));
  } finally {
    await stopFunctions();
  }
  return readOutcome(backend, league, log);
}
