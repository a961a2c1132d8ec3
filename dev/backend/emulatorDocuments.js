import { HOST } from '../environment.js';

const getDocumentsName = (projectId) => `projects/${projectId}/databases/(default)/documents`;

async function postToEmulator({ ports, projectId }, methodName, body) {
  const response = await fetch(`http://${HOST}:${ports.firestore}/v1/${getDocumentsName(projectId)}:${methodName}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`methodName=${methodName} failed with status=${response.status}`);
  return response.json();
}

/**
 * `[{ path, fields, updateTime }]` in the REST API's format. A query without a collection id returns every document,
 * so a new collection cannot escape the scan.
 */
export async function listAllDocuments(environment) {
  const results = await postToEmulator(environment, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return results
    .filter(({ document }) => document)
    .map(({ document: { name, fields, updateTime } }) => ({ path: name.split('/documents/')[1], fields, updateTime }));
}

/** Writes the result of `listAllDocuments` to the project of `environment`. */
export function writeDocuments(environment, documents) {
  const writes = documents.map(({ path, fields }) => ({
    update: { name: `${getDocumentsName(environment.projectId)}/${path}`, fields },
  }));
  return postToEmulator(environment, 'commit', { writes });
}

export async function deleteAllDocuments({ ports, projectId }) {
  const url = `http://${HOST}:${ports.firestore}/emulator/v1/${getDocumentsName(projectId)}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing projectId=${projectId} failed with status=${response.status}`);
}
