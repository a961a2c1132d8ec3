import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

const buildPayload = (deviceTokens) => ({
  id: randomUUID(),
  title: 'Goal! Foundry 1–0 Millbrook',
  subtitle: 'Ashcombe Sunday League',
  body: 'Tomás Reyes 23′',
  category: 'goals',
  data: { id: 'goal-1', type: 'goal', tournamentId: 'tournament-1', matchId: 'match-1' },
  deviceTokens,
});

/** The tests of any `PushGateway`. `listSentPayloads(userId)` resolves to what the push service accepted. */
export function testPushGatewayContract({ createGateway, listSentPayloads }) {
  test('register resolves to the same token each time', async () => {
    const gateway = createGateway();

    const token = await gateway.register();

    assert.match(token, /^\S{1,1024}$/);
    assert.equal(await gateway.register(), token);
  });

  test('unregister ends the token', async () => {
    const gateway = createGateway();
    const token = await gateway.register();

    await gateway.unregister();

    assert.notEqual(await gateway.register(), token);
  });

  test('send passes the payload on unchanged', async () => {
    const [gateway, userId] = [createGateway(), randomUUID()];
    const payload = buildPayload([await gateway.register()]);

    await gateway.send(userId, payload);

    assert.deepEqual(await listSentPayloads(userId), [payload]);
  });

  test('send resolves for a user without a device', async () => {
    await assert.doesNotReject(createGateway().send(randomUUID(), buildPayload([])));
  });
}
