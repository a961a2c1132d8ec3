import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clampFixtureOptions,
  DEFAULT_FIXTURE_OPTIONS,
  dependsOnLeagueStage,
  distributeTeams,
  findFeederMatch,
  findFinal,
  generateKnockoutFixtures,
  generateLeagueFixtures,
  getQualifierRange,
  isKnockoutMatch,
  LIMITS,
  listByeTeamIds,
  listLeagueMatches,
  listMatchTeamIds,
  planFixtures,
  splitByGroup,
} from '../index.js';
import { listTeamIds } from '../test/createCompetition.js';

function planWithOptions(teamCount, options, format = 'league') {
  return planFixtures({
    tournament: { format, status: 'draft' },
    teamIds: listTeamIds(teamCount),
    matches: [],
    options: { ...DEFAULT_FIXTURE_OPTIONS, ...options },
  });
}

/** The qualifiers that can reach `side` of `match`. */
function listSideQualifiers(match, side, fixtures) {
  const feeder = findFeederMatch(match, side, fixtures);
  if (!feeder) return [match[`${side}Qualifier`]];
  return ['home', 'away'].flatMap((feederSide) => listSideQualifiers(feeder, feederSide, fixtures));
}

const GROUP_COUNTS = [2, 3, 4, 5, 6, 7, 8];

test('the default options give a plain league and a plain knockout', () => {
  for (let teamCount = 2; teamCount <= LIMITS.teams; teamCount += 1) {
    const teamIds = listTeamIds(teamCount);
    assert.deepEqual(planWithOptions(teamCount, {}), generateLeagueFixtures({ teamIds }));
    assert.deepEqual(planWithOptions(teamCount, {}, 'knockout'), generateKnockoutFixtures({ teamIds }));
  }
});

test('with two legs, every team hosts every other team once', () => {
  const fixtures = planWithOptions(7, { legCount: 2 });

  assert.equal(fixtures.length, 7 * 6);
  assert.equal(new Set(fixtures.map(({ homeTeamId, awayTeamId }) => `${homeTeamId}/${awayTeamId}`)).size, 7 * 6);
});

test('seeds are distributed to the groups in a serpentine', () => {
  assert.deepEqual(distributeTeams({ teamIds: [1, 2, 3, 4, 5, 6, 7], groupCount: 3 }), [
    [1, 6, 7],
    [2, 5],
    [3, 4],
  ]);
});

test('teams play only within their group', () => {
  const groups = splitByGroup(planWithOptions(11, { groupCount: 3 }));

  assert.deepEqual(
    groups.map(({ items }) => [listMatchTeamIds(items).length, items.length]),
    [
      [3, 3],
      [4, 6],
      [4, 6],
    ],
  );
});

test('a group that has played all its rounds has no byes', () => {
  const matches = planWithOptions(9, { groupCount: 2 });

  assert.equal(listByeTeamIds({ matches, round: 5 }).length, 1);
});

test('fixture ids are unique with every option', () => {
  const fixtures = planWithOptions(13, { legCount: 2, groupCount: 3, qualifierCount: 2, hasThirdPlaceMatch: true });

  assert.equal(new Set(fixtures.map(({ id }) => id)).size, fixtures.length);
});

test('play-offs start in the round after the league', () => {
  const fixtures = planWithOptions(6, { qualifierCount: 4 });

  assert.equal(listLeagueMatches(fixtures).at(-1).round, 5);
  assert.deepEqual(
    fixtures.filter(isKnockoutMatch).map(({ round }) => round),
    [6, 6, 7],
  );
});

test('league play-offs pair first with fourth and second with third', () => {
  const semiFinals = planWithOptions(6, { qualifierCount: 4 }).filter(dependsOnLeagueStage);

  assert.deepEqual(
    semiFinals.map((match) => [match.homeQualifier.rank, match.awayQualifier.rank]),
    [
      [1, 4],
      [2, 3],
    ],
  );
});

test('the top two of a group can meet again only in the final', () => {
  for (const groupCount of GROUP_COUNTS) {
    const fixtures = planWithOptions(32, { groupCount, qualifierCount: 2 });
    const halfQualifiers = listSideQualifiers(findFinal(fixtures), 'home', fixtures);
    assert.equal(halfQualifiers.length, groupCount);
    assert.equal(new Set(halfQualifiers.map(({ groupIndex }) => groupIndex)).size, groupCount);
  }
});

test('no play-off match pairs two qualifiers of one group', () => {
  for (const groupCount of GROUP_COUNTS) {
    const { max } = getQualifierRange({ teamCount: 32, groupCount });
    for (let qualifierCount = 1; qualifierCount <= max; qualifierCount += 1) {
      const rematches = planWithOptions(32, { groupCount, qualifierCount })
        .filter((match) => match.homeQualifier && match.awayQualifier)
        .filter((match) => match.homeQualifier.groupIndex === match.awayQualifier.groupIndex);
      assert.deepEqual(rematches, [], `groupCount=${groupCount}, qualifierCount=${qualifierCount}`);
    }
  }
});

test('both semi-finals lead to the third-place match', () => {
  const fixtures = planWithOptions(4, { hasThirdPlaceMatch: true }, 'knockout');

  assert.deepEqual(
    fixtures.map(({ id, thirdPlaceMatchId }) => [id, thirdPlaceMatchId]),
    [
      ['k1m1', 'third'],
      ['k1m2', 'third'],
      ['third', undefined],
      ['k2m1', undefined],
    ],
  );
});

for (const [title, teamCount, options, format] of [
  ['a group of one team', 5, { groupCount: 3 }],
  ['more qualifiers than the smallest group has teams', 7, { groupCount: 2, qualifierCount: 4 }],
  ['a play-off of one team', 4, { qualifierCount: 1 }],
  ['a third-place match without two semi-finals', 3, { hasThirdPlaceMatch: true }, 'knockout'],
  ['a knockout in groups', 8, { groupCount: 2 }, 'knockout'],
]) {
  test(`${title} is refused`, () => {
    assert.throws(() => planWithOptions(teamCount, options, format), { code: 'invalid-fixture-options' });
  });
}

test('more matches than the limit are refused', () => {
  assert.throws(() => planWithOptions(24, { legCount: 2 }), { values: { limitName: 'matches', limit: 512 } });
});

test('the largest single-leg competition is within the match limit', () => {
  assert.equal(planWithOptions(32, { qualifierCount: 16, hasThirdPlaceMatch: true }).length, LIMITS.matches);
});

test('options are reduced to what the teams can play', () => {
  const options = { legCount: 2, groupCount: 4, qualifierCount: 3, hasThirdPlaceMatch: true };

  assert.deepEqual(clampFixtureOptions({ format: 'league', teamCount: 5, options }), {
    ...options,
    groupCount: 2,
    qualifierCount: 2,
  });
});
