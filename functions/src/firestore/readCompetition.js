import { readMatchRecords } from './readMatchRecords.js';
import { getStatsRef, getTeamsRef, getTournamentRef } from './refs.js';

/**
 * The inputs of a tournament's stats, and the standings snapshot that they will replace, all as of the returned
 * `readTime`. With `requestedReadTime`, the reads run in parallel; without it, they wait for the first, which sets the time.
 */
export function readCompetition({ firestore, params }, requestedReadTime) {
  return firestore.runTransaction(
    async (transaction) => {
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
    { readOnly: true, readTime: requestedReadTime },
  );
}
