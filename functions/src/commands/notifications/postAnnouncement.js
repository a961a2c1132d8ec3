import { announcementFields, createObjectSchema, DAY_MS, DomainError, idSchema, LIMITS } from '@cupside/domain';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getAnnouncementsRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireOrganizer } from '../authorization.js';

const ANNOUNCEMENTS_PER_TOURNAMENT = {
  limitName: 'announcementsPerDay',
  limit: LIMITS.announcementsPerDay,
  windowMs: DAY_MS,
};

/** Allowed after the tournament has ended too, so that organizers can explain a cancellation. */
export const postAnnouncement = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, announcementId: idSchema, ...announcementFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, userId, params, now } = context;
    const { tournamentId, announcementId, text } = params;
    const ref = getAnnouncementsRef(firestore, params).doc(announcementId);
    if (await reader.findDocument(ref))
      throw new DomainError('duplicate-id', `announcementId=${announcementId} exists`);
    const recordAnnouncement = await checkRateLimit(context, {
      ...ANNOUNCEMENTS_PER_TOURNAMENT,
      subject: tournamentId,
    });

    recordAnnouncement();
    transaction.create(ref, { id: announcementId, tournamentId, authorId: userId, text, createdAt: now });
    enqueueJob(context, 'notifyAnnouncement', { tournamentId, announcementId, actorId: userId });
  },
};
