import { removeUserMedia } from '../media/removeUserMedia.js';
import { createAnonymousPlayers, detachPlayerId, moveEventsToAnonymousPlayers } from './anonymizePlayer.js';
import { deleteAuthUser } from './deleteAuthUser.js';
import { deleteUserDocuments } from './deleteUserDocuments.js';
import { leaveTournaments, revokeCreatedLinks } from './leaveTournaments.js';

/**
 * Each step takes `(context, userId)` and queries for what is left to do, so an interrupted deletion starts again from
 * the first. The roster entries lead to the events, so `deleteUserDocuments` must follow the move. The MediaStore is
 * last, so that its outage delays nothing else.
 */
export const DELETION_STEPS = [
  deleteAuthUser,
  leaveTournaments,
  revokeCreatedLinks,
  createAnonymousPlayers,
  moveEventsToAnonymousPlayers,
  detachPlayerId,
  deleteUserDocuments,
  removeUserMedia,
];
