import { addFollower } from '../tournaments.js';

const REQUESTER_NAMES = [
  { firstName: 'Aisha', lastName: 'Begum' },
  { firstName: 'Callum', lastName: 'Reid' },
];

/** The test logins follow the league and the cup, and three requests wait in the draft. */
export async function seedMembers({ clients, registerUser, league, knockout, draft }) {
  const { organizer, captain, player, moderator } = clients;
  for (const client of [captain, player, moderator]) await addFollower(organizer, client, league.tournamentId);
  for (const client of [captain, player]) await addFollower(organizer, client, knockout.tournamentId);

  await player.runCommand('requestAccess', { tournamentId: draft.tournamentId });
  for (const names of REQUESTER_NAMES) {
    const requester = await registerUser(names);
    await requester.runCommand('requestAccess', { tournamentId: draft.tournamentId });
  }
}
