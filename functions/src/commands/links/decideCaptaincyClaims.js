import {
  createObjectSchema,
  DomainError,
  idSchema,
  listClaimants,
  makeNullable,
  requireOpenTournament,
} from '@cupside/domain';
import { listTeamLinks, revokeLinks } from '../../firestore/links.js';
import { getRosterRef, getTeamsRef } from '../../firestore/refs.js';
import { writeInboxEntries } from '../../notifications/inbox.js';
import { requireOrganizer } from '../authorization.js';

/**
 * Ends every claim for `teamId`. The claimant `playerId` becomes captain; with `null`, the captain stays. Replacing a
 * captain revokes the team's links, whose tokens that captain could read.
 */
export const decideCaptaincyClaims = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema, playerId: makeNullable(idSchema) }),
  authorizeCaller: requireOrganizer,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { teamId, playerId } = params;
    const teamRef = getTeamsRef(firestore, params).doc(teamId);
    const rosterRef = getRosterRef(firestore, params);
    requireOpenTournament(tournament);
    const team = await reader.requireDocument(teamRef, 'team-not-found');
    const entries = await reader.listDocuments(rosterRef.where('teamId', '==', teamId));

    if (playerId) {
      const claimant = listClaimants(entries, teamId).find((entry) => entry.id === playerId);
      if (!claimant) throw new DomainError('claim-not-found', `playerId=${playerId} has no claim for teamId=${teamId}`);
      if (team.captainId) revokeLinks(context, await listTeamLinks(context, params));
      transaction.update(teamRef, { captainId: claimant.userId });
      writeInboxEntries(context, [claimant.userId], { type: 'captaincyConfirmed', teamId, teamName: team.name });
    }
    for (const entry of entries) {
      if (entry.captaincyClaim) transaction.update(rosterRef.doc(entry.id), { captaincyClaim: null });
    }
  },
};
