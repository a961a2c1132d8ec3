import { createReader } from './createReader.js';
import { GRPC_STATUS } from './grpcStatus.js';

const MAX_ATTEMPT_COUNT = 10;

/**
 * When a query loses a lock conflict, the SDK resends it with the aborted transaction's id and reports the
 * INVALID_ARGUMENT reply, which it does not retry. Restoring ABORTED makes it start a new attempt.
 */
function restoreAbortedStatus(error) {
  const isAborted = error.code === GRPC_STATUS.INVALID_ARGUMENT && /transaction is invalid/i.test(error.message);
  return isAborted ? Object.assign(new Error(error.message, { cause: error }), { code: GRPC_STATUS.ABORTED }) : error;
}

/**
 * Calls `execute` with a copy of `context` whose `transaction` and `reader` belong to a new transaction, and calls it
 * again after a lock conflict.
 */
export function runInTransaction(context, execute) {
  const { firestore } = context;

  async function executeAttempt(transaction) {
    try {
      return await execute({ ...context, transaction, reader: createReader(firestore, transaction) });
    } catch (error) {
      throw restoreAbortedStatus(error);
    }
  }

  return firestore.runTransaction(executeAttempt, { maxAttempts: MAX_ATTEMPT_COUNT });
}
