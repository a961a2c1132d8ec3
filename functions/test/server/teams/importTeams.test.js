import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

const buildPlayer = (name) => ({ playerId: randomUUID(), name, shirtNumber: null });
const buildTeam = (name, players = []) => ({ teamId: randomUUID(), isNew: true, name, players });

/** A tournament for 3 teams, in which Red Lions are entered. */
async function createScenario() {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, {
    teamNames: ['Red Lions'],
    maxTeams: 3,
    hasFixtures: false,
  });
  return {
    organizer,
    existingTeam: { teamId: teams[0].id, isNew: false, name: 'Red Lions' },
    importTeams: (importedTeams) => organizer.runCommand('importTeams', { tournamentId, teams: importedTeams }),
    readCollection: (name) => organizer.api.readSource({ path: `tournaments/${tournamentId}/${name}` }),
  };
}

test('imported teams are seeded in list order after the entered ones', async () => {
  const { importTeams, readCollection } = await createScenario();

  await importTeams([buildTeam('Quarry Park'), buildTeam('Bell Lane')]);

  const seedsByName = Object.fromEntries((await readCollection('teams')).map(({ name, seed }) => [name, seed]));
  assert.deepEqual(seedsByName, { 'Red Lions': 1, 'Quarry Park': 2, 'Bell Lane': 3 });
});

test('players join new and entered teams', async () => {
  const { existingTeam, importTeams, readCollection } = await createScenario();
  const newTeam = buildTeam('Bell Lane', [buildPlayer('Li Wei')]);

  await importTeams([{ ...existingTeam, players: [buildPlayer('Tom Reyes')] }, newTeam]);

  const teamIdsByName = Object.fromEntries((await readCollection('roster')).map(({ name, teamId }) => [name, teamId]));
  assert.deepEqual(teamIdsByName, { 'Tom Reyes': existingTeam.teamId, 'Li Wei': newTeam.teamId });
});

test('a taken name refuses the whole import', async () => {
  const { importTeams, readCollection } = await createScenario();

  await assertRefused(importTeams([buildTeam('Bell Lane'), buildTeam('red LIONS')]), 'team-name-taken');

  assert.equal((await readCollection('teams')).length, 1);
});

test('an import past the team limit is refused', async () => {
  const { importTeams } = await createScenario();

  await assertRefused(
    importTeams(['Bell Lane', 'Quarry Park', 'Dockside'].map((name) => buildTeam(name))),
    'limit-exceeded',
  );
});

test("an import cannot take over a user's playerId", async () => {
  const { organizer, importTeams } = await createScenario();
  const player = { ...buildPlayer('Li Wei'), playerId: organizer.user.playerId };

  await assertRefused(importTeams([buildTeam('Bell Lane', [player])]), 'duplicate-id');
});
