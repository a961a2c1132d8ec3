import {
  createObjectSchema,
  DAY_MS,
  getTargetKey,
  isStoryTarget,
  LIMITS,
  reportFields,
  reportTargetSchema,
} from '@cupside/domain';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getMembershipsRef, getStoriesRef, getTournamentRef, getUserRef } from '../../firestore/refs.js';
import { requireRegisteredUser } from '../authorization.js';

const REPORTS_PER_USER = { limitName: 'reportsPerDay', limit: LIMITS.reportsPerDay, windowMs: DAY_MS };

// Each finder returns the id of the user who answers for the target, or `null` if the caller cannot have seen it.

async function findStoryAuthorId({ firestore, reader, userId }, target) {
  const [story, membership] = await reader.findDocuments([
    getStoriesRef(firestore, target).doc(target.targetId),
    getMembershipsRef(firestore, target).doc(userId),
  ]);
  const hasHadAccess = membership?.state === 'approved' || membership?.state === 'removed';
  return hasHadAccess && story?.moderation === 'approved' ? story.authorId : null;
}

async function findOrganizerId({ firestore, reader, userId }, { targetId }) {
  const scope = { tournamentId: targetId };
  const [tournament, membership] = await reader.findDocuments([
    getTournamentRef(firestore, scope),
    getMembershipsRef(firestore, scope).doc(userId),
  ]);
  return tournament && (tournament.isListed || membership) ? tournament.organizerId : null;
}

async function findProfileUserId({ firestore, reader }, { targetId }) {
  const user = await reader.findDocument(getUserRef(firestore, targetId));
  return user && !user.deletedAt ? user.id : null;
}

function findTargetUserId(context, target) {
  if (isStoryTarget(target)) return findStoryAuthorId(context, target);
  return target.targetType === 'profile' ? findProfileUserId(context, target) : findOrganizerId(context, target);
}

/** A repeated report, and one whose target is deleted or unknown, get the same reply as a new one and store nothing. */
export const createReport = {
  paramsSchema: createObjectSchema({ target: reportTargetSchema, ...reportFields }),
  authorizeCaller: requireRegisteredUser,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, userId, params, now } = context;
    const { target, reason, note } = params;
    const targetUserId = await findTargetUserId(context, target);
    if (!targetUserId) return;

    const targetKey = getTargetKey(target);
    const reportsRef = firestore.collection('reports');
    const openReports = await reader.listDocuments(
      reportsRef.where('reporterId', '==', userId).where('targetKey', '==', targetKey).where('state', '==', 'open'),
    );
    if (openReports.length > 0) return;

    const recordReport = await checkRateLimit(context, { ...REPORTS_PER_USER, subject: userId });
    recordReport();
    const reportRef = reportsRef.doc();
    transaction.create(reportRef, {
      id: reportRef.id,
      reporterId: userId,
      ...target,
      targetKey,
      targetUserId,
      reason,
      note,
      state: 'open',
      createdAt: now,
    });
  },
};
