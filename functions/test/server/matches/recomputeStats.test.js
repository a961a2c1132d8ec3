import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import { createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { recomputeStats } from '../../../src/jobs/recomputeStats.js';
import { backend } from '../backend.js';

const FUTURE_TIME = Timestamp.fromDate(new Date('2100-01-01'));

async function createFinishedMatch() {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  const standingsRef = backend.firestore.doc(`tournaments/${tournamentId}/stats/standings`);
  async function enterScore(homeScore) {
    await editMatch(organizer, matches[0], { type: 'enterFinalScore', homeScore, awayScore: 0 });
    await backend.waitForJobs({ tournamentId });
  }
  await enterScore(1);
  return {
    params: { tournamentId },
    matchId: matches[0].id,
    standingsRef,
    enterScore,
    readLeaderGoalCount: async () => (await standingsRef.get()).get('rows')[0].goalsFor,
  };
}

/** A `firestore` that runs `onRead` between the first read of the matches and the write that follows. */
function interceptFirstRead(onRead) {
  const { firestore } = backend;
  let readCount = 0;
  return {
    collection: (path) => firestore.collection(path),
    batch: () => firestore.batch(),
    async runTransaction(...args) {
      const result = await firestore.runTransaction(...args);
      readCount += 1;
      if (readCount === 1) await onRead();
      return result;
    },
  };
}

test('the stored table comes from the events, not from the cached score', async () => {
  const { params, matchId, readLeaderGoalCount } = await createFinishedMatch();
  await backend.firestore.doc(`tournaments/${params.tournamentId}/events/${matchId}`).update({ 'match.homeScore': 9 });

  await recomputeStats({ firestore: backend.firestore, params, jobCreateTime: FUTURE_TIME });

  assert.equal(await readLeaderGoalCount(), 1);
});

test('a job created before the stored result was read writes nothing', async () => {
  const { params, standingsRef } = await createFinishedMatch();
  const { updateTime } = await standingsRef.get();

  await recomputeStats({ firestore: backend.firestore, params, jobCreateTime: Timestamp.fromMillis(0) });

  assert.deepEqual((await standingsRef.get()).updateTime, updateTime);
});

test('a slow job does not replace a newer result', async () => {
  const { params, enterScore, readLeaderGoalCount } = await createFinishedMatch();

  await recomputeStats({ firestore: interceptFirstRead(() => enterScore(2)), params, jobCreateTime: FUTURE_TIME });

  assert.equal(await readLeaderGoalCount(), 2);
});
