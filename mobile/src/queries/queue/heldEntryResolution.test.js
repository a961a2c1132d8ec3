import { DomainError, generateKnockoutFixtures } from '@cupside/domain';
import { createInterruptedProcess } from '../../../test/createInterruptedProcess.js';
import { createMatchServer } from '../../../test/createMatchServer.js';
import { TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { advanceTime, buildGoalEdit, openOrganizerData, START_EDIT } from '../../../test/openOrganizerData.js';

const MATCH_ID = 'r1m1';
const LIVE_MATCH = { matchChanges: { [MATCH_ID]: { status: 'live' } } };
const KNOCKOUT = { generateFixtures: generateKnockoutFixtures };

const buildScoreEdit = (homeScore, awayScore) => ({ type: 'enterFinalScore', homeScore, awayScore });
const listEventIds = (server) => server.getRecord(MATCH_ID).events.map(({ id }) => id);
const buildStatusCommand = (status) => ({
  commandName: 'setStatus',
  params: { tournamentId: TOURNAMENT_ID, status },
  optimisticDocuments: [{ path: TOURNAMENT_PATH, fields: { status } }],
});

/** Queues `localEdits` without signal while another phone makes `remoteEdits`, then reconnects. Each is `[matchId, edit]`. */
async function createConflict(server, { localEdits, remoteEdits }) {
  const phone = await openOrganizerData(server);
  server.network.setIsOnline(false);
  for (const [matchId, edit] of localEdits) await phone.enqueueEdit(matchId, edit);
  for (const [matchId, edit] of remoteEdits) server.applyRemoteEdit(matchId, edit);
  await phone.reconnect();
  return phone;
}

async function createGoalConflict({ commands, laterEdits = [] } = {}) {
  const server = createMatchServer({ ...LIVE_MATCH, commands });
  const phone = await createConflict(server, {
    localEdits: [[MATCH_ID, buildGoalEdit('goal-1')], [MATCH_ID, buildGoalEdit('goal-2')], ...laterEdits],
    remoteEdits: [[MATCH_ID, buildGoalEdit('remote-goal')]],
  });
  return { server, phone };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a withdrawal whose match another phone has finished', () => {
  async function createWithdrawalConflict() {
    const server = createMatchServer();
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);
    await phone.enqueueWithdrawal({ tournamentId: TOURNAMENT_ID, teamId: 'team-4', isWithdrawn: true });
    await phone.enqueueEdit(MATCH_ID, { type: 'addEvent', event: { id: 'note-1', type: 'incident', note: 'No show' } });
    server.applyRemoteEdit(MATCH_ID, buildScoreEdit(0, 0));
    await phone.reconnect();
    return { server, phone };
  }

  test('holds the later edit, although its expected version equals the other phone’s', async () => {
    const { server, phone } = await createWithdrawalConflict();

    expect([phone.listHeldCommandIds().length, listEventIds(server)]).toEqual([2, []]);
  });

  test('keeps the other phone’s result when it is applied again', async () => {
    const { server, phone } = await createWithdrawalConflict();

    await phone.reapplyEdits({ commandIds: phone.listHeldCommandIds() });
    await advanceTime();

    expect(server.getRecord(MATCH_ID).match).toMatchObject({ status: 'finished', withdrawnTeamIds: ['team-4'] });
  });
});

describe('holding', () => {
  test('a conflict holds the later edits of its match', async () => {
    const { server, phone } = await createGoalConflict();

    expect([phone.listHeldCommandIds().length, listEventIds(server)]).toEqual([2, ['remote-goal']]);
  });

  test('a conflict does not hold the edits of another match', async () => {
    const { server } = await createGoalConflict({ laterEdits: [['r1m2', START_EDIT]] });

    expect(server.getRecord('r1m2').match.status).toBe('live');
  });

  test('a conflict in a semi-final holds the edits of the final', async () => {
    const server = createMatchServer(KNOCKOUT);

    await createConflict(server, {
      localEdits: [
        ['k1m1', buildScoreEdit(1, 0)],
        ['k1m2', buildScoreEdit(1, 0)],
        ['k2m1', START_EDIT],
      ],
      remoteEdits: [['k1m1', buildScoreEdit(2, 0)]],
    });

    expect(server.getRecord('k2m1').match).toMatchObject({ status: 'scheduled', awayTeamId: 'team-2' });
  });

  test('a match with held edits takes no new edit', async () => {
    const { phone } = await createGoalConflict();

    await expect(phone.enqueueEdit(MATCH_ID, buildGoalEdit('goal-3'))).rejects.toMatchObject({ code: 'edits-held' });
  });

  test('an edit of a match that is gone is kept for the user', async () => {
    const server = createMatchServer();
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);
    await phone.enqueueEdit(MATCH_ID, START_EDIT);
    server.deleteMatch(MATCH_ID);

    await phone.reconnect();

    expect(phone.getEntries()).toMatchObject([{ status: 'refused', error: { code: 'match-not-found' } }]);
  });
});

