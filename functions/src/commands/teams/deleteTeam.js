import { createObjectSchema, idSchema, planTeamDeletion, requireOpenTournament } from '@cupside/domain';
import { listTeamLinks, revokeLinks } from '../../firestore/links.js';
import { deleteMatchRecord, listTeamMatches } from '../../firestore/matchRecords.js';
import { getMatchesRef, getRosterRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';
import { releasePlayers } from '../../firestore/rosterEntries.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireOrganizer } from '../authorization.js';

/** The other teams' matches are read only if the team's own allow the deletion and require a regeneration. */
async function listDeletedMatches(context) {
  const { firestore, reader, params } = context;
  const planDeletion = (matches) => planTeamDeletion({ teamId: params.teamId, matches }).deletedMatches;
  if (planDeletion(await listTeamMatches(context, params)).length === 0) return [];
  return planDeletion(await reader.listDocuments(getMatchesRef(firestore, params)));
}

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
    const deletedMatches = await listDeletedMatches(context);
    const rosterEntries = await reader.listDocuments(getRosterRef(firestore, params).where('teamId', '==', teamId));
    const teamLinks = await listTeamLinks(context, params);

    await releasePlayers(context, rosterEntries);
    revokeLinks(context, teamLinks);
    transaction.delete(teamRef);
    for (const match of deletedMatches) deleteMatchRecord(context, match);
    if (deletedMatches.length > 0) transaction.update(getTournamentRef(firestore, params), { status: 'draft' });
    enqueueJob(context, 'recomputeStats', { tournamentId });
  },
};
