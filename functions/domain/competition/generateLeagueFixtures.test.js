import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateLeagueFixtures, hasTeam } from '../index.js';

const TEAM_COUNTS = Array.from({ length: 31 }, (_, index) => index + 2);

function generateLeague(teamCount) {
  const teamIds = Array.from({ length: teamCount }, (_, index) => `team-${index}`);
  return { teamIds, fixtures: generateLeagueFixtures({ teamIds }) };
}

function listSides(fixtures, teamId) {
  return fixtures
    .filter((fixture) => hasTeam(fixture, teamId))
    .map((fixture) => (fixture.homeTeamId === teamId ? 'home' : 'away'));
}

test('every pair of teams meets exactly once', () => {
  for (const teamCount of TEAM_COUNTS) {
    const { fixtures } = generateLeague(teamCount);

    const pairs = fixtures.map((fixture) => [fixture.homeTeamId, fixture.awayTeamId].sort().join());

    assert.equal(pairs.length, (teamCount * (teamCount - 1)) / 2);
    assert.equal(new Set(pairs).size, pairs.length);
  }
});

test('home and away counts differ by at most 1', () => {
  for (const { teamIds, fixtures } of TEAM_COUNTS.map(generateLeague)) {
    for (const sides of teamIds.map((teamId) => listSides(fixtures, teamId))) {
      const homeCount = sides.filter((side) => side === 'home').length;

      assert.ok(Math.abs(2 * homeCount - sides.length) <= 1, `teamCount=${teamIds.length}`);
    }
  }
});

test('consecutive same-side pairs total n - 2 for even n and 0 for odd n', () => {
  for (const { teamIds, fixtures } of TEAM_COUNTS.map(generateLeague)) {
    const repeatedSides = teamIds.flatMap((teamId) =>
      listSides(fixtures, teamId).filter((side, index, sides) => side === sides[index - 1]),
    );

    assert.equal(repeatedSides.length, teamIds.length % 2 === 0 ? teamIds.length - 2 : 0);
  }
});

test('five teams play 5 rounds of 2 matches, each with both sides', () => {
  const { fixtures } = generateLeague(5);

  assert.deepEqual(
    fixtures.map(({ round }) => round),
    [1, 1, 2, 2, 3, 3, 4, 4, 5, 5],
  );
  assert.ok(fixtures.every(({ homeTeamId, awayTeamId }) => homeTeamId && awayTeamId));
});

test('no team plays twice in a round', () => {
  for (const { fixtures } of TEAM_COUNTS.map(generateLeague)) {
    const slots = fixtures.flatMap(({ round, homeTeamId, awayTeamId }) => [
      `${round}/${homeTeamId}`,
      `${round}/${awayTeamId}`,
    ]);

    assert.equal(new Set(slots).size, slots.length);
  }
});
