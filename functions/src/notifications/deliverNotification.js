import pMap from 'p-map';
import { getTournamentRef } from '../firestore/refs.js';
import { logError } from '../logError.js';
import { buildPushPayload } from './buildPushPayload.js';
import { buildInboxEntry, createInboxEntries } from './inbox.js';
import { readRecipientPages } from './recipients.js';

const PUSH_CONCURRENCY = 100;

/** A failed push is not retried: it would arrive stale, and the inbox already holds the entry. */
async function sendPush({ pushGateway, tournament }, { user, entry }, details) {
  try {
    await pushGateway.send(user.id, buildPushPayload({ user, entry, details, timeZone: tournament.timeZone }));
  } catch (error) {
    logError('Push failed', error, { notificationId: entry.id });
  }
}

/**
 * Writes a notification to its recipients' inboxes and pushes it. A `category` of `null` reaches every member's inbox
 * and is never pushed. `buildFields(onlyTeamId)` returns the entry's fields, or `null` to skip that recipient.
 */
export async function deliverNotification(jobContext, { category, buildFields, details = {} }) {
  const { firestore, reader, pushGateway, params } = jobContext;
  const tournament = await reader.findDocument(getTournamentRef(firestore, params));
  if (category && tournament.status === 'cancelled') return;
  const context = { ...jobContext, tournament };
  const writeErrors = [];

  // Pages stream into the pool of sends, so a slow send delays neither its page nor the next one.
  async function* writePages() {
    for await (const recipients of readRecipientPages(context, category)) {
      const deliveries = recipients.flatMap(({ user, onlyTeamId }) => {
        const fields = buildFields(onlyTeamId);
        return fields ? [{ user, entry: buildInboxEntry(context, fields) }] : [];
      });
      writeErrors.push(...(await createInboxEntries(firestore, deliveries)));
      if (category && pushGateway) yield* deliveries;
    }
  }

  await pMap(writePages(), (delivery) => sendPush(context, delivery, details), { concurrency: PUSH_CONCURRENCY });
  if (writeErrors.length > 0) {
    throw new AggregateError(writeErrors, `failedWriteCount=${writeErrors.length} in tournamentId=${tournament.id}`);
  }
}
