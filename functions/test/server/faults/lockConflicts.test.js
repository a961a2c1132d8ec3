import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runInTransaction } from '../../../src/firestore/runInTransaction.js';
import { backend } from '../backend.js';

const { firestore } = backend;

/** What the SDK throws from a query whose transaction lost a lock conflict. A real conflict takes 10 s to get there. */
const createLostConflictError = () =>
  Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), { code: 3 });

test('a transaction that is aborted during a query runs again and commits', async () => {
  const collectionRef = firestore.collection(randomUUID());
  let attemptCount = 0;

  await runInTransaction({ firestore }, async ({ transaction }) => {
    attemptCount += 1;
    if (attemptCount === 1) throw createLostConflictError();
    transaction.create(collectionRef.doc('result'), { attemptCount });
  });

  assert.deepEqual(await backend.readDocument(`${collectionRef.path}/result`), { attemptCount: 2 });
});

test('another invalid argument is not retried', async () => {
  let attemptCount = 0;

  const transactionPromise = runInTransaction({ firestore }, async ({ transaction }) => {
    attemptCount += 1;
    await transaction.get(firestore.doc('users/__reserved__'));
  });

  await assert.rejects(transactionPromise, { code: 3 });
  assert.equal(attemptCount, 1);
});
