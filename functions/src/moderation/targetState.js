import { getDisplayName, getTargetKey, isStoryTarget } from '@cupside/domain';
import { getStoriesRef, getTournamentRef, getUserRef } from '../firestore/refs.js';

function findTournament({ firestore, reader }, target) {
  const tournamentId = target.targetType === 'tournament' ? target.targetId : target.tournamentId;
  return tournamentId ? reader.findDocument(getTournamentRef(firestore, { tournamentId })) : null;
}

function findStory({ firestore, reader }, target) {
  return isStoryTarget(target) ? reader.findDocument(getStoriesRef(firestore, target).doc(target.targetId)) : null;
}

function getResponsibleUserId({ target, story, tournament, reports }) {
  if (target.targetType === 'profile') return target.targetId;
  if (target.targetType === 'tournament') return tournament?.organizerId;
  // An author who deletes a reported story can still be suspended for it.
  return story?.authorId ?? reports[0]?.targetUserId;
}

/** `{ target, story, tournament, user, reports, openReports }`. `user` is the author, the profile's owner or the organizer. */
export async function loadTargetState(context, { targetType, targetId, tournamentId = null }) {
  const { firestore, reader } = context;
  const target = { targetType, targetId, tournamentId };
  const [story, tournament, reports] = await Promise.all([
    findStory(context, target),
    findTournament(context, target),
    reader.listDocuments(firestore.collection('reports').where('targetKey', '==', getTargetKey(target))),
  ]);
  const userId = getResponsibleUserId({ target, story, tournament, reports });
  const user = userId ? await reader.findDocument(getUserRef(firestore, userId)) : null;
  return {
    target,
    story,
    tournament,
    user: user?.deletedAt ? null : user,
    reports,
    openReports: reports.filter(({ state }) => state === 'open'),
  };
}

export const findHeldPhoto = (user) => (user?.photoSubmission?.moderation === 'pending' ? user.photoSubmission : null);

/** What the console shows of a target. It names no reporter and holds no e-mail address. */
export function describeTarget({ target, story, tournament, user, reports }) {
  return {
    target,
    user: user && { name: getDisplayName(user), photoUrl: user.photoUrl, isSuspended: Boolean(user.suspendedAt) },
    tournament: tournament && { name: tournament.name, town: tournament.town, isHidden: tournament.isHidden },
    story: story && { mediaUrl: story.mediaUrl, previewUrl: story.previewUrl, moderation: story.moderation },
    reports: reports
      .map(({ reason, note, state, createdAt }) => ({ reason, note, state, createdAt }))
      .sort((first, second) => second.createdAt - first.createdAt),
  };
}
