import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { writeCaptain } from '../../../../dev/backend/writeCaptain.js';
import { buildEventEdit, createTournament, editMatch, listMatches } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

/** A tournament of two teams by default, with commands and reads scoped to it. */
async function createScenario(options) {
  const organizer = await backend.createUserClient();
  const { tournamentId, ...created } = await createTournament(organizer, { teamCount: 2, ...options });
  return {
    ...created,
    organizer,
    tournamentId,
    runCommand: (commandName, params, client = organizer) =>
      client.runCommand(commandName, { tournamentId, ...params }),
    readDocument: (...segments) => backend.readDocument(['tournaments', tournamentId, ...segments].join('/')),
  };
}

async function addCaptain({ tournamentId, teams }) {
  const captain = await backend.createUserClient();
  await writeCaptain(backend.firestore, { tournamentId, teamId: teams[0].id, user: captain.user });
  return captain;
}

/** Finishes the only match 1-0, and returns the scorer. */
async function playMatch({ organizer, teams, matches }) {
  const { playerId } = teams[0].players[0];
  const goalEdit = buildEventEdit({ teamId: teams[0].id, playerId });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() }, goalEdit, { type: 'finish' });
  return teams[0].players[0];
}

describe('team names', () => {
  test('a duplicate name is refused only in its own tournament', async () => {
    const first = await createScenario({ teamNames: ['Red Lions'], hasFixtures: false });
    const second = await createScenario({ teamNames: [], hasFixtures: false });
    const params = { teamId: randomUUID(), name: ' red  LIONS ' };

    await assertRefused(first.runCommand('addTeam', params), 'team-name-taken');
    await second.runCommand('addTeam', params);

    assert.equal((await second.readDocument('teams', params.teamId)).name, 'red LIONS');
  });

  test('a rename is stored', async () => {
    const { runCommand, readDocument, teams } = await createScenario({ hasFixtures: false });

    await runCommand('renameTeam', { teamId: teams[0].id, name: 'Dockside' });

    assert.equal((await readDocument('teams', teams[0].id)).name, 'Dockside');
  });

  test("a rename to another team's name is refused", async () => {
    const { runCommand, readDocument, teams } = await createScenario({ hasFixtures: false });

    await assertRefused(runCommand('renameTeam', { teamId: teams[0].id, name: teams[1].name }), 'team-name-taken');

    assert.equal((await readDocument('teams', teams[0].id)).name, teams[0].name);
  });
});

describe('team deletion', () => {
  test('a team with a result is refused, and its match and the table are unchanged', async () => {
    const scenario = await createScenario({ playersPerTeam: 1 });
    const { runCommand, readDocument, tournamentId, teams, matches } = scenario;
    await playMatch(scenario);
    async function readResults() {
      await backend.waitForJobs({ tournamentId });
      return Promise.all([readDocument('events', matches[0].id), readDocument('stats', 'standings')]);
    }
    const expectedResults = await readResults();

    await assertRefused(runCommand('deleteTeam', { teamId: teams[1].id }), 'team-has-result');

    assert.deepEqual(await readResults(), expectedResults);
  });

  test('deleting a team before play returns the tournament to a draft without fixtures', async () => {
    const { runCommand, readDocument, organizer, tournamentId, teams } = await createScenario({ teamCount: 3 });

    await runCommand('deleteTeam', { teamId: teams[0].id });

    assert.deepEqual(await listMatches(organizer, tournamentId), []);
    assert.equal((await readDocument()).status, 'draft');
  });

  test('the members of a deleted team become followers without a team', async () => {
    const scenario = await createScenario({ hasFixtures: false });
    const captain = await addCaptain(scenario);

    await scenario.runCommand('deleteTeam', { teamId: scenario.teams[0].id });

    assert.equal((await scenario.readDocument('roster', captain.user.playerId)).teamId, null);
    assert.equal((await scenario.readDocument('memberships', captain.userId)).role, 'follower');
  });
});

