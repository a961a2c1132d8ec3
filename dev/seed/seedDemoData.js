import { registerAccount } from './accounts.js';
import { seedDraft } from './demo/seedDraft.js';
import { seedGroups } from './demo/seedGroups.js';
import { seedKnockout } from './demo/seedKnockout.js';
import { seedLeague } from './demo/seedLeague.js';
import { seedLinks } from './demo/seedLinks.js';
import { seedMembers } from './demo/seedMembers.js';
import { seedModeration } from './demo/seedModeration.js';
import { seedNearbyTournaments } from './demo/seedNearbyTournaments.js';
import { seedNotifications } from './demo/seedNotifications.js';
import { seedStories } from './demo/seedStories.js';
import { TEST_LOGINS } from './testLogins.js';

// Each step receives the context, and the fields that it returns join the context of the later steps.
const SEED_STEPS = [
  seedLeague,
  seedKnockout,
  seedGroups,
  seedDraft,
  seedNearbyTournaments,
  seedMembers,
  seedLinks,
  seedNotifications,
  seedStories,
  seedModeration,
];

/** Resolves to the context's `notes`: lines that a step adds, to print under the test logins. */
export async function seedDemoData(environment, services) {
  const openClients = [];
  async function registerUser({ firstName, lastName, email = `${firstName}.${lastName}@example.com`.toLowerCase() }) {
    const client = await registerAccount(environment, { firstName, lastName, email });
    openClients.push(client);
    return client;
  }

  const context = { environment, services, registerUser, clients: {}, notes: [] };
  for (const login of TEST_LOGINS) context.clients[login.key] = await registerUser(login);
  for (const runStep of SEED_STEPS) Object.assign(context, await runStep(context));
  await Promise.all(openClients.map((client) => client.close()));
  return context.notes;
}
