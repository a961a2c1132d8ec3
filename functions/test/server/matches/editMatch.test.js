import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { buildEditParams, buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

let organizer;
let league;

before(async () => {
  organizer = await backend.createUserClient();
  league = await createTournament(organizer, { teamCount: 5 });
});

const getPath = ({ tournamentId }, ...segments) => ['tournaments', tournamentId, ...segments].join('/');
const readRecord = (match) => backend.readDocument(getPath(match, 'events', match.id));
const sendEdit = (match, edit, commandId) => organizer.runCommand('editMatch', buildEditParams(match, edit), commandId);
const buildFinalScoreEdit = (homeScore, awayScore) => ({ type: 'enterFinalScore', homeScore, awayScore });

/** Each test takes a match of its own from the shared league. */
async function startNextMatch() {
  const { match } = await editMatch(organizer, league.matches.shift(), { type: 'start', startedAt: Date.now() });
  return { match, goalEdit: buildEventEdit({ teamId: match.homeTeamId }) };
}

async function addPlayer({ tournamentId, homeTeamId }) {
  const playerId = randomUUID();
  await organizer.runCommand('addPlayer', {
    tournamentId,
    teamId: homeTeamId,
    playerId,
    name: 'Tom Reyes',
    shirtNumber: null,
  });
  return playerId;
}

test('copies of one command that arrive together have one effect', async () => {
  const { match, goalEdit } = await startNextMatch();
  const commandId = randomUUID();

  await Promise.all([sendEdit(match, goalEdit, commandId), sendEdit(match, goalEdit, commandId)]);

  const record = await readRecord(match);
  assert.deepEqual([record.match.homeScore, record.match.version], [1, match.version + 1]);
});

test('a command that the record lists has no second effect after its receipt has expired', async () => {
  const { match, goalEdit } = await startNextMatch();
  const commandId = randomUUID();
  await sendEdit(match, goalEdit, commandId);
  await backend.firestore.doc(`commandReceipts/${organizer.userId}-${commandId}`).delete();

  await sendEdit(match, goalEdit, commandId);

  assert.equal((await readRecord(match)).match.homeScore, 1);
});

test('an edit of an older version is a conflict', async () => {
  const { match, goalEdit } = await startNextMatch();
  await sendEdit(match, goalEdit);

  await assertRefused(sendEdit(match, { type: 'finish' }), 'version-conflict');
});

test('a delayed copy of a refused command stays refused when its version has come to match', async () => {
  const { match, goalEdit } = await startNextMatch();
  const commandId = randomUUID();
  const sendFinish = () => sendEdit({ ...match, version: match.version + 1 }, { type: 'finish' }, commandId);
  await assertRefused(sendFinish(), 'version-conflict');

  await sendEdit(match, goalEdit);

  await assertRefused(sendFinish(), 'version-conflict');
});

test('the fixture list and the match record change together', async () => {
  const { match, goalEdit } = await startNextMatch();

  await sendEdit(match, goalEdit);

  assert.deepEqual(await backend.readDocument(getPath(match, 'matches', match.id)), (await readRecord(match)).match);
});

test('a goal by a merged player lands on the merged record', async () => {
  const { match } = await startNextMatch();
  const [playerId, mergedIntoPlayerId] = [await addPlayer(match), await addPlayer(match)];
  await backend.firestore.doc(getPath(match, 'roster', playerId)).update({ mergedIntoPlayerId });

  await sendEdit(match, buildEventEdit({ teamId: match.homeTeamId, playerId }));

  assert.deepEqual((await readRecord(match)).playerIds, [mergedIntoPlayerId]);
});

test('a command queued by another account is not run', async () => {
  const { match, goalEdit } = await startNextMatch();
  const envelope = { commandId: randomUUID(), commandName: 'editMatch', params: buildEditParams(match, goalEdit) };

  await assertRefused(organizer.api.runCommand({ ...envelope, senderId: 'previous-user' }), 'sign-in-required');
});

test('a venue of another tournament is refused', async () => {
  const { venues } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
  const edit = { type: 'setSchedule', kickoff: null, venueId: venues[0].id };

  await assertRefused(sendEdit(league.matches.shift(), edit), 'venue-not-found');
});

test('an edit of a match that was regenerated is refused', async () => {
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 2 });
  await organizer.runCommand('generateFixtures', { tournamentId, teamIds: teams.map(({ id }) => id) });

  await assertRefused(sendEdit(matches[0], buildFinalScoreEdit(1, 0)), 'match-not-found');
});

test('an edit of a finished tournament is refused', async () => {
  const tournament = await createTournament(organizer, { teamCount: 2 });
  await backend.firestore.doc(getPath(tournament)).update({ status: 'finished' });

  await assertRefused(sendEdit(tournament.matches[0], buildFinalScoreEdit(1, 0)), 'tournament-closed');
});

test('an edit of a final is a conflict after a corrected semi-final changed its teams', async () => {
  const [semiFinal, final] = (await createTournament(organizer, { teamCount: 3, format: 'knockout' })).matches;
  await editMatch(organizer, semiFinal, buildFinalScoreEdit(1, 0));
  const previousFinal = (await readRecord(final)).match;

  await editMatch(organizer, semiFinal, buildFinalScoreEdit(0, 1));

  assert.equal((await readRecord(final)).match.awayTeamId, semiFinal.awayTeamId);
  await assertRefused(sendEdit(previousFinal, buildFinalScoreEdit(2, 0)), 'version-conflict');
});
