import {
  createEnumSchema,
  createObjectSchema,
  getStatusChanges,
  idSchema,
  isOwnerTransition,
  STATUS_TRANSITIONS,
} from '@cupside/domain';
import { getMatchesRef, getTournamentRef } from '../../firestore/refs.js';
import { requireOrganizer, requireOwner } from '../authorization.js';

export const setTournamentStatus = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, transition: createEnumSchema(STATUS_TRANSITIONS) }),
  authorizeCaller(context) {
    requireOrganizer(context);
    if (isOwnerTransition({ tournament: context.tournament, transition: context.params.transition })) {
      requireOwner(context);
    }
  },
  isQueued: true,
  async executeCommand({ firestore, transaction, reader, tournament, params }) {
    const matches = await reader.listDocuments(getMatchesRef(firestore, params));
    const changes = getStatusChanges({ tournament, transition: params.transition, matches });
    transaction.update(getTournamentRef(firestore, params), changes);
  },
};
