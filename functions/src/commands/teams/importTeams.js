import { buildImportedDocuments, DomainError, importTeamsParamsSchema } from '@cupside/domain';
import { getPlayerRef, getRosterRef, getTeamsRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireOrganizer } from '../authorization.js';

async function requireUnusedPlayerIds({ firestore, reader }, rosterEntries) {
  const players = await reader.findDocuments(rosterEntries.map(({ id }) => getPlayerRef(firestore, id)));
  const existingPlayer = players.find(Boolean);
  if (existingPlayer) throw new DomainError('duplicate-id', `playerId=${existingPlayer.id} is already in use`);
}

/** Adds teams and name-only players, all or none. The phone chooses the ids, so that queued edits can refer to them. */
export const importTeams = {
  paramsSchema: importTeamsParamsSchema,
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const teamsRef = getTeamsRef(firestore, params);
    const rosterRef = getRosterRef(firestore, params);
    const [teams, rosterEntries] = await Promise.all([reader.listDocuments(teamsRef), reader.listDocuments(rosterRef)]);
    const { newTeams, newRosterEntries } = buildImportedDocuments({ tournament, teams, rosterEntries, params });
    await requireUnusedPlayerIds(context, newRosterEntries);

    for (const team of newTeams) transaction.create(teamsRef.doc(team.id), team);
    for (const entry of newRosterEntries) {
      transaction.create(getPlayerRef(firestore, entry.id), { id: entry.id, userId: null });
      transaction.create(rosterRef.doc(entry.id), entry);
    }
    if (tournament.status === 'active') enqueueJob(context, 'recomputeStats', { tournamentId: tournament.id });
  },
};
