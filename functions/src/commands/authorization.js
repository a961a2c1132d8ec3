import { DomainError, isTeamManager } from '@cupside/domain';

export function allowAnyCaller() {}

export function requireIdToken({ userId }) {
  if (!userId) throw new DomainError('sign-in-required', 'the request has no ID token');
}

/** An ID token outlives suspension and deletion, so the user document decides. */
export function requireExistingUser({ userId, user }) {
  if (!user || user.deletedAt) throw new DomainError('sign-in-required', `userId=${userId} has no account`);
}

export function requireActiveUser({ userId, user }) {
  requireExistingUser({ userId, user });
  if (user.suspendedAt) throw new DomainError('account-suspended', `userId=${userId} is suspended`);
}

export function requireRegisteredUser(context) {
  requireActiveUser(context);
  if (context.user.isGuest) throw new DomainError('registration-required', `userId=${context.userId} is a guest`);
}

export function requireAcceptedRules(context) {
  requireRegisteredUser(context);
  if (!context.user.rulesAcceptedAt) {
    throw new DomainError('rules-not-accepted', `userId=${context.userId} has no rulesAcceptedAt`);
  }
}

export function requireMember(context) {
  requireActiveUser(context);
  if (context.membership?.state !== 'approved') {
    throw new DomainError(
      'access-required',
      `userId=${context.userId} is not a member of tournamentId=${context.params.tournamentId}`,
    );
  }
}

export function requireOrganizer(context) {
  requireMember(context);
  if (context.membership.role !== 'organizer') {
    throw new DomainError('organizer-required', `userId=${context.userId} has role=${context.membership.role}`);
  }
}

export function requireOwner(context) {
  requireOrganizer(context);
  if (context.tournament.organizerId !== context.userId) {
    throw new DomainError(
      'owner-required',
      `userId=${context.userId} does not own tournamentId=${context.tournament.id}`,
    );
  }
}

export function requireTeamManager(context, team) {
  requireMember(context);
  if (!isTeamManager({ team, userId: context.userId, isOrganizer: context.membership.role === 'organizer' })) {
    throw new DomainError('captain-required', `userId=${context.userId} does not manage teamId=${team?.id}`);
  }
}

export function requireModerator(context) {
  requireRegisteredUser(context);
  if (!context.user.isModerator)
    throw new DomainError('moderator-required', `userId=${context.userId} is not a moderator`);
}
