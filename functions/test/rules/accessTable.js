import { ROLES, TOURNAMENT_PATH } from './createRulesFixture.js';

const excludeRoles = (roles, excludedRoles) => roles.filter((role) => !excludedRoles.includes(role));

const ACTIVE_USERS = excludeRoles(ROLES, ['signedOut', 'unknownUser', 'suspended', 'deleted']);
const REGISTERED_USERS = excludeRoles(ACTIVE_USERS, ['guest', 'guestMember']);
const MEMBERS = ['guestMember', 'member', 'captain', 'organizer'];
const ORGANIZERS = ['organizer'];

const MEMBER_COLLECTIONS = ['venues', 'teams', 'roster', 'matches', 'events', 'stats', 'announcements'];
const SERVER_COLLECTIONS = [
  'players',
  'reports',
  'signInCodes',
  'rateLimits',
  'commandReceipts',
  'jobs',
  'mediaClaims',
  'auditLog',
  'webSessions',
  'taskCursors',
];

// A document that belongs to none of the roles.
const OTHER_USER_ID = 'other-user';

export const buildStoryView = (userId) => ({
  path: `users/${userId}/storyViews/story`,
  data: { storyId: 'story', tournamentId: 'league', userId, viewedAt: 1 },
});

export const buildBlock = (userId) => ({
  path: `users/${userId}/blocks/rival`,
  data: { blockerId: userId, blockedId: 'rival', createdAt: 1 },
});

export const buildNotification = (userId) => ({ path: `users/${userId}/notifications/goal`, data: { readAt: 1 } });

export const buildPreferences = (userId) => ({
  path: `${TOURNAMENT_PATH}/preferences/${userId}`,
  data: { userId, tournamentId: 'league', reminders: true, goals: true, results: true, onlyMyTeam: false },
});

const buildStory = (userId) => ({
  path: `${TOURNAMENT_PATH}/stories/story-${userId}`,
  data: { authorId: userId },
  filter: ['authorId', userId],
});

const buildTeamLink = (userId) => ({
  path: `${TOURNAMENT_PATH}/links/link-${userId}`,
  data: { teamId: `team-${userId}` },
  filter: ['teamId', `team-${userId}`],
});

// The fixture defines each role by these two documents, so a test must not overwrite them.
const buildUser = (userId) => ({
  path: `users/${userId}`,
  data: { firstName: 'Maya' },
  isSeeded: userId !== OTHER_USER_ID,
});

const buildMembership = (userId) => ({
  path: `${TOURNAMENT_PATH}/memberships/${userId}`,
  data: { userId },
  isSeeded: userId !== OTHER_USER_ID,
});

/** One row for the caller's own document, and one for the same document of another user. */
function createOwnedRows(name, buildDocument, ownAccess, otherUserAccess = {}) {
  return [
    { name: `own ${name}`, buildDocument, access: ownAccess },
    { name: `another user's ${name}`, buildDocument: () => buildDocument(OTHER_USER_ID), access: otherUserAccess },
  ];
}

function createRow(path, access, data = { name: 'Dockside' }) {
  return { name: path, buildDocument: () => ({ path, data }), access };
}

const allowReads = (roles) => ({ get: roles, list: roles });
const allowWrites = (roles) => ({ create: roles, update: roles });

/**
 * `buildDocument(userId)` returns `{ path, data, filter? }`, where `filter` is the `[field, value]` of the list query.
 * `access` names the roles that may run each operation; every other role and operation must be refused.
 */
export const ACCESS_TABLE = [
  ...createOwnedRows('user', buildUser, { get: excludeRoles(ROLES, ['signedOut', 'deleted']) }),
  ...createOwnedRows('story view', buildStoryView, {
    ...allowReads(ACTIVE_USERS),
    ...allowWrites(ACTIVE_USERS),
    delete: ACTIVE_USERS,
  }),
  ...createOwnedRows('block', buildBlock, {
    ...allowReads(ACTIVE_USERS),
    ...allowWrites(REGISTERED_USERS),
    delete: ACTIVE_USERS,
  }),
  ...createOwnedRows('notification', buildNotification, { ...allowReads(ACTIVE_USERS), update: ACTIVE_USERS }),
  ...createOwnedRows('preferences', buildPreferences, {
    get: ACTIVE_USERS,
    ...allowWrites(MEMBERS),
    delete: ACTIVE_USERS,
  }),
  ...createOwnedRows('membership', buildMembership, { get: ACTIVE_USERS, list: ORGANIZERS }, allowReads(ORGANIZERS)),
  ...createOwnedRows('story', buildStory, allowReads(ACTIVE_USERS)),
  ...createOwnedRows('team link', buildTeamLink, allowReads(['captain', 'organizer']), allowReads(ORGANIZERS)),
  createRow(`${TOURNAMENT_PATH}/links/access`, allowReads(ORGANIZERS), { teamId: null }),
  createRow(TOURNAMENT_PATH, { get: MEMBERS }),
  ...MEMBER_COLLECTIONS.map((name) => createRow(`${TOURNAMENT_PATH}/${name}/first`, allowReads(MEMBERS))),
  createRow(`${TOURNAMENT_PATH}/capacities/members/reservations/first`, {}),
  createRow(`${TOURNAMENT_PATH}/undeclared/first`, {}),
  ...SERVER_COLLECTIONS.map((name) => createRow(`${name}/first`, {})),
];
