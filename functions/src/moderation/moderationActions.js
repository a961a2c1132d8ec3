import { isTournamentOpen } from '@cupside/domain';
import { getTournamentRef, getUserRef } from '../firestore/refs.js';
import { updateUserProfile } from '../firestore/updateUserProfile.js';
import { approveMedia, rejectMedia, removeMedia } from '../media/mediaDecisions.js';
import { findHeldPhoto } from './targetState.js';

const getShortId = (id) => id.slice(0, 4).toUpperCase();
const getNeutralNames = (user) => ({ firstName: 'Player', lastName: getShortId(user.playerId) });
const getNeutralTournamentName = (tournament) => `Tournament ${getShortId(tournament.id)}`;

const isProfile = ({ target, user }) => target.targetType === 'profile' && Boolean(user);
const isTournament = ({ target, tournament }) => target.targetType === 'tournament' && Boolean(tournament);
const isHeldPhoto = (state, photoId) =>
  isProfile(state) && Boolean(photoId) && findHeldPhoto(state.user)?.id === photoId;

function hasNeutralNames(user) {
  const { firstName, lastName } = getNeutralNames(user);
  return user.firstName === firstName && user.lastName === lastName;
}

function getMediaTarget({ story, user }, photoId) {
  return story
    ? { kind: 'story', tournamentId: story.tournamentId, storyId: story.id }
    : { kind: 'profilePhoto', userId: user.id, photoId };
}

function updateTournament({ firestore, transaction }, { tournament }, changes) {
  transaction.update(getTournamentRef(firestore, { tournamentId: tournament.id }), changes);
}

function updateUser({ firestore, transaction }, { user }, changes) {
  transaction.update(getUserRef(firestore, user.id), changes);
}

/**
 * Each action's `isAvailable(state, { moderatorId, photoId })` and `applyAction(context, state)`, where `state` comes
 * from `loadTargetState`. `getReportState(state)` gives the state in which it leaves the target's open reports.
 */
export const MODERATION_ACTIONS = {
  dismissReports: {
    isAvailable: ({ openReports }) => openReports.length > 0,
    applyAction: () => {},
    getReportState: () => 'dismissed',
  },
  approveMedia: {
    isAvailable: (state, { photoId }) => state.story?.moderation === 'pending' || isHeldPhoto(state, photoId),
    applyAction: (context, state) => approveMedia(context, getMediaTarget(state, context.params.photoId)),
    getReportState: () => 'open',
  },
  removeMedia: {
    isAvailable: (state, { photoId }) =>
      state.story ? state.story.moderation !== 'rejected' : isHeldPhoto(state, photoId),
    applyAction: (context, state) => rejectMedia(context, getMediaTarget(state, context.params.photoId)),
    // Nobody has seen a held profile photo, so the profile's reports are about something else.
    getReportState: ({ story }) => (story ? 'actioned' : 'open'),
  },
  resetName: {
    isAvailable: (state) => isProfile(state) && !hasNeutralNames(state.user),
    applyAction: (context, { user }) => updateUserProfile(context, user.id, getNeutralNames(user)),
    getReportState: () => 'actioned',
  },
  resetPhoto: {
    isAvailable: (state) => isProfile(state) && Boolean(state.user.photoUrl),
    applyAction: (context, state) => removeMedia(context, getMediaTarget(state)),
    getReportState: () => 'actioned',
  },
  resetTournamentName: {
    isAvailable: (state) => isTournament(state) && state.tournament.name !== getNeutralTournamentName(state.tournament),
    applyAction: (context, state) =>
      updateTournament(context, state, { name: getNeutralTournamentName(state.tournament) }),
    getReportState: () => 'actioned',
  },
  hideTournament: {
    isAvailable: (state) => isTournament(state) && !state.tournament.isHidden,
    applyAction: (context, state) => updateTournament(context, state, { isHidden: true, isListed: false }),
    getReportState: () => 'actioned',
  },
  unhideTournament: {
    isAvailable: (state) => isTournament(state) && state.tournament.isHidden,
    applyAction: (context, state) =>
      updateTournament(context, state, { isHidden: false, isListed: isTournamentOpen(state.tournament) }),
    getReportState: () => 'open',
  },
  suspendUser: {
    isAvailable: ({ user }, { moderatorId }) => Boolean(user) && !user.suspendedAt && user.id !== moderatorId,
    applyAction: (context, state) => updateUser(context, state, { suspendedAt: context.now }),
    // A suspension hides the user's profile and stories, but leaves their tournament listed.
    getReportState: (state) => (isTournament(state) ? 'open' : 'actioned'),
  },
  unsuspendUser: {
    isAvailable: ({ user }) => Boolean(user?.suspendedAt),
    applyAction: (context, state) => updateUser(context, state, { suspendedAt: null }),
    getReportState: () => 'open',
  },
};

export function listAvailableActionNames(state, options) {
  return Object.keys(MODERATION_ACTIONS).filter((name) => MODERATION_ACTIONS[name].isAvailable(state, options));
}
