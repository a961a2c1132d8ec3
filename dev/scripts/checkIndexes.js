import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HOST } from '../environment.js';
import { ROOT_DIRECTORY } from './directories.js';

/** Firestore appends `__name__` to every index itself. */
function formatIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

function listDeclaredIndexes() {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json')));
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  return [...indexes, ...singleFieldIndexes].map(formatIndex);
}

/** The emulator reports the indexes that its queries would need in production, apart from the automatic ones. */
async function fetchUsedIndexes({ ports, projectId }) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The emulator answered indexUsage with status=${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => formatIndex({ ...index, collectionGroup: index.name.split('/').at(-3) }));
}

/** The emulator runs a query that has no index, and production refuses it. */
export async function checkIndexes(environment) {
  const declaredIndexes = listDeclaredIndexes();
  const usedIndexes = await fetchUsedIndexes(environment);
  const missingIndexes = usedIndexes.filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks indexes that the tests needed:\n${missingIndexes.join('\n')}`);
  }
  console.log(`firestore.indexes.json has all ${usedIndexes.length} indexes that the tests needed.`);
}
