import { createReader } from './createReader.js';

/** Calls `execute` with a copy of `context` whose `transaction` and `reader` belong to a new transaction. */
export function runInTransaction(context, execute) {
  const { firestore } = context;
  return firestore.runTransaction((transaction) =>
    execute({ ...context, transaction, reader: createReader(firestore, transaction) }),
  );
}
