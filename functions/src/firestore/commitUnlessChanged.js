import { GRPC_STATUS } from './grpcStatus.js';

const FAILED_PRECONDITION_STATUSES = [GRPC_STATUS.ALREADY_EXISTS, GRPC_STATUS.FAILED_PRECONDITION];

/** Commits `batch`. Resolves to `false` if a document has changed since the read that its precondition names. */
export async function commitUnlessChanged(batch) {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (!FAILED_PRECONDITION_STATUSES.includes(error.code)) throw error;
    return false;
  }
}
