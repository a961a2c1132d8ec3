import { computeMatchScore, isPlayed, listNotificationScorers, MAX_LIVE_DELAY_MS } from '@cupside/domain';
import { getMatchRecordsRef } from '../firestore/refs.js';
import { deliverMatchNotification } from '../notifications/deliverMatchNotification.js';

/** A goal that was undone, or that a stalled job reaches late, sends nothing. */
export async function notifyGoal(context) {
  const { firestore, reader, params, jobId, now } = context;
  if (now - params.editedAt > MAX_LIVE_DELAY_MS) return;
  const record = await reader.findDocument(getMatchRecordsRef(firestore, params).doc(params.matchId));
  if (!record || !isPlayed(record.match)) return;
  const goalIndex = record.events.findIndex(({ id, type }) => id === params.eventId && type === 'goal');
  if (goalIndex === -1) return;

  // Later goals may already be recorded.
  const score = computeMatchScore({ match: record.match, events: record.events.slice(0, goalIndex + 1) });
  const fields = { id: `goal-${jobId}`, type: 'goal', eventId: params.eventId };
  await deliverMatchNotification(context, {
    fields,
    match: { ...record.match, ...score },
    scorers: listNotificationScorers(fields, record),
  });
}
