import { runInTransaction } from '../firestore/runInTransaction.js';
import { logError } from '../logError.js';
import { approveMedia, findPendingPreviewUrl, rejectMedia } from '../media/mediaDecisions.js';

const DECISIONS_BY_VERDICT = new Map([
  ['approved', approveMedia],
  ['rejected', rejectMedia],
]);

async function requestVerdict({ moderator, jobId }, previewUrl) {
  try {
    return await moderator.check(previewUrl);
  } catch (error) {
    logError('Moderator.check failed', error, { jobId });
    return null;
  }
}

/** Without a Moderator, or without a verdict from it, the media stays pending for a human moderator. */
export async function moderateMedia(context) {
  const { moderator, params: target } = context;
  const previewUrl = await findPendingPreviewUrl(context, target);
  if (!moderator || !previewUrl) return;
  const applyVerdict = DECISIONS_BY_VERDICT.get(await requestVerdict(context, previewUrl));
  if (!applyVerdict) return;

  await runInTransaction(context, async (transactionContext) => {
    // A human moderator's decision during the check stands, and a verdict applies only to the checked file.
    if ((await findPendingPreviewUrl(transactionContext, target)) === previewUrl)
      await applyVerdict(transactionContext, target);
  });
}
