import { createMatchServer } from '../../../test/createMatchServer.js';
import { TOURNAMENT_ID } from '../../../test/factories.js';
import { advanceTime, openOrganizerData, START_EDIT } from '../../../test/openOrganizerData.js';

const MATCH_IDS = ['r1m1', 'r1m2'];
const listStatuses = (getRecord) => MATCH_IDS.map((matchId) => getRecord(matchId).match.status);

async function openOfflinePhone() {
  const server = createMatchServer({ matchChanges: { r1m1: { kickoff: 1000 }, r1m2: { kickoff: 1000 } } });
  const phone = await openOrganizerData(server);
  server.network.setIsOnline(false);
  const enqueueShift = (shift) =>
    phone.enqueueShift({ tournamentId: TOURNAMENT_ID, shift, targets: MATCH_IDS.map((matchId) => ({ matchId })) });
  return { server, phone, enqueueShift };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a postponement made offline survives a restart', async () => {
  const { server, phone, enqueueShift } = await openOfflinePhone();
  await enqueueShift({ type: 'postpone' });

  const restartedPhone = await openOrganizerData(server, phone.storage);

  expect(listStatuses(restartedPhone.getShownRecord)).toEqual(['postponed', 'postponed']);
});

test('two delays made offline add up on the server', async () => {
  const { server, phone, enqueueShift } = await openOfflinePhone();
  await enqueueShift({ type: 'delay', minutes: 15 });
  await enqueueShift({ type: 'delay', minutes: 30 });

  await phone.reconnect();

  expect(server.getRecord('r1m2').match.delayMinutes).toBe(45);
});

test('a postponement applied again leaves out the match that another phone started', async () => {
  const { server, phone, enqueueShift } = await openOfflinePhone();
  await enqueueShift({ type: 'postpone' });
  server.applyRemoteEdit('r1m1', START_EDIT);
  await phone.reconnect();

  await phone.reapplyEdits({ commandIds: phone.listHeldCommandIds() });
  await advanceTime();

  expect(listStatuses(server.getRecord)).toEqual(['live', 'postponed']);
});

test('a delay behind a discarded edit is not sent with its stale version', async () => {
  const { server, phone, enqueueShift } = await openOfflinePhone();
  await phone.enqueueEdit('r1m1', { type: 'setDelay', delayMinutes: 5 });
  await enqueueShift({ type: 'delay', minutes: 15 });
  server.applyRemoteEdit('r1m1', { type: 'setDelay', delayMinutes: 60 });
  await phone.reconnect();

  await phone.discardEdits(phone.listHeldCommandIds().slice(0, 1));
  await advanceTime();

  expect(server.getRecord('r1m1').match.delayMinutes).toBe(60);
});
