import { computeBans, computePlayerStats, computeStandings, getBanRules, splitMatchRecords } from '@cupside/domain';
import { GRPC_STATUS } from '../firestore/grpcStatus.js';
import { readMatchRecords } from '../firestore/readMatchRecords.js';
import { getStatsRef, getTeamsRef, getTournamentRef } from '../firestore/refs.js';

const LOST_RACE_STATUSES = [GRPC_STATUS.ALREADY_EXISTS, GRPC_STATUS.FAILED_PRECONDITION];

function readCompetition(firestore, params) {
  return firestore.runTransaction(
    async (transaction) => {
      const [tournament, teams, { records, readTime }] = await Promise.all([
        transaction.get(getTournamentRef(firestore, params)),
        transaction.get(getTeamsRef(firestore, params)),
        readMatchRecords({ firestore, transaction }, params),
      ]);
      return {
        rules: getBanRules(tournament.data() ?? {}),
        teams: teams.docs.map((snapshot) => snapshot.data()),
        ...splitMatchRecords(records),
        readTime,
      };
    },
    { readOnly: true },
  );
}

const readStandings = ({ firestore, params }) => getStatsRef(firestore, params).doc('standings').get();

/**
 * Recomputes the table, the player totals and the bans from events, and resolves to whether it stored them.
 * The precondition on `stored`, the standings snapshot, keeps an older result from replacing a newer one.
 */
async function replaceStats({ firestore, params }, stored) {
  const { readTime, ...competition } = await readCompetition(firestore, params);
  const standings = { rows: computeStandings(competition), readTime };
  const batch = firestore.batch();
  if (stored.exists) batch.update(stored.ref, standings, { lastUpdateTime: stored.updateTime });
  else batch.create(stored.ref, standings);
  batch.set(getStatsRef(firestore, params).doc('players'), { rows: computePlayerStats(competition), readTime });
  batch.set(getStatsRef(firestore, params).doc('bans'), { rows: computeBans(competition), readTime });
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (!LOST_RACE_STATUSES.includes(error.code)) throw error;
    return false;
  }
}

/** One attempt, made by a command so that followers have the table before the job's trigger arrives. */
export async function refreshStats(context) {
  await replaceStats(context, await readStandings(context));
}

export async function recomputeStats(context) {
  const stored = await readStandings(context);
  if (stored.exists && stored.get('readTime').valueOf() > context.jobCreateTime.valueOf()) return;
  if (!(await replaceStats(context, stored))) await recomputeStats(context);
}
