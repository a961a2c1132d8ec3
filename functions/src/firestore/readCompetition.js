import { readMatchRecords } from './readMatchRecords.js';
import { getStatsRef, getTeamsRef, getTournamentRef } from './refs.js';

/** The inputs of a tournament's stats, and the standings snapshot that they will replace, all as of `readTime`. */
export function readCompetition({ firestore, params }) {
  return firestore.runTransaction(
    async (transaction) => {
      // The other reads wait for the first, which begins the transaction. The records take two round trips, so they lead.
      const [{ records, readTime }, [tournament, storedStandings], teams] = await Promise.all([
        readMatchRecords({ firestore, transaction }, params),
        transaction.getAll(getTournamentRef(firestore, params), getStatsRef(firestore, params).doc('standings')),
        transaction.get(getTeamsRef(firestore, params)),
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
