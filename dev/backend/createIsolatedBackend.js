import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { dispatchCommand } from '../../functions/src/commands/dispatchCommand.js';
import { runInTransaction } from '../../functions/src/firestore/runInTransaction.js';
import { buildUser, createUser } from '../../functions/src/firestore/users.js';
import { listUploads } from '../fakes/createMediaRouter.js';
import { listAllDocuments } from './emulatorDocuments.js';

function createMemoryMediaStore(filesByUrl) {
  return {
    findFile: async (url) => filesByUrl.get(url) ?? null,
    listUrls: async (ownerId) => [...filesByUrl.keys()].filter((url) => filesByUrl.get(url).ownerId === ownerId),
    listUploads: async (interval) => listUploads(filesByUrl, interval),
    remove: async (url) => void filesByUrl.delete(url),
  };
}

function createLocalClient({ services, filesByUrl }, userId) {
  const { firestore } = services;
  const sendEnvelope = (envelope) =>
    dispatchCommand(services, { envelope, userId, ipAddress: '127.0.0.1', now: Date.now() });
  return {
    userId,
    sendEnvelope,
    runCommand: (commandName, params, commandId = randomUUID()) => sendEnvelope({ commandId, commandName, params }),
    api: {
      async readSource({ path }) {
        const isDocument = path.split('/').length % 2 === 0;
        if (isDocument) return (await firestore.doc(path).get()).data();
        return (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
      },
      writeDocument: ({ path, fields }) => firestore.doc(path).set(fields),
    },
    mediaStore: {
      async upload({ contentType, byteCount = 1000 }) {
        const url = `https://media.example/${randomUUID()}`;
        filesByUrl.set(url, { ownerId: userId, contentType, byteCount, uploadedAt: Date.now() });
        return url;
      },
    },
  };
}

/**
 * A test backend on an empty emulator project of its own, whose commands run in this process. The project has no
 * triggers, so jobs wait until the test runs them and every write is the test's own.
 */
export function createIsolatedBackend(sharedBackend, { filesByUrl = new Map() } = {}) {
  const environment = { ...sharedBackend.environment, projectId: `demo-${randomUUID().slice(0, 8)}` };
  const firestore = getFirestore(initializeApp({ projectId: environment.projectId }, environment.projectId));
  const sentMails = [];
  const services = {
    ...sharedBackend.services,
    firestore,
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    mediaStore: createMemoryMediaStore(filesByUrl),
    moderator: { check: async () => 'approved' },
  };

  async function createUserClient(fields) {
    const id = randomUUID();
    const names = { firstName: 'Martin', lastName: 'Hale' };
    const identity = { id, playerId: randomUUID(), email: `${id}@example.com`, isGuest: false };
    const user = buildUser({ ...identity, ...names, now: Date.now(), ...fields });
    await runInTransaction(services, async (context) => createUser(context, user));
    return { ...createLocalClient({ services, filesByUrl }, id), user };
  }

  return {
    environment,
    services,
    firestore,
    filesByUrl,
    sentMails,
    createUserClient,
    createGuestClient: (fields) => createUserClient({ email: null, isGuest: true, ...fields }),
    createSignedOutClient: () => createLocalClient({ services, filesByUrl }, null),
    listDocuments: () => listAllDocuments(environment),
  };
}
