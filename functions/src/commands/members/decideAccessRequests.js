import { createEnumSchema, createListSchema, createObjectSchema, idSchema, LIMITS } from '@cupside/domain';
import { getMemberCapacity, requireCapacity } from '../../firestore/capacity.js';
import { getMembershipsRef } from '../../firestore/refs.js';
import { writeInboxEntries } from '../../notifications/inbox.js';
import { requireOrganizer } from '../authorization.js';

/** A request that was withdrawn or already decided is skipped. */
export const decideAccessRequests = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    userIds: createListSchema(idSchema, LIMITS.members).min(1),
    state: createEnumSchema(['approved', 'denied']),
  }),
  authorizeCaller: requireOrganizer,
  async executeCommand(context) {
    const { firestore, transaction, reader, params, now } = context;
    const membershipsRef = getMembershipsRef(firestore, params);
    const memberships = await reader.findDocuments(
      [...new Set(params.userIds)].map((userId) => membershipsRef.doc(userId)),
    );
    const requests = memberships.filter((membership) => membership?.state === 'pending');
    if (params.state === 'approved')
      await requireCapacity(context, getMemberCapacity(firestore, params), requests.length);

    for (const { userId } of requests)
      transaction.update(membershipsRef.doc(userId), { state: params.state, decidedAt: now });
    const requesterIds = requests.map(({ userId }) => userId);
    writeInboxEntries(context, requesterIds, { type: params.state === 'approved' ? 'accessApproved' : 'accessDenied' });
    return { decidedCount: requests.length };
  },
};
