import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { MEMBER_PAGE_SIZE } from '@cupside/domain';
import { writeMembership, writeNamedMembers } from '../../../../dev/seed/members.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { backend } from '../backend.js';

// Identical names put a page boundary between equal sort keys.
const GUEST_NAMES = Array(MEMBER_PAGE_SIZE + 5).fill('Alex Reed');
const REGISTERED_NAMES = ['Zoë Álvarez', 'Alex Young', 'Yara Reed'];

let owner;
let tournamentId;

before(async () => {
  owner = await backend.createUserClient({ firstName: 'Martin', lastName: 'Hale' });
  ({ tournamentId } = await createTournament(owner, { teamCount: 0, hasFixtures: false }));
  await writeNamedMembers(backend, { tournamentId, names: GUEST_NAMES, isGuest: true });
  await writeNamedMembers(backend, { tournamentId, names: REGISTERED_NAMES });
  await writeNamedMembers(backend, { tournamentId, names: ['Rob Tanner'], state: 'removed' });
  await writeNamedMembers(backend, { tournamentId, names: ['Zoe Pending'], state: 'pending' });
});

const listMembers = (params) =>
  owner.runCommand('listMembers', {
    tournamentId,
    state: 'approved',
    isRegisteredOnly: false,
    searchText: '',
    ...params,
  });
const getNames = ({ members }) => members.map(({ displayName }) => displayName);

async function listBothPages(params) {
  const firstPage = await listMembers(params);
  const secondPage = await listMembers({ ...params, cursor: firstPage.nextCursor });
  return { members: [...firstPage.members, ...secondPage.members], nextCursor: secondPage.nextCursor };
}

test('the first page holds the organizers and one page of other members', async () => {
  assert.deepEqual(getNames(await listMembers()), ['Martin Hale', ...GUEST_NAMES.slice(0, MEMBER_PAGE_SIZE)]);
});

test('totalCount counts every member in the state', async () => {
  assert.equal((await listMembers()).totalCount, 1 + GUEST_NAMES.length + REGISTERED_NAMES.length);
});

test('the pages list each member once, by name', async () => {
  const expectedNames = ['Martin Hale', ...GUEST_NAMES, 'Alex Young', 'Yara Reed', 'Zoë Álvarez'];

  assert.deepEqual(getNames(await listBothPages()), expectedNames);
});

test('the last page has no nextCursor', async () => {
  assert.equal((await listBothPages()).nextCursor, null);
});

test('a search finds an approved member beyond the first page', async () => {
  assert.deepEqual(getNames(await listMembers({ searchText: 'ZOE' })), ['Zoë Álvarez']);
});

test('a search of two words finds a member after a page of matches of its last word', async () => {
  assert.deepEqual(getNames(await listMembers({ searchText: 'yara reed' })), ['Yara Reed']);
});

test('a search of two words is paged', async () => {
  assert.deepEqual(getNames(await listBothPages({ searchText: 'alex re' })), GUEST_NAMES);
});

test('isRegisteredOnly leaves out guests', async () => {
  const expectedNames = ['Martin Hale', 'Alex Young', 'Yara Reed', 'Zoë Álvarez'];

  assert.deepEqual(getNames(await listMembers({ isRegisteredOnly: true })), expectedNames);
});

test('isRegisteredOnly applies to a search', async () => {
  assert.deepEqual(getNames(await listMembers({ isRegisteredOnly: true, searchText: 'alex' })), ['Alex Young']);
});

test('state=removed lists only removed members', async () => {
  assert.deepEqual(getNames(await listMembers({ state: 'removed' })), ['Rob Tanner']);
});

test('a renamed member is found by the new name', async () => {
  const league = await createTournament(owner, { teamCount: 0, hasFixtures: false });
  const member = await backend.createUserClient({ firstName: 'Priya', lastName: 'Nair' });
  await writeMembership(backend, { tournamentId: league.tournamentId, user: member.user });

  await member.runCommand('updateProfile', { firstName: 'Priya', lastName: 'Okafor' });
  await backend.waitForJobs({ userId: member.userId });

  const page = await listMembers({ tournamentId: league.tournamentId, searchText: 'okafor' });
  assert.deepEqual(getNames(page), ['Priya Okafor']);
});
