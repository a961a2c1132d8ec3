import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { recordHomeGoals } from '../../dev/seed/members.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { signInWithCode } from './signInSteps.js';

/** A guest client who has scored 2 goals in a new tournament. */
export async function createScoringGuest(backend) {
  const [organizer, guest] = await Promise.all([backend.createUserClient(), backend.createGuestClient()]);
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  await addRosterUser(backend, { tournamentId, teamId: matches[0].homeTeamId, user: guest.user });
  await recordHomeGoals(organizer, matches[0], [guest.user.playerId, guest.user.playerId]);
  await backend.waitForJobs({ tournamentId });
  return { guest, tournamentId };
}

/** Takes a guest's phone from the Profile tab to an entered sign-in code for `email`. */
export async function enterSignInCode(phone, backend, email) {
  await phone.tapTab('Profile');
  await phone.tapButton('I already have an account');
  await signInWithCode(phone, backend, email);
}
