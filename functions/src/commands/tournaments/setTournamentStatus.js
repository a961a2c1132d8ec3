import {
  createEnumSchema,
  createObjectSchema,
  getStatusChanges,
  idSchema,
  isOwnerTransition,
  isTournamentOpen,
  STATUS_TRANSITIONS,
} from '@cupside/domain';
import { listLiveMatches } from '../../firestore/matchRecords.js';
import { getMatchesRef, getTournamentRef } from '../../firestore/refs.js';
import { prepareRequestDeletion } from '../../firestore/tournamentClosure.js';
import { requireOrganizer, requireOwner } from '../authorization.js';

/** A transition depends only on the live matches, and on whether any match exists. */
async function listRelevantMatches(context) {
  const { firestore, reader, params } = context;
  const liveMatches = await listLiveMatches(context, params);
  return liveMatches.length > 0 ? liveMatches : reader.listDocuments(getMatchesRef(firestore, params).limit(1));
}

export const setTournamentStatus = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, transition: createEnumSchema(STATUS_TRANSITIONS) }),
  authorizeCaller(context) {
    requireOrganizer(context);
    if (isOwnerTransition({ tournament: context.tournament, transition: context.params.transition })) {
      requireOwner(context);
    }
  },
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, tournament, params } = context;
    const matches = await listRelevantMatches(context);
    const changes = getStatusChanges({ tournament, transition: params.transition, matches });
    const deleteRequests = isTournamentOpen(changes) ? null : await prepareRequestDeletion(context, params);

    deleteRequests?.();
    transaction.update(getTournamentRef(firestore, params), changes);
  },
};
