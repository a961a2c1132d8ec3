// Each set maps the roles that a command refuses to the expected error code.
// `createFixture` has a client for every role named here.

export const PUBLIC = {};

export const ACTIVE_USERS_ONLY = {
  signedOut: 'sign-in-required',
  deleted: 'sign-in-required',
  suspended: 'account-suspended',
};

export const REGISTERED_USERS_ONLY = {
  ...ACTIVE_USERS_ONLY,
  guest: 'registration-required',
  guestMember: 'registration-required',
};

export const MEMBERS_ONLY = {
  ...ACTIVE_USERS_ONLY,
  guest: 'access-required',
  pending: 'access-required',
  denied: 'access-required',
  removed: 'access-required',
  otherOrganizer: 'access-required',
};

/** For a command on `fixture.teamId`, whose captain is `captain`. */
export const TEAM_MANAGERS_ONLY = {
  ...MEMBERS_ONLY,
  guestMember: 'captain-required',
  member: 'captain-required',
  otherCaptain: 'captain-required',
};

export const ORGANIZERS_ONLY = {
  ...MEMBERS_ONLY,
  guestMember: 'organizer-required',
  member: 'organizer-required',
  captain: 'organizer-required',
};

export const OWNER_ONLY = { ...ORGANIZERS_ONLY, coOrganizer: 'owner-required' };

export const MODERATORS_ONLY = {
  ...REGISTERED_USERS_ONLY,
  member: 'moderator-required',
  organizer: 'moderator-required',
};
