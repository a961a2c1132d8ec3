import { listAllDocuments } from '../../../../dev/backend/emulatorDocuments.js';

async function listAuthUsers(auth, pageToken) {
  const page = await auth.listUsers(1000, pageToken);
  const users = page.users.map((user) => ({ location: `auth/${user.uid}`, content: user }));
  return page.pageToken ? [...users, ...(await listAuthUsers(auth, page.pageToken))] : users;
}

/** The sorted paths of the Firestore documents and Auth users whose path or content contains one of `values`. */
export async function findTraces({ environment, services }, values) {
  const documents = (await listAllDocuments(environment)).map((content) => ({ location: content.path, content }));
  const records = [...documents, ...(await listAuthUsers(services.auth))];
  return records
    .filter(({ content }) => {
      const text = JSON.stringify(content);
      return values.some((value) => text.includes(value));
    })
    .map(({ location }) => location)
    .sort();
}
