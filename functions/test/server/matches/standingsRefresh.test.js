import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { prepareStandingsRefresh } from '../../../src/commands/matches/prepareStandingsRefresh.js';
import { backend } from '../backend.js';

/** A two-team league whose only match has ended 1-0. `firstRecord` is the match record of that result. */
async function createFinishedMatch() {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  const path = `tournaments/${tournamentId}`;
  async function enterScore(homeScore) {
    await editMatch(organizer, matches[0], { type: 'enterFinalScore', homeScore, awayScore: 0 });
    await backend.waitForJobs({ tournamentId });
  }
  await enterScore(1);
  return {
    context: { firestore: backend.firestore, params: { tournamentId } },
    firstRecord: await backend.readDocument(`${path}/events/${matches[0].id}`),
    enterScore,
    readStandings: () => backend.readDocument(`${path}/stats/standings`),
  };
}

const addSecondGoal = (record) => ({ ...record, events: [...record.events, { ...record.events[0], id: 'second' }] });

test('the table includes an edit that was not yet committed when the competition was read', async () => {
  const { context, firstRecord, readStandings } = await createFinishedMatch();

  await prepareStandingsRefresh({ ...context, commandId: 'uncommitted' }, addSecondGoal(firstRecord))();

  assert.equal((await readStandings()).rows[0].goalsFor, 2);
});

test('the stored read time stays, so that the stats job still runs', async () => {
  const { context, firstRecord, readStandings } = await createFinishedMatch();
  const { readTime } = await readStandings();

  await prepareStandingsRefresh({ ...context, commandId: 'uncommitted' }, addSecondGoal(firstRecord))();

  assert.deepEqual((await readStandings()).readTime, readTime);
});

test('a read that already holds a later edit keeps that edit', async () => {
  const { context, firstRecord, enterScore, readStandings } = await createFinishedMatch();
  await enterScore(3);

  await prepareStandingsRefresh({ ...context, commandId: firstRecord.appliedCommandIds.at(-1) }, firstRecord)();

  assert.equal((await readStandings()).rows[0].goalsFor, 3);
});

test('a slow refresh does not replace a newer table', async () => {
  const { context, firstRecord, enterScore, readStandings } = await createFinishedMatch();
  const firestore = Object.create(backend.firestore);
  firestore.runTransaction = async (...args) => {
    const competition = await backend.firestore.runTransaction(...args);
    await enterScore(3);
    return competition;
  };

  await prepareStandingsRefresh({ ...context, firestore, commandId: 'uncommitted' }, addSecondGoal(firstRecord))();

  assert.equal((await readStandings()).rows[0].goalsFor, 3);
});
