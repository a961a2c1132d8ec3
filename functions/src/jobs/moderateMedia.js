import { logger } from 'firebase-functions';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { approveMedia, findPendingPreviewUrl, rejectMedia } from '../media/mediaDecisions.js';

const DECISIONS_BY_VERDICT = new Map([
  ['approved', approveMedia],
  ['rejected', rejectMedia],
]);

async function requestVerdict({ moderator, jobId }, previewUrl) {
  try {
    return await moderator.check(previewUrl);
  } catch (error) {
    // The vendor's message may contain the URL, which grants access to the file.
    logger.error(`Moderator.check failed in jobId=${jobId} with name=${error.name}`);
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
    // A human moderator's decision during the check stands.
    if (await findPendingPreviewUrl(transactionContext, target)) await applyVerdict(transactionContext, target);
  });
}
