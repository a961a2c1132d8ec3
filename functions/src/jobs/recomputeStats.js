import { computeBans, computePlayerStats, computeStandings, getBanRules, splitMatchRecords } from '@cupside/domain';
import { GRPC_STATUS } from '../firestore/grpcStatus.js';
import { getMatchRecordsRef, getStatsRef, getTeamsRef, getTournamentRef } from '../firestore/refs.js';

const LOST_RACE_STATUSES = [GRPC_STATUS.ALREADY_EXISTS, GRPC_STATUS.FAILED_PRECONDITION];

function readCompetition(firestore, params) {
  return firestore.runTransaction(
    async (transaction) => {
      const [tournament, teams, records] = await Promise.all([
        transaction.get(getTournamentRef(firestore, params)),
        transaction.get(getTeamsRef(firestore, params)),
        transaction.get(getMatchRecordsRef(firestore, params).select('match', 'events')),
      ]);
      return {
        rules: getBanRules(tournament.data() ?? {}),
        teams: teams.docs.map((snapshot) => snapshot.data()),
        ...splitMatchRecords(records.docs.map((snapshot) => snapshot.data())),
        readTime: records.readTime,
      };
    },
    { readOnly: true },
  );
}

/** Recomputes the table, the player totals and the bans from events. The precondition keeps an older result from replacing a newer one. */
export async function recomputeStats(context) {
  const { firestore, params, jobCreateTime } = context;
  const standingsRef = getStatsRef(firestore, params).doc('standings');
  const stored = await standingsRef.get();
  if (stored.exists && stored.get('readTime').valueOf() > jobCreateTime.valueOf()) return;

  const { readTime, ...competition } = await readCompetition(firestore, params);
  const standings = { rows: computeStandings(competition), readTime };
  const batch = firestore.batch();
  if (stored.exists) batch.update(standingsRef, standings, { lastUpdateTime: stored.updateTime });
  else batch.create(standingsRef, standings);
  batch.set(getStatsRef(firestore, params).doc('players'), { rows: computePlayerStats(competition), readTime });
  batch.set(getStatsRef(firestore, params).doc('bans'), { rows: computeBans(competition), readTime });
  try {
    await batch.commit();
  } catch (error) {
    if (!LOST_RACE_STATUSES.includes(error.code)) throw error;
    await recomputeStats(context);
  }
}
