import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../functions/src/firestore/runInTransaction.js';
import { buildUser, createUser } from '../../functions/src/firestore/users.js';
import { readTestEnvironment } from '../scripts/readEnvironment.js';
import { createAdminServices } from './createAdminServices.js';
import { createClient } from './createClient.js';
import { waitUntil } from './waitUntil.js';

/** Access to the running test stack. Tests share one database, and stay apart by creating their own users and tournaments. */
export function createTestBackend() {
  const environment = readTestEnvironment();
  const services = createAdminServices(environment);
  const clients = [];

  function createSignedOutClient() {
    const client = createClient(environment);
    clients.push(client);
    return client;
  }

  /** A signed-in client whose user is written directly, which is faster than the e-mailed code. */
  async function createUserClient(fields) {
    const id = randomUUID();
    const user = buildUser({
      id,
      playerId: randomUUID(),
      now: Date.now(),
      firstName: 'Martin',
      lastName: 'Hale',
      email: `${id}@example.com`,
      isGuest: false,
      ...fields,
    });
    await runInTransaction(services, async (context) => createUser(context, user));
    const client = createSignedOutClient();
    await client.api.signInWithToken(await services.auth.createCustomToken(id));
    return { ...client, userId: id, user };
  }

  return {
    environment,
    services,
    firestore: services.firestore,
    createSignedOutClient,
    createUserClient,
    createGuestClient: (fields) =>
      createUserClient({ firstName: '', lastName: '', email: null, isGuest: true, ...fields }),
    readDocument: async (path) => (await services.firestore.doc(path).get()).data() ?? null,
    /** Waits until no job with these params is left, for example `{ tournamentId }`. */
    async waitForJobs(params) {
      const jobsQuery = Object.entries(params).reduce(
        (query, [name, value]) => query.where(`params.${name}`, '==', value),
        services.firestore.collection('jobs'),
      );
      await waitUntil(async () => (await jobsQuery.limit(1).get()).empty);
    },
    closeClients: () => Promise.all(clients.splice(0).map((client) => client.close())),
  };
}
