import { createObjectSchema, idSchema, planTeamDeletion, requireOpenTournament } from '@cupside/domain';
import { listActiveLinks, revokeLinks } from '../../firestore/links.js';
import { deleteMatchRecord } from '../../firestore/matchRecords.js';
import { getMatchesRef, getRosterRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';
import { releasePlayers } from '../../firestore/rosterEntries.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireOrganizer } from '../authorization.js';

/** If the fixtures are deleted with the team, the tournament is a `draft` until they are generated again. */
export const deleteTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { tournamentId, teamId } = params;
    const teamRef = getTeamsRef(firestore, params).doc(teamId);
    requireOpenTournament(tournament);
    await reader.requireDocument(teamRef, 'team-not-found');
    const matches = await reader.listDocuments(getMatchesRef(firestore, params));
    const { deletedMatches } = planTeamDeletion({ teamId, matches });
    const rosterEntries = await reader.listDocuments(getRosterRef(firestore, params).where('teamId', '==', teamId));
    const teamLinks = (await listActiveLinks(context, params)).filter((link) => link.teamId === teamId);

    await releasePlayers(context, rosterEntries);
    revokeLinks(context, teamLinks);
    transaction.delete(teamRef);
    for (const match of deletedMatches) deleteMatchRecord(context, match);
    if (deletedMatches.length > 0) transaction.update(getTournamentRef(firestore, params), { status: 'draft' });
    enqueueJob(context, 'recomputeStats', { tournamentId });
  },
};
