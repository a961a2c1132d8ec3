import { createObjectSchema } from '@cupside/domain';
import { markUserDeleted } from '../../deletion/markUserDeleted.js';
import { runInTransaction } from '../../firestore/runInTransaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireIdToken } from '../authorization.js';

/** Open to guests and suspended users. A repeat succeeds without effect, so no receipt has to outlive the account. */
export const deleteAccount = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireIdToken,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { userId } = context;
    await runInTransaction(context, async (transactionContext) => {
      const hasChanged = await markUserDeleted(transactionContext, userId);
      if (hasChanged) enqueueJob(transactionContext, 'deleteUserData', { userId });
    });
  },
};
