import { createObjectSchema, idSchema } from '@cupside/domain';
import { getMembershipsRef } from '../../firestore/refs.js';
import { requireActiveUser } from '../authorization.js';

/** A request that was already decided keeps its decision. */
export const withdrawAccessRequest = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema }),
  authorizeCaller: requireActiveUser,
  executeCommand({ firestore, transaction, user, membership, params }) {
    if (membership?.state === 'pending') transaction.delete(getMembershipsRef(firestore, params).doc(user.id));
  },
};
