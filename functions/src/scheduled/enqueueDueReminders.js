import { DAY_MS, getEffectiveKickoff, isReminderDue, MAX_DELAY_MINUTES, REMINDER_LEAD_MS } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { getTournamentRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

const CONCURRENCY = 20;

/** The marker is written with the job, so each match and kickoff gets one reminder however often the task runs. */
function enqueueReminder(context, match) {
  const { tournamentId, id: matchId } = match;
  const effectiveKickoff = getEffectiveKickoff(match);
  const tournamentRef = getTournamentRef(context.firestore, match);
  const markerRef = tournamentRef.collection('reminders').doc(`${matchId}-${effectiveKickoff}`);
  return runInTransaction(context, async (transactionContext) => {
    const [marker, tournament] = await transactionContext.reader.findDocuments([markerRef, tournamentRef]);
    if (marker || tournament.status !== 'active') return;
    transactionContext.transaction.create(markerRef, { deleteAt: Timestamp.fromMillis(effectiveKickoff + DAY_MS) });
    enqueueJob(transactionContext, 'notifyReminder', { tournamentId, matchId, effectiveKickoff });
  });
}

export async function enqueueDueReminders(services, now) {
  // A delay leaves `kickoff` unchanged, so the range starts at the longest delay.
  const { docs } = await services.firestore
    .collectionGroup('matches')
    .where('status', '==', 'scheduled')
    .where('kickoff', '>', now - MAX_DELAY_MINUTES * 60_000)
    .where('kickoff', '<=', now + REMINDER_LEAD_MS)
    .get();
  const dueMatches = docs.map((snapshot) => snapshot.data()).filter((match) => isReminderDue(match, now));
  await pMap(dueMatches, (match) => enqueueReminder({ ...services, now }, match), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
}
