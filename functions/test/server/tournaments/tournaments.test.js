import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addFollower, buildTournamentParams, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

async function setUpTournament(fields) {
  const organizer = await backend.createUserClient();
  const created = await createTournament(organizer, { teamCount: 0, hasFixtures: false, ...fields });
  const { tournamentId } = created;
  const readDocument = (...segments) => backend.readDocument(['tournaments', tournamentId, ...segments].join('/'));
  const runCommand = (commandName, params) => organizer.runCommand(commandName, { tournamentId, ...params });
  const updateTournament = (changes) => runCommand('updateTournament', { changes });

  return { ...created, organizer, readDocument, runCommand, updateTournament };
}

const setUpFixtures = () => setUpTournament({ teamCount: 2, hasFixtures: true });

test('a new tournament is a listed draft', async () => {
  const { status, isListed } = await (await setUpTournament()).readDocument();

  assert.deepEqual({ status, isListed }, { status: 'draft', isListed: true });
});

test('a one-day tournament spans that calendar day in its own time zone', async () => {
  const dates = { startDate: '2027-06-12', endDate: '2027-06-12', timeZone: 'America/Sao_Paulo' };

  const { startsAt, endsAt } = await (await setUpTournament(dates)).readDocument();

  assert.deepEqual([startsAt, endsAt], [Date.parse('2027-06-12T03:00Z'), Date.parse('2027-06-13T03:00Z')]);
});

test('an end before the start is refused with its field', async () => {
  const organizer = await backend.createUserClient();
  const params = buildTournamentParams({ startDate: '2027-06-12', endDate: '2027-06-11' });

  await assert.rejects(organizer.runCommand('createTournament', params), {
    values: { field: 'endDate', rule: 'end-before-start' },
  });
});

test('edited dates follow daylight saving in the time zone of the tournament', async () => {
  const { readDocument, updateTournament } = await setUpTournament({ timeZone: 'Europe/Madrid' });

  await updateTournament({ startDate: '2027-03-21', endDate: '2027-03-28' });

  const { startsAt, endsAt } = await readDocument();
  assert.deepEqual([startsAt, endsAt], [Date.parse('2027-03-20T23:00Z'), Date.parse('2027-03-28T22:00Z')]);
});

test('the format cannot change once fixtures exist', async () => {
  const { updateTournament } = await setUpFixtures();

  await assertRefused(updateTournament({ format: 'knockout' }), 'format-locked');
});

test('the teams limit cannot go below the team count', async () => {
  const { updateTournament } = await setUpTournament({ teamCount: 3 });

  await assertRefused(updateTournament({ maxTeams: 2 }), 'max-teams-too-small');
});

test('a finished tournament is unlisted and stays readable to members', async () => {
  const { organizer, tournamentId, runCommand } = await setUpFixtures();

  await runCommand('setTournamentStatus', { transition: 'finish' });

  const { status, isListed } = await organizer.api.readSource({ path: `tournaments/${tournamentId}` });
  assert.deepEqual({ status, isListed }, { status: 'finished', isListed: false });
});

test('a co-organizer can neither cancel nor undo a cancellation', async () => {
  const { organizer, tournamentId, runCommand } = await setUpTournament();
  const coOrganizer = await backend.createUserClient();
  await addFollower(organizer, coOrganizer, tournamentId);
  const membershipPath = `tournaments/${tournamentId}/memberships/${coOrganizer.userId}`;
  await backend.firestore.doc(membershipPath).update({ role: 'organizer' });
  await runCommand('setTournamentStatus', { transition: 'cancel' });

  for (const transition of ['cancel', 'reopen']) {
    await assertRefused(coOrganizer.runCommand('setTournamentStatus', { tournamentId, transition }), 'owner-required');
  }
});

test('saving an existing venue replaces its name and point', async () => {
  const { venues, readDocument, runCommand } = await setUpTournament();
  const changes = { name: 'Mill Meadow', lat: 51.5, lng: 0.02 };

  await runCommand('saveVenue', { venueId: venues[0].id, ...changes });

  assert.deepEqual(await readDocument('venues', venues[0].id), { ...venues[0], ...changes });
});

test('deleting the venue of a scheduled match is refused and lists the match', async () => {
  const { organizer, matches, venues, runCommand } = await setUpFixtures();
  await editMatch(organizer, matches[0], { type: 'setSchedule', kickoff: null, venueId: venues[0].id });

  await assert.rejects(runCommand('deleteVenue', { venueId: venues[0].id }), {
    code: 'venue-in-use',
    values: { matchIds: [matches[0].id], count: 1 },
  });
});

test('a deleted venue keeps its name', async () => {
  const { venues, readDocument, runCommand } = await setUpTournament();

  await runCommand('deleteVenue', { venueId: venues[0].id });

  assert.deepEqual(await readDocument('venues', venues[0].id), { ...venues[0], isDeleted: true });
});

test('an edit keeps an earlier edit of another field', async () => {
  const { readDocument, updateTournament } = await setUpTournament();
  await updateTournament({ name: 'Ashcombe Cup' });

  await updateTournament({ town: 'Welbury' });

  const { name, town } = await readDocument();
  assert.deepEqual({ name, town }, { name: 'Ashcombe Cup', town: 'Welbury' });
});

test('an edit of a field that is not editable is refused', async () => {
  const { updateTournament } = await setUpTournament();

  await assertRefused(updateTournament({ organizerId: 'another-user' }), 'invalid-params');
});

test('a reset match loses its deleted venue', async () => {
  const { organizer, matches, venues, runCommand } = await setUpFixtures();
  await editMatch(
    organizer,
    matches[0],
    { type: 'setSchedule', kickoff: null, venueId: venues[0].id },
    { type: 'enterFinalScore', homeScore: 1, awayScore: 0 },
  );
  await runCommand('deleteVenue', { venueId: venues[0].id });

  const { match } = await editMatch(organizer, matches[0], { type: 'reset' });

  assert.equal(match.venueId, null);
});

test('a postponed match loses its venue when that is deleted', async () => {
  const { organizer, matches, venues, readDocument, runCommand } = await setUpFixtures();
  await editMatch(
    organizer,
    matches[0],
    { type: 'setSchedule', kickoff: null, venueId: venues[0].id },
    { type: 'postpone' },
  );

  await runCommand('deleteVenue', { venueId: venues[0].id });

  assert.equal((await readDocument('matches', matches[0].id)).venueId, null);
});
