import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch } from '../match/index.js';
import { listPreviousMeetings, listTeamResults } from './listTeamResults.js';

const buildMatch = (fields) =>
  createMatch({ id: 'm1', round: 1, position: 1, homeTeamId: 'A', awayTeamId: 'B', status: 'finished', ...fields });

test('a result is given from the side of teamId', () => {
  const results = listTeamResults({ matches: [buildMatch({ homeScore: 1, awayScore: 2 })], teamId: 'B' });

  assert.deepEqual(results, [{ matchId: 'm1', opponentId: 'A', outcome: 'win', goalsFor: 2, goalsAgainst: 1 }]);
});

test('a live match is not a result', () => {
  assert.deepEqual(listTeamResults({ matches: [buildMatch({ status: 'live' })], teamId: 'A' }), []);
});

test('a double absence is a loss', () => {
  const [result] = listTeamResults({ matches: [buildMatch({ status: 'noshow' })], teamId: 'A' });

  assert.equal(result.outcome, 'loss');
});

test('a rescheduled match is ordered by its kickoff', () => {
  const matches = [buildMatch({ kickoff: 2000 }), buildMatch({ id: 'm2', round: 2, kickoff: 1000 })];

  const matchIds = listTeamResults({ matches, teamId: 'A' }).map(({ matchId }) => matchId);

  assert.deepEqual(matchIds, ['m2', 'm1']);
});

test('previous meetings are the other results between the same two teams', () => {
  const match = buildMatch({ status: 'forfeit' });
  const reverseMatch = buildMatch({ id: 'm2', homeTeamId: 'B', awayTeamId: 'A' });
  const matches = [
    match,
    reverseMatch,
    buildMatch({ id: 'm3', awayTeamId: 'C' }),
    buildMatch({ id: 'm4', status: 'scheduled' }),
  ];

  assert.deepEqual(listPreviousMeetings({ matches, match }), [reverseMatch]);
});