describe('roster', () => {
  test('a captain edits a name-only player of their team', async () => {
    const scenario = await createScenario({ playersPerTeam: 1, hasFixtures: false });
    const { playerId } = scenario.teams[0].players[0];

    await scenario.runCommand(
      'updatePlayer',
      { playerId, name: 'Noor Patel', shirtNumber: 14 },
      await addCaptain(scenario),
    );

    const { name, shirtNumber } = await scenario.readDocument('roster', playerId);
    assert.deepEqual({ name, shirtNumber }, { name: 'Noor Patel', shirtNumber: 14 });
  });

  test('a removed player keeps an entry with their name', async () => {
    const { runCommand, readDocument, teams } = await createScenario({ playersPerTeam: 1, hasFixtures: false });
    const { playerId, name } = teams[0].players[0];

    await runCommand('removePlayer', { playerId });

    const entry = await readDocument('roster', playerId);
    assert.deepEqual([entry.teamId, entry.name], [null, name]);
  });

  for (const commandName of ['removePlayer', 'transferPlayer']) {
    test(`${commandName} ends the player's captaincy`, async () => {
      const scenario = await createScenario({ hasFixtures: false });
      const { playerId } = (await addCaptain(scenario)).user;
      const transferParams = commandName === 'transferPlayer' && { teamId: scenario.teams[1].id };

      await scenario.runCommand(commandName, { playerId, ...transferParams });

      assert.equal((await scenario.readDocument('teams', scenario.teams[0].id)).captainId, null);
    });
  }

  test('earlier events keep their team after a transfer', async () => {
    const scenario = await createScenario({ playersPerTeam: 1 });
    const { runCommand, readDocument, teams, matches } = scenario;
    const { playerId } = await playMatch(scenario);

    await runCommand('transferPlayer', { playerId, teamId: teams[1].id });

    assert.equal((await readDocument('roster', playerId)).teamId, teams[1].id);
    assert.equal((await readDocument('events', matches[0].id)).events[0].teamId, teams[0].id);
  });

  test('a transfer to an unknown team is refused', async () => {
    const { runCommand, teams } = await createScenario({ teamCount: 1, playersPerTeam: 1, hasFixtures: false });
    const { playerId } = teams[0].players[0];

    await assertRefused(runCommand('transferPlayer', { playerId, teamId: randomUUID() }), 'team-not-found');
  });
});

describe('withdrawal', () => {
  test('undoing a withdrawal reverts its forfeits', async () => {
    const { runCommand, readDocument, teams, matches } = await createScenario();
    const readStatus = async () => (await readDocument('matches', matches[0].id)).status;

    await runCommand('setTeamWithdrawal', { teamId: teams[0].id, isWithdrawn: true });
    const statusWhileWithdrawn = await readStatus();
    await runCommand('setTeamWithdrawal', { teamId: teams[0].id, isWithdrawn: false });

    assert.deepEqual([statusWhileWithdrawn, await readStatus()], ['forfeit', 'scheduled']);
  });
});

describe('generation', () => {
  test('regeneration replaces the matches and follows the new seed order', async () => {
    const { runCommand, organizer, tournamentId, teams } = await createScenario({ teamCount: 3, format: 'knockout' });
    const teamIds = teams.map((team) => team.id).reverse();

    await runCommand('generateFixtures', { teamIds });

    const matches = await listMatches(organizer, tournamentId);
    assert.deepEqual(
      matches.map((match) => match.homeTeamId),
      [teamIds[1], teamIds[0]],
    );
  });

  test('a team list that differs from the stored teams is refused', async () => {
    const { runCommand, teams } = await createScenario({ hasFixtures: false });

    await assertRefused(runCommand('generateFixtures', { teamIds: [teams[0].id, teams[0].id] }), 'teams-changed');
  });

  test('a live match blocks regeneration', async () => {
    const { runCommand, organizer, teams, matches } = await createScenario();
    await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });

    await assertRefused(
      runCommand('generateFixtures', { teamIds: teams.map((team) => team.id) }),
      'generation-blocked',
    );
  });
});
