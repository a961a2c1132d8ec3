import { registerAccount } from './accounts.js';
import { TEST_LOGINS } from './testLogins.js';
import { createTournament } from './tournaments.js';

/** Returns lines to print under the test logins. */
export async function seedDemoData(environment) {
  const clients = {};
  for (const login of TEST_LOGINS) clients[login.key] = await registerAccount(environment, login);
  await createTournament(clients.organizer, { teamCount: 9, playersPerTeam: 8 });
  await Promise.all(Object.values(clients).map((client) => client.close()));
  return [];
}
