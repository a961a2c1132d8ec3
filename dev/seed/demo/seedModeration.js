import { setModeratorRole } from '../../../functions/src/moderation/setModeratorRole.js';
import { buildProfileTarget, buildTournamentTarget, sendReport } from '../moderation.js';
import { addFollower, createTournament, DEMO_POSITION, getDateFromToday } from '../tournaments.js';

/** The moderator login gets its role, and a spammer's profile and tournament wait in the console. */
export async function seedModeration({ environment, services, clients, registerUser, league, notes }) {
  const { organizer, captain, player, moderator } = clients;
  await setModeratorRole(services, { email: moderator.user.email, isModerator: true });

  const spammer = await registerUser({ firstName: 'Best', lastName: 'Betting Tips', email: 'tips@example.com' });
  await addFollower(organizer, spammer, league.tournamentId);
  const { tournamentId } = await createTournament(spammer, {
    name: 'Win Big Cash Cup',
    town: 'Marsh End',
    lat: DEMO_POSITION.lat + 0.12,
    lng: DEMO_POSITION.lng + 0.12,
    startDate: getDateFromToday(30),
    endDate: getDateFromToday(31),
    teamCount: 0,
    hasFixtures: false,
  });

  const tournamentTarget = buildTournamentTarget({ tournamentId });
  await sendReport(captain, tournamentTarget, { reason: 'fake', note: 'There is no pitch there.' });
  await sendReport(player, tournamentTarget);
  await sendReport(organizer, buildProfileTarget(spammer), { note: 'The name is an advert.' });

  notes.push(`\nModerator console: ${environment.httpFunctionUrl}/console`);
}
