import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { prepareStandingsRefresh } from '../../../src/commands/matches/prepareStandingsRefresh.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { backend } from '../backend.js';

/** A two-team league whose only match has ended 1-0. `context.reader` has read its record, as `editMatch` does. */
async function createFinishedMatch() {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  const path = `tournaments/${tournamentId}`;
  async function enterScore(homeScore) {
    await editMatch(organizer, matches[0], { type: 'enterFinalScore', homeScore, awayScore: 0 });
    await backend.waitForJobs({ tournamentId });
  }
  await enterScore(1);
  const reader = createReader(backend.firestore);
  return {
    context: { firestore: backend.firestore, reader, params: { tournamentId } },
    firstRecord: await reader.findDocument(backend.firestore.doc(`${path}/events/${matches[0].id}`)),
    enterScore,
    readStandings: () => backend.readDocument(`${path}/stats/standings`),
  };
}

const addSecondGoal = (record) => ({ ...record, events: [...record.events, { ...record.events[0], id: 'second' }] });

test('the table includes the edit, although the competition is read as it was before', async () => {
  const { context, firstRecord, readStandings } = await createFinishedMatch();

  await prepareStandingsRefresh(context, addSecondGoal(firstRecord))();

  assert.equal((await readStandings()).rows[0].goalsFor, 2);
});

test('the stored read time stays, so that the stats job still runs', async () => {
  const { context, firstRecord, readStandings } = await createFinishedMatch();
  const { readTime } = await readStandings();

  await prepareStandingsRefresh(context, addSecondGoal(firstRecord))();

  assert.deepEqual((await readStandings()).readTime, readTime);
});

test('a slow refresh does not replace a newer table', async () => {
  const { context, firstRecord, enterScore, readStandings } = await createFinishedMatch();
  await enterScore(3);

  await prepareStandingsRefresh(context, addSecondGoal(firstRecord))();

  assert.equal((await readStandings()).rows[0].goalsFor, 3);
});
