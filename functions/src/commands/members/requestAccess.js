import { createObjectSchema, DAY_MS, DomainError, getRequestRetryAt, idSchema, LIMITS } from '@cupside/domain';
import { buildMembership } from '../../firestore/memberships.js';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getMembershipsRef } from '../../firestore/refs.js';
import { listOrganizerIds, writeInboxEntries } from '../../notifications/inbox.js';
import { requireActiveUser } from '../authorization.js';
import { requireListedTournament } from '../discovery/publicTournament.js';

const REQUESTS_PER_USER = { limitName: 'accessRequestsPerDay', limit: LIMITS.accessRequestsPerDay, windowMs: DAY_MS };

export const requestAccess = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema }),
  authorizeCaller: requireActiveUser,
  async executeCommand(context) {
    const { firestore, transaction, user, membership, params, now } = context;
    requireListedTournament(context);
    if (membership?.state === 'approved' || membership?.state === 'pending') return;
    if (membership?.state === 'removed') throw new DomainError('member-removed', `userId=${user.id} was removed`);
    const retryAt = getRequestRetryAt(membership, now);
    if (retryAt) {
      throw new DomainError('request-too-soon', `userId=${user.id} can ask again at retryAt=${retryAt}`, { retryAt });
    }

    const recordRequest = await checkRateLimit(context, { ...REQUESTS_PER_USER, subject: user.id });
    const organizerIds = await listOrganizerIds(context);
    recordRequest();
    writeInboxEntries(context, organizerIds, { type: 'accessRequested', requesterId: user.id });
    transaction.set(
      getMembershipsRef(firestore, params).doc(user.id),
      buildMembership({ tournamentId: params.tournamentId, user, role: 'follower', state: 'pending', now }),
    );
  },
};
