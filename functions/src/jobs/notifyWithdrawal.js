import { isAwarded } from '@cupside/domain';
import { getMatchesRef, getTeamsRef } from '../firestore/refs.js';
import { deliverNotification } from '../notifications/deliverNotification.js';
import { isFollowedMatch } from '../notifications/matchSummaries.js';

/** One message for each follower of the forfeited `params.matchIds`. A withdrawal that was undone sends nothing. */
export async function notifyWithdrawal(context) {
  const { firestore, reader, params, jobId } = context;
  const [team, ...matches] = await reader.findDocuments([
    getTeamsRef(firestore, params).doc(params.teamId),
    ...params.matchIds.map((id) => getMatchesRef(firestore, params).doc(id)),
  ]);
  const forfeitedMatches = matches.filter((match) => match && isAwarded(match));
  if (!team?.isWithdrawn) return;

  const fields = { id: `withdrawal-${jobId}`, type: 'withdrawal', teamId: team.id, teamName: team.name };
  await deliverNotification(context, {
    category: 'results',
    buildFields: (onlyTeamId) => (forfeitedMatches.some((match) => isFollowedMatch(match, onlyTeamId)) ? fields : null),
  });
}
