import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch } from '../match/index.js';
import { computeStandings } from './computeStandings.js';
import { generateKnockoutFixtures } from './generateKnockoutFixtures.js';
import { generateLeagueFixtures } from './generateLeagueFixtures.js';
import { getChampionId, getCurrentRound, listByeTeamIds } from './rounds.js';

function buildMatches(generateFixtures, teamIds, changesById = {}) {
  return generateFixtures({ teamIds: [...teamIds] }).map((fixture) =>
    createMatch({ ...fixture, ...changesById[fixture.id] }),
  );
}

function computeRows(matches) {
  return computeStandings({ teams: [...'AB'].map((id) => ({ id, name: id })), matches, events: [] });
}

test('a live match makes its round current', () => {
  assert.equal(getCurrentRound(buildMatches(generateLeagueFixtures, 'ABC', { r3m1: { status: 'live' } })), 3);
});

test('a postponed league match does not keep its round current', () => {
  assert.equal(getCurrentRound(buildMatches(generateLeagueFixtures, 'ABC', { r1m1: { status: 'postponed' } })), 2);
});

test('a postponed knockout match keeps its round current', () => {
  assert.equal(getCurrentRound(buildMatches(generateKnockoutFixtures, 'ABC', { k1m1: { status: 'postponed' } })), 1);
});

test('the last round is current once every match has a result', () => {
  const matches = buildMatches(generateLeagueFixtures, 'ABC').map((match) => ({ ...match, status: 'finished' }));

  assert.equal(getCurrentRound(matches), 3);
});

test('each round of a 5-team league names a different bye', () => {
  const matches = buildMatches(generateLeagueFixtures, 'ABCDE');

  const byeTeamIds = [1, 2, 3, 4, 5].flatMap((round) => listByeTeamIds({ matches, round }));

  assert.deepEqual(byeTeamIds.sort(), [...'ABCDE']);
});

test('the top seeds of a knockout have a bye in the first round only', () => {
  const matches = buildMatches(generateKnockoutFixtures, 'ABCDEF');

  const byeTeamIdsByRound = [1, 2, 3].map((round) => listByeTeamIds({ matches, round }));

  assert.deepEqual(byeTeamIdsByRound, [['A', 'B'], [], []]);
});

test('the shoot-out winner of the final is the champion', () => {
  const final = { status: 'finished', homeShootoutScore: 3, awayShootoutScore: 4 };

  assert.equal(getChampionId({ matches: buildMatches(generateKnockoutFixtures, 'AB', { k1m1: final }) }), 'B');
});

test('the sole leader of a completed league is the champion', () => {
  const matches = buildMatches(generateLeagueFixtures, 'AB', { r1m1: { status: 'forfeit', forfeitWinnerId: 'B' } });

  assert.equal(getChampionId({ matches, standingsRows: computeRows(matches) }), 'B');
});

test('a league with a shared first rank has no champion', () => {
  const matches = buildMatches(generateLeagueFixtures, 'AB', { r1m1: { status: 'finished' } });

  assert.equal(getChampionId({ matches, standingsRows: computeRows(matches) }), null);
});
