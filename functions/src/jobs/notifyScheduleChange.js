import { getScheduleNotificationType, isScheduleRelevant } from '@cupside/domain';
import { getMatchesRef } from '../firestore/refs.js';
import { deliverNotification } from '../notifications/deliverNotification.js';
import { isFollowedMatch, loadMatchSummaries } from '../notifications/matchSummaries.js';

/** One message for each follower, about those of `params.matchIds` that they follow. */
export async function notifyScheduleChange(context) {
  const { firestore, reader, params, jobId, now } = context;
  const matches = await reader.findDocuments(params.matchIds.map((id) => getMatchesRef(firestore, params).doc(id)));
  const relevantMatches = matches.filter((match) => match && isScheduleRelevant(match, now));
  if (relevantMatches.length === 0) return;
  const summaries = await loadMatchSummaries(context, relevantMatches);

  function buildFields(onlyTeamId) {
    const followedSummaries = summaries.filter((summary) => isFollowedMatch(summary, onlyTeamId));
    if (followedSummaries.length === 0) return null;
    return {
      id: `schedule-${jobId}`,
      type: getScheduleNotificationType(followedSummaries),
      ...(followedSummaries.length === 1 ? { match: followedSummaries[0] } : { matchCount: followedSummaries.length }),
    };
  }

  await deliverNotification(context, { category: 'reminders', buildFields });
}
