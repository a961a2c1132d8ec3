import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../index.js';
import { createObjectSchema, parseParams } from '../schemas/index.js';
import {
  buildLink,
  buildLinkUrl,
  findCurrentLink,
  findLinkToken,
  getLinkStatus,
  getRedemptionOutcome,
  getRoleAfterRedemption,
  groupClaimsByTeam,
  linkFields,
  planRedemption,
} from './index.js';

const TOKEN = '0123456789abcdef0123456789abcdef';
const NO_CHANGES = { grantsAccess: false, joinsTeam: false, claimsCaptaincy: false };
const team = { id: 'lions', captainId: null };
const member = { userId: 'maya', state: 'approved', role: 'follower' };

const createLink = (fields) => ({
  ...buildLink({ id: 'link-1', token: TOKEN, kind: 'team', teamId: team.id, validityDays: 7, now: 0 }),
  ...fields,
});
const buildEntry = (fields) => ({ userId: 'maya', teamId: team.id, captaincyClaim: null, ...fields });
const getPlan = (state) =>
  planRedemption({
    link: createLink(),
    tournament: { status: 'draft' },
    team,
    membership: null,
    entry: null,
    now: 0,
    ...state,
  });

describe('link params', () => {
  const parseLink = (params) => parseParams(createObjectSchema(linkFields), params);

  test('validity defaults to 7 days', () => {
    assert.equal(parseLink({ kind: 'access' }).validityDays, 7);
  });

  for (const validityDays of [0, 31, 1.5]) {
    test(`validityDays=${validityDays} is refused`, () => {
      assert.throws(() => parseLink({ kind: 'access', validityDays }), { code: 'invalid-params' });
    });
  }

  test('a team link needs a team', () => {
    assert.throws(() => parseLink({ kind: 'team' }), { values: { field: 'teamId', rule: 'required' } });
  });

  test('an access link cannot have a team', () => {
    assert.throws(() => parseLink({ kind: 'access', teamId: team.id }), { code: 'invalid-params' });
  });
});

describe('getLinkStatus', () => {
  test('a link expires exactly at expiresAt', () => {
    const statuses = [7 * DAY_MS - 1, 7 * DAY_MS].map((now) => getLinkStatus(createLink(), now));

    assert.deepEqual(statuses, ['active', 'expired']);
  });

  test('revoked outranks expired', () => {
    assert.equal(getLinkStatus(createLink({ revoked: true }), 8 * DAY_MS), 'revoked');
  });
});

describe('findCurrentLink', () => {
  const findTeamLink = (links, now) => findCurrentLink(links, { kind: 'team', teamId: team.id, now });

  test('it picks the active link of that kind and team that expires last', () => {
    const expiresAt = 30 * DAY_MS;
    const expectedLink = createLink({ expiresAt: 9 * DAY_MS });
    const otherLinks = [{ revoked: true }, { kind: 'captain' }, { teamId: 'rovers' }].map((fields) =>
      createLink({ ...fields, expiresAt }),
    );

    assert.equal(findTeamLink([createLink(), expectedLink, ...otherLinks], 0), expectedLink);
  });

  test('a link with under a day left is not offered', () => {
    assert.equal(findTeamLink([createLink()], 6.5 * DAY_MS), null);
  });
});

describe('findLinkToken', () => {
  const url = buildLinkUrl('https://cupside.example/join', TOKEN);
  const textsByDescription = {
    'an https link': url,
    'an app link': `cupside://join#${TOKEN}`,
    'a chat message': `[10:02] Dan: join us (${url}). We are #1`,
    'a link with a tracking parameter': `https://cupside.example/join?source=chat#${TOKEN}`,
  };

  for (const [description, text] of Object.entries(textsByDescription)) {
    test(`it reads the token of ${description}`, () => {
      assert.equal(findLinkToken(text), TOKEN);
    });
  }

  test('another URL has no token', () => {
    assert.equal(findLinkToken(`https://example.com/news#${TOKEN}`), null);
  });
});

describe('planRedemption', () => {
  for (const state of ['pending', 'denied']) {
    test(`a link approves a ${state} user`, () => {
      assert.equal(getPlan({ membership: { ...member, state } }).grantsAccess, true);
    });
  }

  test('a link refuses a removed user who has used it before', () => {
    const membership = { ...member, state: 'removed', redeemedLinkIds: ['link-1'] };

    assert.throws(() => getPlan({ membership }), { code: 'member-removed' });
  });

  test('an access link adds nobody to a roster', () => {
    const link = createLink({ kind: 'access', teamId: null });

    assert.deepEqual(getPlan({ link, team: null }), { ...NO_CHANGES, grantsAccess: true });
  });

  test("another team's player is not moved and makes no claim", () => {
    const state = {
      link: createLink({ kind: 'captain' }),
      membership: member,
      entry: buildEntry({ teamId: 'rovers' }),
    };

    assert.deepEqual(getPlan(state), NO_CHANGES);
  });

  test('a teammate who opens the captain link claims the captaincy', () => {
    const state = { link: createLink({ kind: 'captain' }), membership: member, entry: buildEntry() };

    assert.deepEqual(getPlan(state), { ...NO_CHANGES, claimsCaptaincy: true });
  });

  test('a second opening does not return a player who left the team', () => {
    const membership = { ...member, redeemedLinkIds: ['link-1'] };

    assert.deepEqual(getPlan({ membership, entry: buildEntry({ teamId: null }) }), NO_CHANGES);
  });

  test('rejoining needs a link that is still active', () => {
    const state = { membership: { ...member, redeemedLinkIds: ['link-1'] }, isRejoining: true, now: 8 * DAY_MS };

    assert.throws(() => getPlan(state), { code: 'link-expired' });
  });

  test('a finished tournament takes no new members', () => {
    assert.throws(() => getPlan({ tournament: { status: 'finished' } }), { code: 'tournament-closed' });
  });
});

test('an organizer who joins a team stays an organizer', () => {
  assert.equal(getRoleAfterRedemption({ membership: { ...member, role: 'organizer' }, isPlaying: true }), 'organizer');
});

test("a player of another team gets the outcome 'otherTeam'", () => {
  assert.equal(
    getRedemptionOutcome({ link: createLink(), team, entry: buildEntry({ teamId: 'rovers' }) }),
    'otherTeam',
  );
});

test("a guest's claim is not shown to organizers", () => {
  const rosterEntries = [buildEntry({ captaincyClaim: { state: 'awaitingRegistration', claimedAt: 0 } })];

  assert.deepEqual(groupClaimsByTeam({ teams: [team], rosterEntries }), []);
});
