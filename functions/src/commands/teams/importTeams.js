import { buildImportedDocuments, DomainError, importTeamsParamsSchema } from '@cupside/domain';
import { getTeamCapacity, requireCapacity } from '../../firestore/capacity.js';
import { getPlayerRef, getRosterRef, getTeamsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { enqueueStandingsUpdate } from './enqueueStandingsUpdate.js';

async function requireUnusedPlayerIds({ firestore, reader }, rosterEntries) {
  const players = await reader.findDocuments(rosterEntries.map(({ id }) => getPlayerRef(firestore, id)));
  const existingPlayer = players.find(Boolean);
  if (existingPlayer) throw new DomainError('duplicate-id', `playerId=${existingPlayer.id} is already in use`);
}

/** Reads the current players of only those `teams` that gain one of `newRosterEntries`. */
async function requireTeamCapacities(context, teams, newRosterEntries) {
  const { firestore, params } = context;
  for (const { id: teamId } of teams) {
    const addedCount = newRosterEntries.filter((entry) => entry.teamId === teamId).length;
    if (addedCount > 0) await requireCapacity(context, getTeamCapacity(firestore, { ...params, teamId }), addedCount);
  }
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
    const teams = await reader.listDocuments(teamsRef);
    const { newTeams, newRosterEntries } = buildImportedDocuments({ tournament, teams, rosterEntries: [], params });
    await requireTeamCapacities(context, teams, newRosterEntries);
    await requireUnusedPlayerIds(context, newRosterEntries);

    for (const team of newTeams) transaction.create(teamsRef.doc(team.id), team);
    for (const entry of newRosterEntries) {
      transaction.create(getPlayerRef(firestore, entry.id), { id: entry.id, userId: null });
      transaction.create(rosterRef.doc(entry.id), entry);
    }
    enqueueStandingsUpdate(context);
  },
};
