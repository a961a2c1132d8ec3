import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findRevocableUsedLink, listCreatableLinkKinds, listLinksByStatus, managesLinks } from '../index.js';

const now = 1000;
const activeLink = { id: 'active-link', expiresAt: now + 1, revoked: false };
const expiredLink = { id: 'expired-link', expiresAt: now, revoked: false };
const links = [expiredLink, activeLink];

describe('listLinksByStatus', () => {
  const listStatuses = (status) => listLinksByStatus({ links, tournament: { status }, now }).map((link) => link.status);

  test('active links come first', () => {
    assert.deepEqual(listStatuses('active'), ['active', 'expired']);
  });

  test('an unexpired link of a finished tournament is closed', () => {
    assert.deepEqual(listStatuses('finished'), ['closed', 'expired']);
  });
});

describe('listCreatableLinkKinds', () => {
  test('a tournament without teams offers only an access link', () => {
    assert.deepEqual(listCreatableLinkKinds({ teamId: null, teamCount: 0 }), ['access']);
  });

  test('a team offers no access link', () => {
    assert.deepEqual(listCreatableLinkKinds({ teamId: 'A', teamCount: 2 }), ['team', 'captain']);
  });
});

describe('findRevocableUsedLink', () => {
  const findLink = (role, { id }) => findRevocableUsedLink({ membership: { role, linkId: id }, links, now });

  test('an active used link is revocable', () => {
    assert.equal(findLink('follower', activeLink), activeLink);
  });

  test('an expired used link is not', () => {
    assert.equal(findLink('follower', expiredLink), null);
  });

  test('the link that an organizer used is not offered separately', () => {
    assert.equal(findLink('organizer', activeLink), null);
  });
});

test('of a team’s players, only the captain manages links', () => {
  const team = { captainId: 'captain' };

  assert.deepEqual(
    ['captain', 'teammate'].map((userId) => managesLinks({ userId, role: 'player' }, team)),
    [true, false],
  );
});
