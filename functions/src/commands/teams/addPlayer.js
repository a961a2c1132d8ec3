import {
  createObjectSchema,
  createRosterEntry,
  DomainError,
  idSchema,
  playerFields,
  requireOpenTournament,
} from '@cupside/domain';
import { getTeamCapacity, requireCapacity } from '../../firestore/capacity.js';
import { getPlayerRef, getRosterRef, getTeamsRef } from '../../firestore/refs.js';
import { requireTeamManager } from '../authorization.js';

const getTeamRef = ({ firestore, params }) => getTeamsRef(firestore, params).doc(params.teamId);

/** Adds a name-only player. The phone chooses `playerId`, so that queued goals can already refer to it. */
export const addPlayer = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema, playerId: idSchema, ...playerFields }),
  async authorizeCaller(context) {
    requireTeamManager(context, await context.reader.findDocument(getTeamRef(context)));
  },
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const playerRef = getPlayerRef(firestore, params.playerId);
    const rosterRef = getRosterRef(firestore, params);
    requireOpenTournament(tournament);
    await reader.requireDocument(getTeamRef(context), 'team-not-found');
    if (await reader.findDocument(playerRef))
      throw new DomainError('duplicate-id', `playerId=${params.playerId} is already in use`);
    await requireCapacity(context, getTeamCapacity(firestore, params));

    transaction.create(playerRef, { id: params.playerId, userId: null });
    transaction.create(rosterRef.doc(params.playerId), createRosterEntry(params));
  },
};
