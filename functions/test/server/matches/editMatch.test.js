import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildEditParams, buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

async function startMatch() {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  const { match } = await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  return { organizer, tournamentId, match, goalEdit: buildEventEdit({ teamId: match.homeTeamId }) };
}

test('a repeated commandId has no second effect', async () => {
  const { organizer, tournamentId, match, goalEdit } = await startMatch();
  const commandId = randomUUID();

  await organizer.runCommand('editMatch', buildEditParams(match, goalEdit), commandId);
  await organizer.runCommand('editMatch', buildEditParams(match, goalEdit), commandId);

  assert.equal((await backend.readDocument(`tournaments/${tournamentId}/matches/${match.id}`)).homeScore, 1);
});

test('an edit of an older version is a conflict', async () => {
  const { organizer, match, goalEdit } = await startMatch();
  await editMatch(organizer, match, goalEdit);

  await assertRefused(
    organizer.runCommand('editMatch', buildEditParams(match, { type: 'finish' })),
    'version-conflict',
  );
});

test('finishing a match updates the stored table', async () => {
  const { organizer, tournamentId, match, goalEdit } = await startMatch();

  await editMatch(organizer, match, goalEdit, { type: 'finish' });
  await backend.waitForJobs({ tournamentId });

  const { rows } = await backend.readDocument(`tournaments/${tournamentId}/stats/standings`);
  assert.deepEqual([rows[0].teamId, rows[0].points], [match.homeTeamId, 3]);
});
