import { computeStandings, splitMatchRecords } from '@cupside/domain';
import { commitUnlessChanged } from '../../firestore/commitUnlessChanged.js';
import { readCompetition } from '../../firestore/readCompetition.js';
import { logError } from '../../logError.js';

/**
 * Starts reading the competition as it was before the edit, without locks and while the command commits. Returns the
 * function that stores the table with `editedRecord` in it, to be called after the commit, so that followers need not wait
 * for the stats job's trigger. It leaves the stored `readTime` alone, so that job still runs and settles any race.
 */
export function prepareStandingsRefresh({ firestore, params, reader }, editedRecord) {
  const competitionPromise = readCompetition({ firestore, params }, reader.getReadTime()).catch((error) => {
    logError('Competition read failed', error);
    return null;
  });

  return async function refreshStandings() {
    const competition = await competitionPromise;
    if (!competition?.storedStandings.exists) return;
    const { teams, storedStandings } = competition;
    const records = competition.records.map((record) => (record.id === editedRecord.id ? editedRecord : record));
    const rows = computeStandings({ teams, ...splitMatchRecords(records) });
    await commitUnlessChanged(
      firestore.batch().update(storedStandings.ref, { rows }, { lastUpdateTime: storedStandings.updateTime }),
    );
  };
}
