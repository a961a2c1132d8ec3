import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST } from '../../../dev/environment.js';
import { readTestEnvironment } from '../../../dev/scripts/readEnvironment.js';

export const TOURNAMENT_PATH = 'tournaments/league';
export const RULES = readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8');

// A role's name is also its user ID. The removed, suspended and deleted users keep the organizer role
// and a captaincy, so only their state can refuse them.
const ROLE_DEFINITIONS = {
  guest: { user: { isGuest: true } },
  guestMember: { user: { isGuest: true }, membership: { role: 'follower', state: 'approved' } },
  pending: { membership: { role: 'follower', state: 'pending' } },
  denied: { membership: { role: 'follower', state: 'denied' } },
  removed: { membership: { role: 'organizer', state: 'removed' } },
  member: { membership: { role: 'follower', state: 'approved' } },
  captain: { membership: { role: 'player', state: 'approved' } },
  organizer: { membership: { role: 'organizer', state: 'approved' } },
  otherOrganizer: { tournamentPath: 'tournaments/cup', membership: { role: 'organizer', state: 'approved' } },
  suspended: { user: { suspendedAt: 1 }, membership: { role: 'organizer', state: 'approved' } },
  deleted: { user: { deletedAt: 1 }, membership: { role: 'organizer', state: 'approved' } },
};
const CAPTAIN_IDS = ['captain', 'removed', 'suspended', 'deleted'];

/** `unknownUser` has an ID token and no user document. */
export const ROLES = ['signedOut', 'unknownUser', ...Object.keys(ROLE_DEFINITIONS)];

function listRoleDocuments([userId, { user, membership, tournamentPath = TOURNAMENT_PATH }]) {
  const captainId = CAPTAIN_IDS.includes(userId) ? userId : null;
  return [
    [`users/${userId}`, { id: userId, isGuest: false, suspendedAt: null, deletedAt: null, ...user }],
    [`${TOURNAMENT_PATH}/teams/team-${userId}`, { captainId }],
    ...(membership ? [[`${tournamentPath}/memberships/${userId}`, { userId, ...membership }]] : []),
  ];
}

/** Resolves to whether the rules allow the request. Any other failure rejects. */
export async function isAllowed(requestPromise) {
  try {
    await requestPromise;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Loads the rules into a project of its own, where no trigger fires and no other test has data. */
export async function createRulesFixture() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const testEnvironment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: HOST, port: readTestEnvironment().ports.firestore, rules: RULES },
  });
  const createContext = (role) =>
    role === 'signedOut' ? testEnvironment.unauthenticatedContext() : testEnvironment.authenticatedContext(role);

  /** `documents` is a list of `[path, data]`, written without the rules. */
  function seedDocuments(documents) {
    return testEnvironment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of documents) batch.set(doc(firestore, path), data);
      return batch.commit();
    });
  }

  await seedDocuments(Object.entries(ROLE_DEFINITIONS).flatMap(listRoleDocuments));
  return {
    firestoreByRole: Object.fromEntries(ROLES.map((role) => [role, createContext(role).firestore()])),
    seedDocuments,
    close: () => testEnvironment.cleanup(),
  };
}
