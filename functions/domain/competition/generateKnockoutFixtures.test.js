import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateKnockoutFixtures, hasTeam } from '../index.js';
import { listTeamIds } from '../test/createCompetition.js';

const BRACKETS = Array.from({ length: 31 }, (_, index) => listTeamIds(index + 2)).map((teamIds) => ({
  teamIds,
  fixtures: generateKnockoutFixtures({ teamIds }),
}));

function listPathToFinal(fixtures, teamId) {
  const path = [fixtures.find((fixture) => hasTeam(fixture, teamId))];
  while (path.at(-1).nextMatchId) path.push(fixtures.find(({ id }) => id === path.at(-1).nextMatchId));
  return path;
}

test('with six seeds, 1 meets the winner of 4-5 and 2 the winner of 3-6', () => {
  const fixtures = generateKnockoutFixtures({ teamIds: ['1', '2', '3', '4', '5', '6'] });

  assert.deepEqual(
    fixtures.map(({ id, homeTeamId, awayTeamId, nextMatchId }) => [id, homeTeamId, awayTeamId, nextMatchId]),
    [
      ['k1m1', '4', '5', 'k2m1'],
      ['k1m2', '3', '6', 'k2m2'],
      ['k2m1', '1', null, 'k3m1'],
      ['k2m2', '2', null, 'k3m1'],
      ['k3m1', null, null, null],
    ],
  );
});

test('a bracket has one match fewer than teams', () => {
  for (const { teamIds, fixtures } of BRACKETS) assert.equal(fixtures.length, teamIds.length - 1);
});

test('the top seeds get the byes', () => {
  for (const { teamIds, fixtures } of BRACKETS) {
    const byeTeamIds = teamIds.filter((teamId) => listPathToFinal(fixtures, teamId)[0].round > 1);

    assert.deepEqual(byeTeamIds, teamIds.slice(0, 2 ** Math.ceil(Math.log2(teamIds.length)) - teamIds.length));
  }
});

test('seeds 1 and 2 can meet only in the final', () => {
  for (const { teamIds, fixtures } of BRACKETS) {
    const [firstPath, secondPath] = teamIds.slice(0, 2).map((teamId) => listPathToFinal(fixtures, teamId));

    assert.deepEqual(
      firstPath.filter((fixture) => secondPath.includes(fixture)),
      [fixtures.at(-1)],
    );
  }
});
