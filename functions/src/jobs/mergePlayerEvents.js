import { movePlayerEvents } from '../firestore/playerMerges.js';

/** `params` is `{ tournamentId, sourcePlayerId }`. */
export function mergePlayerEvents(context) {
  return movePlayerEvents(context, context.params);
}
