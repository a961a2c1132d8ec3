import { runInTransaction } from '../../../src/firestore/runInTransaction.js';
import { backend } from '../backend.js';

export const isStored = async (url) => (await backend.services.mediaStore.findFile(url)) !== null;

/** `applyDecision` is `approveMedia` or `rejectMedia`. */
export const decideMedia = (applyDecision, target) =>
  runInTransaction({ ...backend.services, now: Date.now() }, (context) => applyDecision(context, target));
