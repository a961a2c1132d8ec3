import { computeStandings, splitMatchRecords } from '@cupside/domain';
import { commitUnlessChanged } from '../../firestore/commitUnlessChanged.js';
import { readCompetition } from '../../firestore/readCompetition.js';
import { logError } from '../../logError.js';

/**
 * Starts reading the competition, outside the command's transaction and while that commits. Returns the function that
 * stores the table with `editedRecord` in it, to be called after the commit, so that followers need not wait for the
 * stats job's trigger. It leaves the stored `readTime` alone, so that job still runs and settles any race.
 */
export function prepareStandingsRefresh({ firestore, params, commandId }, editedRecord) {
  const competitionPromise = readCompetition({ firestore, params }).catch((error) => {
    logError('Competition read failed', error);
    return null;
  });
  // A read that came after the commit holds the edit already, and perhaps a later one.
  const lacksEdit = (record) => record.id === editedRecord.id && !record.appliedCommandIds.includes(commandId);

  return async function refreshStandings() {
    const competition = await competitionPromise;
    if (!competition?.storedStandings.exists) return;
    const { teams, storedStandings } = competition;
    const records = competition.records.map((record) => (lacksEdit(record) ? editedRecord : record));
    const rows = computeStandings({ teams, ...splitMatchRecords(records) });
    await commitUnlessChanged(
      firestore.batch().update(storedStandings.ref, { rows }, { lastUpdateTime: storedStandings.updateTime }),
    );
  };
}
