import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countFormatMatches, getSetupProgress } from '../index.js';

const buildList = (length) => Array.from({ length }, (_, index) => ({ id: `id-${index}` }));

function getProgress({ venueCount = 1, teamCount = 0, matches = [] }) {
  const tournament = { maxTeams: 4 };
  return getSetupProgress({ tournament, venues: buildList(venueCount), teams: buildList(teamCount), matches });
}

for (const [situation, state, expectedStepName] of [
  ['no venue and no team', { venueCount: 0 }, 'venues'],
  ['teams but no venue', { venueCount: 0, teamCount: 1 }, 'teams'],
  ['all teams', { teamCount: 4 }, 'fixtures'],
  ['a match without a kickoff', { teamCount: 2, matches: [{ status: 'scheduled', kickoff: null }] }, 'schedule'],
  ['every kickoff set', { teamCount: 2, matches: [{ status: 'scheduled', kickoff: 1 }] }, null],
  ['a result', { teamCount: 3, matches: [{ status: 'finished' }, { status: 'scheduled', kickoff: null }] }, null],
]) {
  test(`with ${situation}, the current step is ${expectedStepName}`, () => {
    assert.equal(getProgress(state).currentStepName, expectedStepName);
  });
}

test('fixtures can be generated before the teams limit is reached', () => {
  assert.equal(getProgress({ teamCount: 2 }).canGenerateFixtures, true);
});

test('8 teams play 28 league or 7 knockout matches', () => {
  const matchCounts = ['league', 'knockout'].map((format) => countFormatMatches({ format, teamCount: 8 }));

  assert.deepEqual(matchCounts, [28, 7]);
});
