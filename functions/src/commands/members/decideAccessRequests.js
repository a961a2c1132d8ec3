import {
  createEnumSchema,
  createListSchema,
  createObjectSchema,
  idSchema,
  LIMITS,
  requireWithinLimit,
} from '@cupside/domain';
import { getMembershipsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

/** A request that was withdrawn or already decided is skipped. */
export const decideAccessRequests = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    userIds: createListSchema(idSchema, LIMITS.members).min(1),
    state: createEnumSchema(['approved', 'denied']),
  }),
  authorizeCaller: requireOrganizer,
  async executeCommand({ firestore, transaction, reader, params, now }) {
    const membershipsRef = getMembershipsRef(firestore, params);
    const memberships = await reader.findDocuments(
      [...new Set(params.userIds)].map((userId) => membershipsRef.doc(userId)),
    );
    const requests = memberships.filter((membership) => membership?.state === 'pending');
    if (params.state === 'approved') {
      const memberCount = await reader.countDocuments(membershipsRef.where('state', '==', 'approved'));
      requireWithinLimit('members', memberCount + requests.length);
    }
    for (const { userId } of requests)
      transaction.update(membershipsRef.doc(userId), { state: params.state, decidedAt: now });
    return { decidedCount: requests.length };
  },
};
