import { createObjectSchema, getTargetKey } from '@cupside/domain';
import { listAuditEntries } from '../../moderation/auditLog.js';
import { listAvailableActionNames } from '../../moderation/moderationActions.js';
import { describeTarget, findHeldPhoto, loadTargetState } from '../../moderation/targetState.js';
import { requireModerator } from '../authorization.js';

const WAITING_LIMIT = 100;
const HISTORY_LIMIT = 50;
const HELD_MEDIA_ACTION_NAMES = ['approveMedia', 'removeMedia'];
const UNDO_ACTION_NAMES = ['unhideTournament', 'unsuspendUser'];

/** `allowedActionNames`, if given, narrows the actions to those that belong to the item's queue. */
async function buildItem(context, target, { heldPhoto, allowedActionNames } = {}) {
  const state = await loadTargetState(context, target);
  const actionNames = listAvailableActionNames(state, { moderatorId: context.userId, photoId: heldPhoto?.id });
  return {
    ...describeTarget(state),
    heldPhoto: heldPhoto ? { id: heldPhoto.id, url: heldPhoto.url } : null,
    actionNames: actionNames.filter((name) => allowedActionNames?.includes(name) ?? true),
  };
}

async function listReportedItems(context, reportsQuery) {
  const reports = await context.reader.listDocuments(reportsQuery);
  const targetsByKey = new Map(reports.map((report) => [getTargetKey(report), report]));
  return Promise.all([...targetsByKey.values()].map((target) => buildItem(context, target)));
}

async function listHeldItems(context) {
  const { firestore, reader } = context;
  const [stories, users] = await Promise.all([
    reader.listDocuments(
      firestore
        .collectionGroup('stories')
        .where('moderation', '==', 'pending')
        .orderBy('createdAt')
        .limit(WAITING_LIMIT),
    ),
    reader.listDocuments(
      firestore.collection('users').where('photoSubmission.moderation', '==', 'pending').limit(WAITING_LIMIT),
    ),
  ]);
  const options = { allowedActionNames: HELD_MEDIA_ACTION_NAMES };
  return Promise.all([
    ...stories.map(({ id, tournamentId, mediaType }) =>
      buildItem(context, { targetType: mediaType, targetId: id, tournamentId }, options),
    ),
    ...users.map((user) =>
      buildItem(context, { targetType: 'profile', targetId: user.id }, { ...options, heldPhoto: findHeldPhoto(user) }),
    ),
  ]);
}

/** Not limited, because this is the only list from which an old suspension can be undone. */
async function listRestrictedItems(context) {
  const { firestore, reader } = context;
  const [users, tournaments] = await Promise.all([
    reader.listDocuments(firestore.collection('users').where('suspendedAt', '>', 0).orderBy('suspendedAt', 'desc')),
    reader.listDocuments(firestore.collection('tournaments').where('isHidden', '==', true)),
  ]);
  const targets = [
    ...users.filter((user) => !user.deletedAt).map(({ id }) => ({ targetType: 'profile', targetId: id })),
    ...tournaments.map(({ id }) => ({ targetType: 'tournament', targetId: id })),
  ];
  return Promise.all(targets.map((target) => buildItem(context, target, { allowedActionNames: UNDO_ACTION_NAMES })));
}

/** Everything that the console shows. Reports and held stories come oldest first, and the history newest first. */
export const getModerationQueues = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireModerator,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const reportsRef = context.firestore.collection('reports');
    const [reported, held, handled, restricted, auditEntries] = await Promise.all([
      listReportedItems(context, reportsRef.where('state', '==', 'open').orderBy('createdAt').limit(WAITING_LIMIT)),
      listHeldItems(context),
      listReportedItems(context, reportsRef.orderBy('handledAt', 'desc').limit(HISTORY_LIMIT)),
      listRestrictedItems(context),
      listAuditEntries(context, HISTORY_LIMIT),
    ]);
    const isClosed = ({ reports }) => reports.every(({ state }) => state !== 'open');
    return { reported, held, handled: handled.filter(isClosed), restricted, auditEntries };
  },
};
