import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { canWithdrawTeam, createMatch, getTeamPermissions, listTransferTeams } from '../index.js';

const team = { id: 'A', name: 'Dockside', captainId: 'captain', isWithdrawn: false };
const withdrawnTeam = { ...team, isWithdrawn: true };

describe('getTeamPermissions', () => {
  const NO_PERMISSIONS = { canEditTeam: false, canEditRoster: false, canInvite: false };
  const getPermissions = (fields) =>
    getTeamPermissions({ tournament: { status: 'active' }, team, userId: 'member', isOrganizer: false, ...fields });

  test('an organizer may change everything', () => {
    assert.deepEqual(getPermissions({ isOrganizer: true }), {
      canEditTeam: true,
      canEditRoster: true,
      canInvite: true,
    });
  });

  test('the captain manages the roster and invites, but does not edit the team', () => {
    assert.deepEqual(getPermissions({ userId: 'captain' }), {
      canEditTeam: false,
      canEditRoster: true,
      canInvite: true,
    });
  });

  test('another member may change nothing', () => {
    assert.deepEqual(getPermissions(), NO_PERMISSIONS);
  });

  test('nothing can be changed in a finished tournament', () => {
    assert.deepEqual(getPermissions({ tournament: { status: 'finished' }, isOrganizer: true }), NO_PERMISSIONS);
  });

  test('nobody is invited to a withdrawn team', () => {
    assert.equal(getPermissions({ team: withdrawnTeam, isOrganizer: true }).canInvite, false);
  });
});

describe('canWithdrawTeam', () => {
  const matches = [createMatch({ id: 'match-1', homeTeamId: 'A', awayTeamId: 'B' })];

  test('a team with a fixture can withdraw', () => {
    assert.equal(canWithdrawTeam(team, matches), true);
  });

  test('a team without fixtures cannot withdraw', () => {
    assert.equal(canWithdrawTeam({ ...team, id: 'C' }, matches), false);
  });

  test('a withdrawn team cannot withdraw again', () => {
    assert.equal(canWithdrawTeam(withdrawnTeam, matches), false);
  });
});

test('a player can be transferred to the other teams that have not withdrawn', () => {
  const teams = [team, { ...withdrawnTeam, id: 'B' }, { id: 'C', name: 'Quarry Park' }, { id: 'D', name: 'Bell Lane' }];

  assert.deepEqual(
    listTransferTeams(teams, 'A').map(({ id }) => id),
    ['D', 'C'],
  );
});
