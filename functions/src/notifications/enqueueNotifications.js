import { getEditTopic, hasResult } from '@cupside/domain';
import { enqueueJob } from '../jobs/enqueueJob.js';

const getJobScope = ({ params, userId }) => ({ tournamentId: params.tournamentId, actorId: userId });

/** Tells each follower of the new schedule of `matchIds` in one message. It only writes, so it can follow other writes. */
export function enqueueScheduleNotification(context, matchIds) {
  if (matchIds.length > 0) enqueueJob(context, 'notifyScheduleChange', { ...getJobScope(context), matchIds });
}

/** Tells each follower in one message of the results that the withdrawal of `params.teamId` has awarded. */
export function enqueueWithdrawalNotification(context, { recordsById, changedRecords }) {
  const matchIds = changedRecords
    .filter(({ id, match }) => hasResult(match) && !hasResult(recordsById.get(id).match))
    .map(({ id }) => id);
  if (matchIds.length > 0)
    enqueueJob(context, 'notifyWithdrawal', { ...getJobScope(context), teamId: context.params.teamId, matchIds });
}

/** Tells followers of the `editMatch` command that turned `previousMatch` into `match`, if it has a topic. */
export function enqueueEditNotification(context, { previousMatch, match }) {
  const { edit, editedAt } = context.params;
  const topic = getEditTopic({ previousMatch, match, edit, editedAt, now: context.now });
  const jobParams = { ...getJobScope(context), matchId: match.id };
  if (topic === 'goal') enqueueJob(context, 'notifyGoal', { ...jobParams, eventId: edit.event.id, editedAt });
  if (topic === 'result') enqueueJob(context, 'notifyResult', jobParams);
  if (topic === 'schedule') enqueueScheduleNotification(context, [match.id]);
}
