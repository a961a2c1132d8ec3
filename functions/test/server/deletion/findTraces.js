import { HOST } from '../../../../dev/environment.js';

/** A query without a collection id returns every document, so a new collection cannot escape the scan. */
async function listAllDocuments({ ports, projectId }) {
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  if (!response.ok) throw new Error(`runQuery failed with status=${response.status}`);
  return (await response.json())
    .filter(({ document }) => document)
    .map(({ document }) => ({ location: document.name.split('/documents/')[1], content: document }));
}

async function listAuthUsers(auth, pageToken) {
  const page = await auth.listUsers(1000, pageToken);
  const users = page.users.map((user) => ({ location: `auth/${user.uid}`, content: user }));
  return page.pageToken ? [...users, ...(await listAuthUsers(auth, page.pageToken))] : users;
}

/** The sorted paths of the Firestore documents and Auth users whose path or content contains one of `values`. */
export async function findTraces({ environment, services }, values) {
  const records = [...(await listAllDocuments(environment)), ...(await listAuthUsers(services.auth))];
  return records
    .filter(({ content }) => {
      const text = JSON.stringify(content);
      return values.some((value) => text.includes(value));
    })
    .map(({ location }) => location)
    .sort();
}
