export const UPDATE_PLATFORMS = ['android', 'ios'];

/**
 * A channel is what one platform and runtime version receives: `{ updateId, part, contentHistory }`. `part` is the
 * signed manifest or directive. `contentHistory` lists the files of the recent updates, the current one last.
 */
export function getChannelRef(firestore, { platform, runtimeVersion }) {
  return firestore.collection('updateChannels').doc(`${platform}-${runtimeVersion}`);
}
