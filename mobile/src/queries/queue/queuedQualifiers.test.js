import {
  computeStandings,
  DEFAULT_FIXTURE_OPTIONS,
  generateCompetitionFixtures,
  listRanks,
  splitMatchRecords,
} from '@cupside/domain';
import { createMatchServer } from '../../../test/createMatchServer.js';
import { TOURNAMENT_ID } from '../../../test/factories.js';
import { advanceTime, openOrganizerData, START_EDIT } from '../../../test/openOrganizerData.js';
import { readLocalState } from './readLocalState.js';

// `r1m1` is team-1 against team-4, `r1m2` is team-2 against team-3, and the winners meet in `k1m1`.
const FINAL_ID = 'k1m1';
const WINNER_IDS = ['team-1', 'team-2'];
const OPTIONS = { ...DEFAULT_FIXTURE_OPTIONS, groupCount: 2, qualifierCount: 1 };
const generateFixtures = ({ teamIds }) => generateCompetitionFixtures({ format: 'league', teamIds, options: OPTIONS });
const buildScoreEdit = (homeScore, awayScore) => ({ type: 'enterFinalScore', homeScore, awayScore });
const getTeamIds = ({ match }) => [match.homeTeamId, match.awayTeamId];

function confirmWinners(phone) {
  const tournamentId = TOURNAMENT_ID;
  const { teams, recordsById } = readLocalState({ ...phone, tournamentId, entries: phone.getEntries() });
  const expectedRanks = listRanks(computeStandings({ teams, ...splitMatchRecords([...recordsById.values()]) }));
  return phone.enqueueQualifiers({ tournamentId, teamIds: WINNER_IDS, expectedRanks });
}

/** The server has the result of `r1m1`. Without signal, the phone enters that of `r1m2` and confirms the winners. */
async function confirmOffline() {
  const server = createMatchServer({ generateFixtures });
  server.applyRemoteEdit('r1m1', buildScoreEdit(1, 0));
  const phone = await openOrganizerData(server);
  server.network.setIsOnline(false);
  await phone.enqueueEdit('r1m2', buildScoreEdit(1, 0));
  await confirmWinners(phone);
  return { server, phone };
}

const findConfirmation = (phone) => phone.getEntries().find((entry) => entry.commandName === 'confirmQualifiers');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('qualifiers confirmed offline are shown at once, as waiting', async () => {
  const { phone } = await confirmOffline();

  expect(phone.getShownRecord(FINAL_ID).match).toMatchObject({
    homeTeamId: 'team-1',
    awayTeamId: 'team-2',
    isWaiting: true,
  });
});

test('qualifiers confirmed offline survive a restart', async () => {
  const { server, phone } = await confirmOffline();

  const restartedPhone = await openOrganizerData(server, phone.storage);

  expect(getTeamIds(restartedPhone.getShownRecord(FINAL_ID))).toEqual(WINNER_IDS);
});

test('a final played offline after the confirmation reaches the server', async () => {
  const { server, phone } = await confirmOffline();
  await phone.enqueueEdit(FINAL_ID, buildScoreEdit(0, 2));

  await phone.reconnect();

  expect(server.getRecord(FINAL_ID).match).toMatchObject({ status: 'finished', awayTeamId: 'team-2', awayScore: 2 });
});

test('accepted qualifiers stay shown until the cache has them', async () => {
  const { server, phone } = await confirmOffline();
  server.network.setIsOnline(true);
  server.isSilent = true;

  phone.queue.retryNow();
  await advanceTime();

  expect(findConfirmation(phone).status).toBe('sent');
  expect(getTeamIds(phone.getShownRecord(FINAL_ID))).toEqual(WINNER_IDS);
});

test('a table changed by another phone refuses the confirmation and holds the edits of the final', async () => {
  const { server, phone } = await confirmOffline();
  await phone.enqueueEdit(FINAL_ID, START_EDIT);
  server.applyRemoteEdit('r1m1', buildScoreEdit(0, 1));

  await phone.reconnect();

  expect(findConfirmation(phone).error.code).toBe('table-changed');
  expect(phone.listHeldCommandIds()).toHaveLength(2);
  expect(getTeamIds(phone.getShownRecord(FINAL_ID))).toEqual([null, null]);
});

test('a refused confirmation cannot be applied again to the changed table', async () => {
  const { server, phone } = await confirmOffline();
  server.applyRemoteEdit('r1m1', buildScoreEdit(0, 1));
  await phone.reconnect();

  await expect(phone.reapplyEdits({ commandIds: phone.listHeldCommandIds() })).rejects.toMatchObject({
    code: 'table-changed',
  });
});

test('a conflict in a group match holds the confirmation that relies on it', async () => {
  const { server, phone } = await confirmOffline();
  server.applyRemoteEdit('r1m2', buildScoreEdit(2, 0));

  await phone.reconnect();

  expect(phone.listHeldCommandIds()).toContain(findConfirmation(phone).commandId);
  expect(getTeamIds(server.getRecord(FINAL_ID))).toEqual([null, null]);
});
