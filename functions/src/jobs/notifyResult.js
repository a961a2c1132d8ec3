import { hasResult, listNotificationScorers } from '@cupside/domain';
import { getMatchRecordsRef } from '../firestore/refs.js';
import { deliverMatchNotification } from '../notifications/deliverMatchNotification.js';

export async function notifyResult(context) {
  const { firestore, reader, params } = context;
  const record = await reader.findDocument(getMatchRecordsRef(firestore, params).doc(params.matchId));
  if (!record || !hasResult(record.match)) return;

  // The id has the score, so a match that is resumed and finished again is reported again only if its score changed.
  const { match } = record;
  const fields = {
    id: `result-${params.tournamentId}-${match.id}-${match.homeScore}-${match.awayScore}`,
    type: 'result',
  };
  await deliverMatchNotification(context, { fields, match, scorers: listNotificationScorers(fields, record) });
}
