import { enqueueJob } from '../../jobs/enqueueJob.js';

/** The stored table lists every team, and orders those that share a rank by name. A draft has no table yet. */
export function enqueueStandingsUpdate(context) {
  const { id: tournamentId, status } = context.tournament;
  if (status === 'active') enqueueJob(context, 'recomputeStats', { tournamentId });
}
