import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildMemberSearchFields,
  buildMergedEntry,
  createMatch,
  createMatchRecord,
  createRosterEntry,
  isMergeableEntry,
  listMemberActions,
  replaceRecordPlayer,
  searchMembers,
  selectMergedMembership,
} from '../index.js';

const tournament = { id: 'tournament-1', organizerId: 'owner' };
const buildMembership = (fields) => ({
  userId: 'member',
  state: 'approved',
  role: 'follower',
  isGuest: false,
  ...fields,
});
const buildEntry = (fields) => createRosterEntry({ playerId: 'source', teamId: 'A', name: 'Dan', ...fields });

describe('member actions', () => {
  const listActions = (callerId, fields) =>
    listMemberActions({ tournament, callerId, membership: buildMembership(fields) });

  test('the owner can promote a registered member or make them the owner', () => {
    assert.deepEqual(listActions('owner'), ['promote', 'transfer', 'remove']);
  });

  test('a guest can only be removed', () => {
    assert.deepEqual(listActions('owner', { isGuest: true }), ['remove']);
  });

  test('a co-organizer can only remove a member', () => {
    assert.deepEqual(listActions('co-organizer'), ['remove']);
  });

  test('a co-organizer has no action on another organizer', () => {
    assert.deepEqual(listActions('co-organizer', { role: 'organizer' }), []);
  });
});

describe('member search', () => {
  const members = ['Zoë Álvarez', 'Émile Roux', 'Anna Smith-O’Neil'].map((displayName) =>
    buildMembership({ displayName }),
  );
  const searchNames = (searchText) => searchMembers(members, searchText).map(({ displayName }) => displayName);

  test('an empty search matches every member', () => {
    assert.equal(searchNames(' ').length, members.length);
  });

  test('a search word matches only the start of a word', () => {
    assert.deepEqual(searchNames('r'), ['Émile Roux']);
  });

  test('each part of a compound name is a word', () => {
    assert.deepEqual(searchNames("o'neil"), ['Anna Smith-O’Neil']);
  });

  test('the stored fields hold each prefix once, without case and accents', () => {
    assert.deepEqual(buildMemberSearchFields('Zoë Zo'), { sortKey: 'zoe zo', namePrefixes: ['z', 'zo', 'zoe'] });
  });

  test('a prefix does not split a surrogate pair', () => {
    assert.deepEqual(buildMemberSearchFields('𠮷田').namePrefixes, ['𠮷', '𠮷田']);
  });

  test('case, accents and word order do not matter', () => {
    assert.deepEqual(searchNames(' ALVAREZ zoe'), ['Zoë Álvarez']);
  });
});

describe('moving events', () => {
  const match = createMatch({ id: 'match-1', version: 4 });
  const buildAppearance = (playerId) => ({ id: `appearance-${playerId}`, type: 'appearance', teamId: 'A', playerId });
  const moveEvents = (events) =>
    replaceRecordPlayer(createMatchRecord({ match, events }), { sourcePlayerId: 'source', targetPlayerId: 'target' });

  test('a goal keeps its id and team', () => {
    const goal = { id: 'goal-1', type: 'goal', teamId: 'A', playerId: 'source' };

    assert.deepEqual(moveEvents([goal]).events, [{ ...goal, playerId: 'target' }]);
  });

  test('an appearance takes the id that the checklist derives from the target', () => {
    assert.deepEqual(moveEvents([buildAppearance('source')]).events, [buildAppearance('target')]);
  });

  test('a match that both played keeps one appearance', () => {
    const { events } = moveEvents([buildAppearance('source'), buildAppearance('target')]);

    assert.deepEqual(events, [buildAppearance('target')]);
  });

  test('the match and its versions are unchanged', () => {
    assert.deepEqual(moveEvents([buildAppearance('source')]).match, match);
  });
});

describe('the merged roster entry', () => {
  const user = { id: 'account', playerId: 'target', firstName: 'Daniel', lastName: 'Okafor', photoUrl: null };
  const sourceEntry = { ...buildEntry({ shirtNumber: 9 }), captaincyClaim: { state: 'awaitingRegistration' } };

  function mergeEntries({ targetEntry = null, captainId = null }) {
    const sourceTeam = { id: 'A', captainId };
    const { teamId, shirtNumber, captaincyClaim } = buildMergedEntry({ sourceEntry, sourceTeam, targetEntry, user });
    return { teamId, shirtNumber, hasClaim: captaincyClaim !== null };
  }

  test("a user without a team takes the source's team, number and claim", () => {
    assert.deepEqual(mergeEntries({}), { teamId: 'A', shirtNumber: 9, hasClaim: true });
  });

  test('a user on another team keeps it, without the number and claim', () => {
    const targetEntry = buildEntry({ playerId: 'target', teamId: 'B' });

    assert.deepEqual(mergeEntries({ targetEntry }), { teamId: 'B', shirtNumber: null, hasClaim: false });
  });

  test("the team's captain takes no claim", () => {
    assert.equal(mergeEntries({ targetEntry: buildEntry({ playerId: 'target' }), captainId: user.id }).hasClaim, false);
  });

  test("a registered user's entry is not mergeable", () => {
    assert.equal(isMergeableEntry(buildEntry({ userId: 'account' }), { isGuest: false }), false);
  });
});

describe('membership precedence', () => {
  function getMergedState(accountState, guestState, userId = 'account') {
    const accountMembership = buildMembership({ userId, state: accountState });
    const guestMembership = buildMembership({ userId: 'guest', state: guestState });
    return selectMergedMembership({ tournament, accountMembership, guestMembership }).state;
  }

  for (const [higherState, lowerState] of [
    ['removed', 'approved'],
    ['approved', 'pending'],
    ['pending', 'denied'],
  ]) {
    test(`${higherState} outranks ${lowerState}, whichever identity has it`, () => {
      const states = [getMergedState(higherState, lowerState), getMergedState(lowerState, higherState)];

      assert.deepEqual(states, [higherState, higherState]);
    });
  }

  test('the owner stays approved when their guest was removed', () => {
    assert.equal(getMergedState('approved', 'removed', 'owner'), 'approved');
  });
});
