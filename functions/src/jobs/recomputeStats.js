import { computeBans, computePlayerStats, computeStandings, getBanRules, splitMatchRecords } from '@cupside/domain';
import { commitUnlessChanged } from '../firestore/commitUnlessChanged.js';
import { readCompetition } from '../firestore/readCompetition.js';
import { getStatsRef } from '../firestore/refs.js';

/**
 * Recomputes the table, the player totals and the bans from events, and resolves to whether it stored them.
 * The precondition on the stored standings keeps an older result from replacing a newer one.
 */
async function replaceStats({ firestore, params }) {
  const { tournament, teams, records, storedStandings, readTime } = await readCompetition({ firestore, params });
  const competition = { rules: getBanRules(tournament ?? {}), teams, ...splitMatchRecords(records) };
  const standings = { rows: computeStandings(competition), readTime };
  const batch = firestore.batch();
  if (storedStandings.exists)
    batch.update(storedStandings.ref, standings, { lastUpdateTime: storedStandings.updateTime });
  else batch.create(storedStandings.ref, standings);
  batch.set(getStatsRef(firestore, params).doc('players'), { rows: computePlayerStats(competition), readTime });
  batch.set(getStatsRef(firestore, params).doc('bans'), { rows: computeBans(competition), readTime });
  return commitUnlessChanged(batch);
}

export async function recomputeStats(context) {
  const stored = await getStatsRef(context.firestore, context.params).doc('standings').get();
  if (stored.exists && stored.get('readTime').valueOf() > context.jobCreateTime.valueOf()) return;
  if (!(await replaceStats(context))) await recomputeStats(context);
}
