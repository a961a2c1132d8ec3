import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStatusChanges, requireValidTournamentUpdate } from '../index.js';

const tournament = { id: 'tournament-1', status: 'active', format: 'league', maxTeams: 8, isHidden: false };

function applyTransition(transition, { matches = [{ status: 'finished' }], ...fields } = {}) {
  return getStatusChanges({ tournament: { ...tournament, ...fields }, transition, matches });
}

function checkUpdate(fields, { teamCount = 4, matchCount = 0, status = 'active' } = {}) {
  requireValidTournamentUpdate({
    tournament: { ...tournament, status },
    fields: { ...tournament, ...fields },
    teamCount,
    matchCount,
  });
}

test('finishing unlists a tournament', () => {
  assert.deepEqual(applyTransition('finish'), { status: 'finished', isListed: false });
});

test('cancelling unlists a tournament', () => {
  assert.deepEqual(applyTransition('cancel'), { status: 'cancelled', isListed: false });
});

test('reopening with fixtures makes a tournament active and listed', () => {
  assert.deepEqual(applyTransition('reopen', { status: 'finished' }), { status: 'active', isListed: true });
});

test('reopening without fixtures makes a tournament a draft', () => {
  assert.equal(applyTransition('reopen', { status: 'cancelled', matches: [] }).status, 'draft');
});

test('reopening does not list a hidden tournament', () => {
  assert.equal(applyTransition('reopen', { status: 'finished', isHidden: true }).isListed, false);
});

test('a second finish changes nothing', () => {
  assert.equal(applyTransition('finish', { status: 'finished' }).status, 'finished');
});

test('a cancelled tournament cannot be finished', () => {
  assert.throws(() => applyTransition('finish', { status: 'cancelled' }), { code: 'tournament-closed' });
});

test('a tournament without fixtures cannot be finished', () => {
  assert.throws(() => applyTransition('finish', { status: 'draft', matches: [] }), { code: 'nothing-to-finish' });
});

for (const transition of ['finish', 'cancel']) {
  test(`a live match prevents transition=${transition}`, () => {
    assert.throws(() => applyTransition(transition, { matches: [{ status: 'live' }] }), {
      code: 'live-matches-remain',
    });
  });
}

test('the format can change before fixtures exist', () => {
  assert.doesNotThrow(() => checkUpdate({ format: 'knockout' }));
});

test('the format is locked once fixtures exist', () => {
  assert.throws(() => checkUpdate({ format: 'knockout' }, { matchCount: 6 }), { code: 'format-locked' });
});

test('the teams limit can equal the team count', () => {
  assert.doesNotThrow(() => checkUpdate({ maxTeams: 4 }));
});

test('the teams limit cannot be below the team count', () => {
  assert.throws(() => checkUpdate({ maxTeams: 3 }), { code: 'max-teams-too-small' });
});

test('a finished tournament cannot be edited', () => {
  assert.throws(() => checkUpdate({}, { status: 'finished' }), { code: 'tournament-closed' });
});
