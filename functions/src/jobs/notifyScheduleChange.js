import { getScheduleNotificationType, isScheduleRelevant, listRounds } from '@cupside/domain';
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
    const followedMatches = relevantMatches.filter((match) => isFollowedMatch(match, onlyTeamId));
    if (followedMatches.length === 0) return null;
    const fields = { id: `schedule-${jobId}`, type: getScheduleNotificationType(followedMatches) };
    if (followedMatches.length === 1)
      return { ...fields, match: summaries.find(({ id }) => id === followedMatches[0].id) };
    return { ...fields, matchCount: followedMatches.length, round: listRounds(followedMatches)[0] };
  }

  await deliverNotification(context, { category: 'reminders', buildFields });
}
