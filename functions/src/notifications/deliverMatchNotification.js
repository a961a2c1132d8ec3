import { getNotificationCategory } from '@cupside/domain';
import { getRosterRef } from '../firestore/refs.js';
import { deliverNotification } from './deliverNotification.js';
import { isFollowedMatch, loadMatchSummaries } from './matchSummaries.js';

async function nameScorers({ firestore, reader, params }, scorers) {
  const entries = await reader.findDocuments(
    scorers.map(({ playerId }) => getRosterRef(firestore, params).doc(playerId)),
  );
  return scorers.map((scorer, index) => ({ ...scorer, name: entries[index]?.name })).filter(({ name }) => name);
}

/** Delivers a notification about one `match`. `fields` has its `id` and `type`. */
export async function deliverMatchNotification(context, { fields, match, scorers = [] }) {
  const [[summary], namedScorers] = await Promise.all([
    loadMatchSummaries(context, [match]),
    nameScorers(context, scorers),
  ]);
  await deliverNotification(context, {
    category: getNotificationCategory(fields),
    buildFields: (onlyTeamId) => (isFollowedMatch(match, onlyTeamId) ? { ...fields, match: summary } : null),
    details: { scorers: namedScorers },
  });
}
