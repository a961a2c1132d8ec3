import { getEffectiveKickoff, isScheduleRelevant } from '@cupside/domain';
import { getMatchesRef } from '../firestore/refs.js';
import { deliverMatchNotification } from '../notifications/deliverMatchNotification.js';

export async function notifyReminder(context) {
  const { firestore, reader, params, jobId, now } = context;
  const match = await reader.findDocument(getMatchesRef(firestore, params).doc(params.matchId));
  if (!match || !isScheduleRelevant(match, now) || getEffectiveKickoff(match) !== params.effectiveKickoff) return;
  await deliverMatchNotification(context, { fields: { id: `reminder-${jobId}`, type: 'reminder' }, match });
}