describe('closed tournaments', () => {
  test('a queued close refuses further match edits on the phone', async () => {
    const server = createMatchServer();
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);

    await phone.enqueueCommand(buildStatusCommand('finished'));

    await expect(phone.enqueueEdit(MATCH_ID, START_EDIT)).rejects.toMatchObject({ code: 'tournament-closed' });
  });

  test('a queued close waits for held edits', async () => {
    const setStatus = jest.fn();
    const server = createMatchServer({ commands: { setStatus } });
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);
    await phone.enqueueEdit(MATCH_ID, buildScoreEdit(1, 0));
    await phone.enqueueCommand(buildStatusCommand('finished'));
    server.applyRemoteEdit(MATCH_ID, START_EDIT);

    await phone.reconnect();

    expect(setStatus).not.toHaveBeenCalled();
  });

  test('a refused reopening holds the edits made after it', async () => {
    const setStatus = () => Promise.reject(new DomainError('owner-required', 'the caller is a co-organizer'));
    const server = createMatchServer({ tournament: { status: 'finished' }, commands: { setStatus } });
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);
    await phone.enqueueCommand(buildStatusCommand('active'));
    await phone.enqueueEdit(MATCH_ID, START_EDIT);

    await phone.reconnect();

    expect(server.api.sentCommands.map(({ commandName }) => commandName)).toEqual(['setStatus']);
  });
});

describe('discarding', () => {
  test('discarding one edit does not let the next one match the version of another phone', async () => {
    const { server, phone } = await createGoalConflict();

    await phone.discardEdits(phone.listHeldCommandIds().slice(0, 1));
    await advanceTime();

    expect([phone.listHeldCommandIds().length, listEventIds(server)]).toEqual([1, ['remote-goal']]);
  });

  test('an edit that the server has not answered cannot be discarded', async () => {
    const server = createMatchServer();
    const phone = await openOrganizerData(server);
    server.network.setIsOnline(false);
    await phone.enqueueEdit(MATCH_ID, START_EDIT);

    await phone.discardEdits([phone.getEntries()[0].commandId]);

    expect(phone.getEntries()).toHaveLength(1);
  });
});

describe('applying again', () => {
  test('held edits go out in order under new commandIds', async () => {
    const { server, phone } = await createGoalConflict();
    const commandIds = phone.listHeldCommandIds();

    await phone.reapplyEdits({ commandIds });
    await advanceTime();

    expect(listEventIds(server)).toEqual(['remote-goal', 'goal-1', 'goal-2']);
    expect(server.getRecord(MATCH_ID).appliedCommandIds.filter((id) => commandIds.includes(id))).toEqual([]);
  });

  test('a second tap applies nothing twice', async () => {
    const { server, phone } = await createGoalConflict();
    const decision = { commandIds: phone.listHeldCommandIds() };

    await Promise.all([phone.reapplyEdits(decision), phone.reapplyEdits(decision)]);
    await advanceTime();

    expect([phone.getEntries(), listEventIds(server)]).toEqual([[], ['remote-goal', 'goal-1', 'goal-2']]);
  });

  test('a restart at any step leaves all of the edits held or all of them applied', async () => {
    const outcomes = new Set();
    let stepLimit = 0;
    let process;
    do {
      stepLimit += 1;
      const { server, phone } = await createGoalConflict();
      await phone.close();
      process = createInterruptedProcess({ storage: phone.storage, api: server.api, stepLimit });
      const interruptedPhone = await openOrganizerData({ ...server, api: process.api }, process.storage);
      interruptedPhone.reapplyEdits({ commandIds: interruptedPhone.listHeldCommandIds() });
      await advanceTime();

      const restartedPhone = await openOrganizerData(server, phone.storage);
      await advanceTime();

      outcomes.add(`${restartedPhone.getEntries().length} held, events ${listEventIds(server)}`);
    } while (process.getIsKilled());

    expect([...outcomes]).toEqual(['2 held, events remote-goal', '0 held, events remote-goal,goal-1,goal-2']);
  });

  const DOUBLE_START = {
    localEdits: [
      [MATCH_ID, START_EDIT],
      [MATCH_ID, buildGoalEdit('goal-1')],
    ],
    remoteEdits: [[MATCH_ID, START_EDIT]],
  };

  test('an edit that has become impossible is not dropped without the user’s choice', async () => {
    const phone = await createConflict(createMatchServer(), DOUBLE_START);

    await expect(phone.reapplyEdits({ commandIds: phone.listHeldCommandIds() })).rejects.toMatchObject({
      code: 'wrong-match-status',
    });

    expect(phone.listHeldCommandIds()).toHaveLength(2);
  });

  test('the other edits are applied once the user lets the impossible one go', async () => {
    const server = createMatchServer();
    const phone = await createConflict(server, DOUBLE_START);
    const commandIds = phone.listHeldCommandIds();

    await phone.reapplyEdits({ commandIds, droppedCommandIds: [commandIds[0]] });
    await advanceTime();

    expect([phone.getEntries(), listEventIds(server)]).toEqual([[], ['goal-1']]);
  });

  test('an edit is not applied to other teams without the user’s choice', async () => {
    const server = createMatchServer(KNOCKOUT);
    ['k1m1', 'k1m2'].forEach((matchId) => server.applyRemoteEdit(matchId, buildScoreEdit(1, 0)));
    const phone = await createConflict(server, {
      localEdits: [['k2m1', buildScoreEdit(3, 0)]],
      remoteEdits: [['k1m1', buildScoreEdit(0, 1)]],
    });

    await expect(phone.reapplyEdits({ commandIds: phone.listHeldCommandIds() })).rejects.toMatchObject({
      code: 'match-teams-changed',
    });
  });
});
