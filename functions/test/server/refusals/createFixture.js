import { createTournament } from '../../../../dev/seed/tournaments.js';
import { buildMembership } from '../../../src/firestore/memberships.js';
import { getMembershipsRef, getTeamsRef } from '../../../src/firestore/refs.js';

// The suspended and the deleted user are organizers, so only their account state can refuse them.
const ROLE_DEFINITIONS = {
  guest: { isGuest: true },
  guestMember: { isGuest: true, membership: { role: 'follower', state: 'approved' } },
  pending: { membership: { role: 'follower', state: 'pending' } },
  denied: { membership: { role: 'follower', state: 'denied' } },
  removed: { membership: { role: 'organizer', state: 'removed' } },
  member: { membership: { role: 'follower', state: 'approved' } },
  captain: { membership: { role: 'player', state: 'approved' } },
  otherCaptain: { membership: { role: 'player', state: 'approved' } },
  coOrganizer: { membership: { role: 'organizer', state: 'approved' } },
  otherOrganizer: {},
  moderator: { userFields: { isModerator: true } },
  suspended: { userFields: { suspendedAt: 1 }, membership: { role: 'organizer', state: 'approved' } },
  deleted: { userFields: { deletedAt: 1 }, membership: { role: 'organizer', state: 'approved' } },
};

async function createRoleClient(backend, tournamentId, { isGuest, userFields, membership }) {
  const client = await (isGuest ? backend.createGuestClient(userFields) : backend.createUserClient(userFields));
  if (membership) {
    await getMembershipsRef(backend.firestore, { tournamentId })
      .doc(client.userId)
      .set(buildMembership({ tournamentId, user: client.user, now: Date.now(), ...membership }));
  }
  return client;
}

/** Adds one client for each role to a tournament that `organizer` owns. */
async function addRoleClients(backend, { organizer, tournamentId, teams, venues, matches }) {
  const roleEntries = await Promise.all(
    Object.entries(ROLE_DEFINITIONS).map(async ([role, definition]) => [
      role,
      await createRoleClient(backend, tournamentId, definition),
    ]),
  );
  const clients = { organizer, signedOut: backend.createSignedOutClient(), ...Object.fromEntries(roleEntries) };

  const teamsRef = getTeamsRef(backend.firestore, { tournamentId });
  await teamsRef.doc(teams[0].id).update({ captainId: clients.captain.userId });
  await teamsRef.doc(teams[1].id).update({ captainId: clients.otherCaptain.userId });
  await createTournament(clients.otherOrganizer, { teamCount: 0, hasFixtures: false });

  return {
    backend,
    clients,
    tournamentId,
    teams,
    teamId: teams[0].id,
    playerId: teams[0].players[0].playerId,
    venueId: venues[0].id,
    match: matches[0],
  };
}

/** A league of two teams with fixtures, owned by `clients.organizer`, and one client for each role. */
export async function createFixture(backend) {
  const organizer = await backend.createUserClient();
  const tournament = await createTournament(organizer, { teamCount: 2, playersPerTeam: 2 });
  return addRoleClients(backend, { organizer, ...tournament });
}
