import { enqueueJob } from '../jobs/enqueueJob.js';
import { getUserRef } from './refs.js';

/** Every change of a user's names, `isGuest` or `photoUrl` goes through here, so that the copies in tournaments follow. */
export function updateUserProfile(context, userId, changes) {
  context.transaction.update(getUserRef(context.firestore, userId), changes);
  enqueueJob(context, 'syncProfileCopies', { userId });
}
