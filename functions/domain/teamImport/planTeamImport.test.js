import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTeamList } from './parseTeamList.js';
import { planTeamImport } from './planTeamImport.js';

function planText(text, { maxTeams = 8, playerNames = ['Tom Reyes'] } = {}) {
  return planTeamImport({
    importId: 'import',
    tournament: { maxTeams },
    teams: [{ id: 'lions', name: 'Red Lions' }],
    rosterEntries: playerNames.map((name) => ({ teamId: 'lions', name })),
    parsedTeams: parseTeamList(text).teams,
  });
}

test('an entered team gains only the players that it lacks', () => {
  const [team] = planText('team,player\nred lions,tom reyes\nred lions,Li Wei').plannedTeams;

  assert.equal(team.existingTeam.id, 'lions');
  assert.deepEqual(team.newPlayers, [{ name: 'Li Wei', shirtNumber: null }]);
});

test('a list with nothing new cannot be imported', () => {
  assert.equal(planText('Red Lions').canImport, false);
});

test('entered teams count toward the team limit once', () => {
  const plan = planText('Red Lions\nCanal Street\nBell Lane', { maxTeams: 2 });

  assert.equal(plan.excessTeamCount, 1);
  assert.equal(plan.canImport, false);
});

test('current players count toward the player limit', () => {
  const playerNames = Array.from({ length: 60 }, (_, index) => `Player ${index}`);

  const plan = planText('team,player\nRed Lions,Li Wei', { playerNames });

  assert.equal(plan.plannedTeams[0].excessPlayerCount, 1);
  assert.equal(plan.canImport, false);
});
