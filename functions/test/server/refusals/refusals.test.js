import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseParams } from '@cupside/domain';
import { allowAnyCaller } from '../../../src/commands/authorization.js';
import { commandsByName } from '../../../src/commands/index.js';
import { backend } from '../backend.js';
import { createFixture } from './createFixture.js';
import { loadCommandCases } from './loadCommandCases.js';

const casesByName = await loadCommandCases();
const fixture = await createFixture(backend);

async function getOutcome(client, commandName, params) {
  try {
    await client.runCommand(commandName, params);
    return 'accepted';
  } catch (error) {
    return error.code;
  }
}

test('every command has a case in the refusal tables', () => {
  assert.deepEqual([...casesByName.keys()].sort(), [...commandsByName.keys()].sort());
});

for (const [commandName, { buildParams, refusedRoles }] of casesByName) {
  const command = commandsByName.get(commandName);
  const roles = Object.keys(refusedRoles);

  if (roles.length === 0) {
    test(`${commandName} is open to any caller with valid params`, async () => {
      parseParams(command.paramsSchema, await buildParams(fixture));

      assert.equal(command.authorizeCaller, allowAnyCaller);
    });
  } else {
    test(`${commandName} refuses each role that lacks permission`, async () => {
      const params = await buildParams(fixture);

      const outcomesByRole = {};
      for (const role of roles) outcomesByRole[role] = await getOutcome(fixture.clients[role], commandName, params);

      assert.deepEqual(outcomesByRole, refusedRoles);
    });
  }
}
