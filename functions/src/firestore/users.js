import { getPlayerRef, getUserRef } from './refs.js';

export function buildUser({ id, playerId, now, ...fields }) {
  return {
    id,
    playerId,
    firstName: '',
    lastName: '',
    email: null,
    isGuest: true,
    isModerator: false,
    photoUrl: null,
    photoSubmission: null,
    createdAt: now,
    rulesAcceptedAt: null,
    suspendedAt: null,
    deletedAt: null,
    ...fields,
  };
}

/** Creates the user and claims the player ID, which no other user can then take. */
export function createUser({ firestore, transaction }, user) {
  transaction.create(getUserRef(firestore, user.id), user);
  transaction.create(getPlayerRef(firestore, user.playerId), { id: user.playerId, userId: user.id });
}
