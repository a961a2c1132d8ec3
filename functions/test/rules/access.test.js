import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { after, test } from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACCESS_TABLE } from './accessTable.js';
import { createRulesFixture, isAllowed, ROLES, RULES } from './createRulesFixture.js';

const { firestoreByRole, seedDocuments, close } = await createRulesFixture();
after(close);

function listDocuments(firestore, { path, filter }) {
  const constraints = filter ? [where(filter[0], '==', filter[1])] : [];
  return getDocsFromServer(query(collection(firestore, posix.dirname(path)), ...constraints));
}

const OPERATIONS = {
  create: (firestore, { path, data }) => setDoc(doc(firestore, path), data),
  get: (firestore, { path }) => getDocFromServer(doc(firestore, path)),
  list: listDocuments,
  update: (firestore, { path, data }) => updateDoc(doc(firestore, path), data),
  delete: (firestore, { path }) => deleteDoc(doc(firestore, path)),
};

async function listAllowedRoles(operation, buildDocument) {
  const outcomes = await Promise.all(
    ROLES.map((role) => isAllowed(OPERATIONS[operation](firestoreByRole[role], buildDocument(role)))),
  );
  return ROLES.filter((_role, index) => outcomes[index]);
}

/** Tries `create` while the documents do not exist, and the other operations once they do. */
async function measureAccess(buildDocument) {
  const access = { create: await listAllowedRoles('create', buildDocument) };
  const documents = ROLES.map(buildDocument).filter(({ isSeeded }) => !isSeeded);
  await seedDocuments(documents.map(({ path, data }) => [path, data]));
  for (const operation of ['get', 'list', 'update', 'delete']) {
    access[operation] = await listAllowedRoles(operation, buildDocument);
  }
  return access;
}

for (const { name, buildDocument, access } of ACCESS_TABLE) {
  test(`${name}: only the listed roles have access`, async () => {
    const expectedAccess = { create: [], get: [], list: [], update: [], delete: [], ...access };

    assert.deepEqual(await measureAccess(buildDocument), expectedAccess);
  });
}

test('every collection that the rules name has a row in the access table', () => {
  const matchedNames = [...RULES.matchAll(/match \S*\/(\w+)\/\{\w+\} /g)].map(([, name]) => name);
  const listedNames = RULES.match(/collection in \[(.*?)\]/s)[1].match(/\w+/g);
  const testedNames = ACCESS_TABLE.flatMap(({ buildDocument }) => buildDocument('member').path.split('/'));

  assert.deepEqual(
    [...matchedNames, ...listedNames].filter((name) => !testedNames.includes(name)),
    [],
  );
});
