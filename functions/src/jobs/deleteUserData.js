import { DELETION_STEPS } from '../deletion/deletionSteps.js';

/** Erases what `params.userId`, who is already marked as deleted, left elsewhere. */
export async function deleteUserData(context) {
  for (const executeStep of DELETION_STEPS) await executeStep(context, context.params.userId);
}
