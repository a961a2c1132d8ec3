import { sumPlayerTotals } from '@cupside/domain';
import { getMembershipsRef, getStatsRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';

async function filterAccessibleEntries({ firestore, reader, userId }, entries) {
  const memberships = await reader.findDocuments(
    entries.map((entry) => getMembershipsRef(firestore, entry).doc(userId)),
  );
  return entries.filter((_entry, index) => memberships[index]?.state === 'approved');
}

async function readPlayerTournament({ firestore, reader }, entry) {
  const teamRefs = entry.teamId ? [getTeamsRef(firestore, entry).doc(entry.teamId)] : [];
  const [tournament, stats, team] = await reader.findDocuments([
    getTournamentRef(firestore, entry),
    getStatsRef(firestore, entry).doc('players'),
    ...teamRefs,
  ]);
  const rows = (stats?.rows ?? []).filter((row) => row.playerId === entry.playerId);
  if (!team && rows.length === 0) return null;
  return {
    id: tournament.id,
    name: tournament.name,
    startDate: tournament.startDate,
    team: team ? { id: team.id, name: team.name } : null,
    shirtNumber: entry.shirtNumber,
    isCaptain: Boolean(entry.userId) && team?.captainId === entry.userId,
    totals: sumPlayerTotals(rows),
  };
}

/** The roster entries of `playerId` that the caller may see: all of their own, or else those in their tournaments. */
export async function listVisibleRosterEntries(context, playerId) {
  const { firestore, reader, user } = context;
  const entries = await reader.listDocuments(firestore.collectionGroup('roster').where('playerId', '==', playerId));
  const currentEntries = entries.filter((entry) => !entry.isDeleted && !entry.mergedIntoPlayerId);
  return playerId === user.playerId ? currentEntries : filterAccessibleEntries(context, currentEntries);
}

/** The team and totals of each roster entry, newest tournament first. An entry with neither is left out. */
export async function listPlayerTournaments(context, entries) {
  const tournaments = await Promise.all(entries.map((entry) => readPlayerTournament(context, entry)));
  return tournaments.filter(Boolean).sort((first, second) => second.startDate.localeCompare(first.startDate));
}
