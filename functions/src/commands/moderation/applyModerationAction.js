import {
  createEnumSchema,
  createObjectSchema,
  DAY_MS,
  DomainError,
  idSchema,
  reportTargetSchema,
} from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../moderation/auditLog.js';
import { MODERATION_ACTIONS } from '../../moderation/moderationActions.js';
import { loadTargetState } from '../../moderation/targetState.js';
import { requireModerator } from '../authorization.js';

const HANDLED_REPORT_LIFETIME_MS = 90 * DAY_MS;

function closeReports({ firestore, transaction, now }, reports, state) {
  const changes = { state, handledAt: now, deleteAt: Timestamp.fromMillis(now + HANDLED_REPORT_LIFETIME_MS) };
  for (const { id } of reports) transaction.update(firestore.collection('reports').doc(id), changes);
}

/** `photoId` names the held profile photo that the moderator saw, which its owner may have replaced since. */
export const applyModerationAction = {
  paramsSchema: createObjectSchema({
    actionName: createEnumSchema(Object.keys(MODERATION_ACTIONS)),
    target: reportTargetSchema,
    photoId: idSchema.optional(),
  }),
  authorizeCaller: requireModerator,
  async executeCommand(context) {
    const { userId: moderatorId, params } = context;
    const { actionName, target, photoId } = params;
    const action = MODERATION_ACTIONS[actionName];
    const state = await loadTargetState(context, target);
    if (!action.isAvailable(state, { moderatorId, photoId })) {
      throw new DomainError(
        'already-handled',
        `actionName=${actionName} does not apply to targetId=${target.targetId}`,
      );
    }

    await action.applyAction(context, state);
    const reportState = action.getReportState(state);
    if (reportState !== 'open') closeReports(context, state.openReports, reportState);
    writeAuditEntry(context, { moderatorId, actionName, target, userId: state.user?.id ?? null });
  },
};
