import { DAY_MS, MINUTE_MS } from '@cupside/domain';
import { createInterruptedProcess } from '../../../test/createInterruptedProcess.js';
import { createMatchServer } from '../../../test/createMatchServer.js';
import { TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { advanceTime, buildGoalEdit, openOrganizerData, START_EDIT } from '../../../test/openOrganizerData.js';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';

const MATCH_ID = 'r1m1';

const createLiveServer = (options) =>
  createMatchServer({ matchChanges: { [MATCH_ID]: { status: 'live' } }, ...options });
const listEventIds = (record) => record.events.map(({ id }) => id);
const findStorageKey = (storage, suffix) => [...storage.values.keys()].find((key) => key.endsWith(suffix));

async function openOffline(server) {
  const phone = await openOrganizerData(server);
  server.network.setIsOnline(false);
  return phone;
}

async function restartPhone(server, phone) {
  await phone.close();
  return openOrganizerData(server, phone.storage);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('data flow', () => {
  test('each edit expects the version and teams that the edits before it produced', async () => {
    const phone = await openOffline(createMatchServer());

    await Promise.all([START_EDIT, buildGoalEdit('goal-1')].map((edit) => phone.enqueueEdit(MATCH_ID, edit)));

    expect(phone.getEntries().map(({ params }) => params.expected)).toMatchObject([
      { version: 0, homeTeamId: 'team-1', awayTeamId: 'team-4' },
      { version: 1, homeTeamId: 'team-1', awayTeamId: 'team-4' },
    ]);
  });

  test('an impossible edit is refused on the phone and not queued', async () => {
    const phone = await openOffline(createMatchServer());

    await expect(phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'))).rejects.toMatchObject({
      code: 'wrong-match-status',
    });

    expect(phone.getEntries()).toEqual([]);
  });

  test('an edit is not saved while storage lacks its match', async () => {
    const server = createLiveServer();
    const phone = await openOffline(server);
    const { multiSet } = phone.storage;
    phone.storage.multiSet = (pairs) =>
      pairs[0][0].includes('/cache/') ? Promise.reject(new Error('full')) : multiSet(pairs);
    server.network.setIsOnline(true);
    server.applyRemoteEdit(MATCH_ID, buildGoalEdit('remote-goal'));

    await expect(phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'))).rejects.toMatchObject({
      code: 'storage-failed',
    });
  });

  test('an edit that the cache lists is not applied to it again', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    phone.storage.multiRemove = () => Promise.reject(new Error('busy'));
    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    server.api.runCommand = () => new Promise(() => {});
    await advanceTime();

    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-2'));

    expect(phone.getEntries()).toHaveLength(2);
    expect(listEventIds(phone.getShownRecord(MATCH_ID))).toEqual(['goal-1', 'goal-2']);
  });

  test('an edit that the cache lists before its reply arrives holds up no later edit', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    const { runCommand } = server.api;
    phone.storage.multiRemove = () => Promise.reject(new Error('busy'));
    server.api.runCommand = (envelope) => runCommand(envelope).then(() => new Promise(() => {}));
    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    await advanceTime();

    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-2'));

    expect(listEventIds(phone.getShownRecord(MATCH_ID))).toEqual(['goal-1', 'goal-2']);
  });

  test('the next command waits for the reply to the one before it', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    server.api.runCommand = jest.fn(() => new Promise(() => {}));

    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    await phone.enqueueEdit('r1m2', START_EDIT);
    await advanceTime(MINUTE_MS);

    expect(server.api.runCommand).toHaveBeenCalledTimes(1);
  });

  test('an accepted edit stays on screen, over a restart, until the stored cache lists it', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    server.isSilent = true;
    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    await advanceTime(MINUTE_MS);
    server.network.setIsOnline(false);

    const restartedPhone = await restartPhone(server, phone);

    expect(restartedPhone.getEntries()).toMatchObject([{ status: 'sent' }]);
    expect(listEventIds(restartedPhone.getShownRecord(MATCH_ID))).toEqual(['goal-1']);
  });

  test('a queued withdrawal shows its walkovers at once', async () => {
    const phone = await openOffline(createMatchServer());

    await phone.enqueueWithdrawal({ tournamentId: TOURNAMENT_ID, teamId: 'team-4', isWithdrawn: true });

    expect(phone.getShownRecord(MATCH_ID).match).toMatchObject({ status: 'forfeit', homeScore: 3, isWaiting: true });
  });

  test('an accepted edit of a document leaves the queue with the later edit that overwrote it', async () => {
    const path = `${TOURNAMENT_PATH}/teams/team-1`;
    const server = createMatchServer({ commands: { renameTeam: () => null } });
    const phone = await openOrganizerData(server);
    for (const name of ['Foundry', 'Foundry FC']) {
      const params = { tournamentId: TOURNAMENT_ID, name };
      await phone.enqueueCommand({
        commandName: 'renameTeam',
        params,
        optimisticDocuments: [{ path, fields: { name } }],
      });
    }
    await advanceTime();

    server.api.setDocuments({ [path]: { ...server.api.getDocument(path), name: 'Foundry FC' } });
    await advanceTime();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('failures', () => {
  const GOAL_IDS = ['goal-1', 'goal-2', 'goal-3'];

  async function recordGoalsUntilKilled(stepLimit) {
    const server = createLiveServer();
    const firstPhone = await openOrganizerData(server);
    await firstPhone.close();
    const process = createInterruptedProcess({ storage: firstPhone.storage, api: server.api, stepLimit });
    const phone = await openOrganizerData({ ...server, api: process.api }, process.storage);
    const savedGoalIds = [];
    for (const goalId of GOAL_IDS) {
      phone.enqueueEdit(MATCH_ID, buildGoalEdit(goalId)).then(() => savedGoalIds.push(goalId));
    }
    await advanceTime();
    return { server, storage: firstPhone.storage, savedGoalIds, isKilled: process.getIsKilled() };
  }

  test('a restart at any step loses no saved edit and repeats none', async () => {
    let stepLimit = 0;
    let run;
    do {
      stepLimit += 1;
      run = await recordGoalsUntilKilled(stepLimit);

      const phone = await openOrganizerData(run.server, run.storage);
      await advanceTime();

      const eventIds = listEventIds(run.server.getRecord(MATCH_ID));
      expect(eventIds).toEqual(GOAL_IDS.slice(0, Math.max(eventIds.length, run.savedGoalIds.length)));
      expect(phone.getEntries()).toEqual([]);
    } while (run.isKilled);
    expect(run.savedGoalIds).toEqual(GOAL_IDS);
  });

  test('a reply lost after the commit is requested again under the same commandId', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    const { runCommand, sentCommands } = server.api;
    server.isSilent = true;
    server.api.runCommand = jest.fn(runCommand).mockImplementationOnce(async (envelope) => {
      await runCommand(envelope);
      throw new ApiError(NETWORK_ERROR_CODE, 'the reply was lost');
    });

    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    await advanceTime(MINUTE_MS);

    expect(sentCommands).toEqual([sentCommands[0], sentCommands[0]]);
    expect(listEventIds(server.getRecord(MATCH_ID))).toEqual(['goal-1']);
  });

  test('edits outlast a day without signal and a restart, and arrive in order', async () => {
    const server = createLiveServer();
    const phone = await openOffline(server);
    for (const goalId of GOAL_IDS) await phone.enqueueEdit(MATCH_ID, buildGoalEdit(goalId));
    await advanceTime(DAY_MS);
    await restartPhone(server, phone);

    server.network.setIsOnline(true);
    await advanceTime(MINUTE_MS);

    expect(listEventIds(server.getRecord(MATCH_ID))).toEqual(GOAL_IDS);
  });

  test('an edit that storage rejects is reported, and neither shown nor sent', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    phone.storage.multiSet = () => Promise.reject(new Error('full'));

    await expect(phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'))).rejects.toMatchObject({
      code: 'storage-failed',
    });

    expect([phone.getShownRecord(MATCH_ID).events, server.api.sentCommands]).toEqual([[], []]);
  });

  test('full storage evicts unused cache to save an edit', async () => {
    const server = createLiveServer();
    const phone = await openOrganizerData(server);
    await phone.queryClient.fetchQuery(getLiveQueryOptions(server.api, { path: 'tournaments/unused' }));
    await advanceTime();
    const { multiSet, values } = phone.storage;
    const hasUnusedCache = () => [...values.keys()].some((key) => key.includes('unused'));
    phone.storage.multiSet = (pairs) => (hasUnusedCache() ? Promise.reject(new Error('full')) : multiSet(pairs));
    server.network.setIsOnline(false);

    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));

    expect([hasUnusedCache(), phone.getEntries().length]).toEqual([false, 1]);
  });

  test('full storage evicts neither the queue nor the tournament that it edits', async () => {
    const server = createLiveServer();
    const phone = await openOffline(server);
    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    phone.closeScreens();
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('full'));

    await expect(phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-2'))).rejects.toMatchObject({
      code: 'storage-failed',
    });

    expect(listEventIds((await restartPhone(server, phone)).getShownRecord(MATCH_ID))).toEqual(['goal-1']);
  });

  test.each([
    ['truncated', '{"schemaVersion":1,"val'],
    ['incomplete', '{"schemaVersion":1,"value":{}}'],
  ])('a stored entry that is %s is reported, and the others are kept', async (_name, storedText) => {
    const server = createLiveServer();
    const phone = await openOffline(server);
    await phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-1'));
    await phone.enqueueEdit('r1m2', START_EDIT);
    phone.storage.values.set(findStorageKey(phone.storage, 'entries/1'), storedText);

    const restartedPhone = await restartPhone(server, phone);

    expect(restartedPhone.getEntries()).toMatchObject([{ error: { code: 'entry-unreadable' } }, { status: 'waiting' }]);
  });
});
