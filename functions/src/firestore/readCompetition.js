import { readMatchRecords } from './readMatchRecords.js';
import { getStatsRef, getTeamsRef, getTournamentRef } from './refs.js';

/** The inputs of a tournament's stats, and the standings snapshot that they will replace, all as of `readTime`. */
export function readCompetition({ firestore, params }) {
  return firestore.runTransaction(
    async (transaction) => {
      const [[tournament, storedStandings], teams, { records, readTime }] = await Promise.all([
        transaction.getAll(getTournamentRef(firestore, params), getStatsRef(firestore, params).doc('standings')),
        transaction.get(getTeamsRef(firestore, params)),
        readMatchRecords({ firestore, transaction }, params),
      ]);
      return {
        tournament: tournament.data(),
        teams: teams.docs.map((snapshot) => snapshot.data()),
        records,
        storedStandings,
        readTime,
      };
    },
    { readOnly: true },
  );
}
