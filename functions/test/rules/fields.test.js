import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { collectionGroup, doc, getDocsFromServer, query, setDoc, where } from 'firebase/firestore';
import { buildBlock, buildNotification, buildPreferences, buildStoryView } from './accessTable.js';
import { createRulesFixture, isAllowed, TOURNAMENT_PATH } from './createRulesFixture.js';

const { firestoreByRole, seedDocuments, close } = await createRulesFixture();
after(close);

const USER_ID = 'member';
const SERVER_FIELDS = { role: 'organizer', isModerator: true, isGuest: true, playerId: 'star', isPremium: true };
const notification = buildNotification(USER_ID);
const OWNED_DOCUMENTS = [
  { path: `users/${USER_ID}`, data: {} },
  { path: `${TOURNAMENT_PATH}/memberships/${USER_ID}`, data: {} },
  buildStoryView(USER_ID),
  buildBlock(USER_ID),
  buildPreferences(USER_ID),
  notification,
];
await seedDocuments([[notification.path, notification.data]]);

function canWrite({ path, data }, changes, role = USER_ID) {
  return isAllowed(setDoc(doc(firestoreByRole[role], path), { ...data, ...changes }, { merge: true }));
}

function canListMemberships(role, ...constraints) {
  return isAllowed(getDocsFromServer(query(collectionGroup(firestoreByRole[role], 'memberships'), ...constraints)));
}

for (const [field, value] of Object.entries(SERVER_FIELDS)) {
  test(`an owner cannot write ${field} to any of their documents`, async () => {
    for (const ownedDocument of OWNED_DOCUMENTS) {
      assert.equal(await canWrite(ownedDocument, { [field]: value }), false, ownedDocument.path);
    }
  });
}

for (const [path, changes] of [
  [TOURNAMENT_PATH, { banRules: { redCardBanLength: 0, yellowCardLimit: 0 } }],
  [`${TOURNAMENT_PATH}/teams/team-captain`, { pointsAdjustment: { points: 9, reason: 'Fair play' } }],
  [`${TOURNAMENT_PATH}/matches/final`, { homeTeamId: 'team-captain' }],
  [`${TOURNAMENT_PATH}/stats/bans`, { rows: [] }],
]) {
  test(`neither an organizer nor a captain can write ${Object.keys(changes)} to ${path}`, async () => {
    for (const role of ['organizer', 'captain'])
      assert.equal(await canWrite({ path, data: {} }, changes, role), false, role);
  });
}

test('a pending user cannot approve their own request', async () => {
  const membership = { path: `${TOURNAMENT_PATH}/memberships/pending`, data: {} };

  assert.equal(await canWrite(membership, { state: 'approved' }, 'pending'), false);
});

test('a suspended user cannot lift the suspension', async () => {
  assert.equal(await canWrite({ path: 'users/suspended', data: {} }, { suspendedAt: null }, 'suspended'), false);
});

test('a user cannot block themselves', async () => {
  const block = { ...buildBlock(USER_ID), path: `users/${USER_ID}/blocks/${USER_ID}` };

  assert.equal(await canWrite(block, { blockedId: USER_ID }), false);
});

const INVALID_VALUES = [
  [buildStoryView, { userId: 'organizer' }],
  [buildStoryView, { storyId: 'other' }],
  [buildStoryView, { viewedAt: 'today' }],
  [buildStoryView, { tournamentId: 'x'.repeat(129) }],
  [buildBlock, { blockerId: 'organizer' }],
  [buildBlock, { blockedId: 'other' }],
  [buildBlock, { createdAt: null }],
  [buildPreferences, { userId: 'organizer' }],
  [buildPreferences, { tournamentId: 'cup' }],
  [buildPreferences, { goals: 'yes' }],
  [buildPreferences, { followedTeamId: 'teams/other' }],
  [buildNotification, { readAt: 'today' }],
];

for (const [buildDocument, changes] of INVALID_VALUES) {
  const ownedDocument = buildDocument(USER_ID);
  test(`${ownedDocument.path} refuses an invalid ${Object.keys(changes)}`, async () => {
    assert.equal(await canWrite(ownedDocument, changes), false);
  });
}

test('a user lists their own memberships across tournaments', async () => {
  assert.equal(await canListMemberships('pending', where('userId', '==', 'pending')), true);
});

test("an organizer cannot list another user's memberships across tournaments", async () => {
  assert.equal(await canListMemberships('organizer', where('userId', '==', 'member')), false);
});

test('an organizer cannot list all memberships across tournaments', async () => {
  assert.equal(await canListMemberships('organizer'), false);
});

test('a deleted user cannot list their memberships', async () => {
  assert.equal(await canListMemberships('deleted', where('userId', '==', 'deleted')), false);
});

test('an organizer cannot look up a link by its token across tournaments', async () => {
  const linksQuery = query(collectionGroup(firestoreByRole.organizer, 'links'), where('token', '==', 'abc123'));

  assert.equal(await isAllowed(getDocsFromServer(linksQuery)), false);
});
