import { randomInt, randomUUID } from 'node:crypto';
import { createRosterEntry, MINUTE_MS } from '@cupside/domain';
import {
  addFollower,
  buildEventEdit,
  createTournament,
  editMatch,
  getDateFromToday,
} from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { failCommand } from '../support/failCommand.js';
import { expect, test } from '../support/fixtures.js';
import { setLocationPermission } from '../support/setLocationPermission.js';

const POSITION_UNAVAILABLE_CODE = 2;
const TIMEOUT_CODE = 3;
const createPosition = () => ({ lat: randomInt(40, 48), lng: randomInt(20, 170) });

function createDraft(organizer, name, fields) {
  const dates = { startDate: getDateFromToday(12), endDate: getDateFromToday(34) };
  return createTournament(organizer, {
    teamCount: 0,
    hasFixtures: false,
    name,
    town: name.split(' ')[0],
    ...dates,
    ...fields,
  });
}

/** Makes the next position reads fail with `code`, or never settle without one. */
function breakLocation({ page }, code) {
  return page.evaluate((errorCode) => {
    navigator.geolocation.getCurrentPosition = (_onSuccess, onError) => errorCode && onError({ code: errorCode });
  }, code);
}

test('discover without a position', async ({ openPhone }) => {
  const phone = await openPhone();
  await setLocationPermission(phone, 'prompt');
  await phone.tapButton('Continue as guest');
  await expect(phone.getButton('Allow location')).toBeEnabled();
  await captureScreen(phone, 'discover.explainer');

  await breakLocation(phone, POSITION_UNAVAILABLE_CODE);
  await phone.tapButton('Allow location');
  await expect(phone.getButton('Turn on location')).toBeEnabled();
  await captureScreen(phone, 'discover.location-off');

  await breakLocation(phone, TIMEOUT_CODE);
  await phone.tapButton('Turn on location');
  await expect(phone.getButton('Try again')).toBeEnabled();
  await captureScreen(phone, 'discover.unavailable');

  await setLocationPermission(phone, 'denied');
  await phone.tapButton('Try again');
  await expect(phone.getButton('Open settings')).toBeEnabled();
  await captureScreen(phone, 'discover.denied');

  await phone.tapTab('My tournaments');
  await expect(phone.getText('No tournaments yet')).toBeVisible();
  await captureScreen(phone, 'my-tournaments.empty');
});

test('discover while locating', async ({ openPhone }) => {
  const phone = await openPhone();
  await setLocationPermission(phone, 'granted');
  await breakLocation(phone, null);
  await phone.tapButton('Continue as guest');
  await expect(phone.getText('Finding your location…')).toBeVisible();
  await captureScreen(phone, 'discover.locating');
});

test('discover and the no-access screen', async ({ openPhone, backend }) => {
  const { lat, lng } = createPosition();
  const organizer = await backend.createUserClient();
  const user = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  const phone = await openPhone({ user, geolocation: { latitude: lat, longitude: lng } });
  await setLocationPermission(phone, 'granted');
  await phone.restartApp();
  await expect(phone.getText('Nothing within 20 km yet')).toBeVisible();
  await captureScreen(phone, 'discover.empty');

  const joined = await createDraft(organizer, 'Ashcombe Sunday League', { lat: lat + 0.02, lng: lng + 0.04 });
  const { tournamentId } = await createDraft(organizer, 'Kingsferry Veterans Cup', {
    lat: lat - 0.04,
    lng: lng - 0.13,
  });
  const pending = await createDraft(organizer, 'Holloway Community Cup', { lat: lat + 0.08, lng: lng + 0.14 });
  await createDraft(user, 'Thornfield Charity Cup', { lat: lat - 0.14, lng: lng + 0.04 });
  await addFollower(organizer, user, joined.tournamentId);
  await user.runCommand('requestAccess', { tournamentId: pending.tournamentId });
  await phone.restartApp();
  await phone.tapTab('Discover');
  await expect(phone.getText('Joined')).toBeVisible();
  await captureScreen(phone, 'discover.content');

  await phone.tapButton('Map pin: Kingsferry Veterans Cup');
  await captureScreen(phone, 'discover.selected');

  await phone.tapButton(/^Kingsferry Veterans Cup, /);
  await expect(phone.getButton('Request access')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.request');

  await phone.tapButton('Request access');
  await expect(phone.getButton('Pending')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.pending');

  await organizer.runCommand('decideAccessRequests', { tournamentId, userIds: [user.userId], state: 'denied' });
  await expect(phone.getButton('Ask again')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.not-approved');

  await backend.firestore.doc(`tournaments/${tournamentId}/memberships/${user.userId}`).update({ state: 'removed' });
  await expect(phone.getText('You were removed from this tournament')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.removed');

  await phone.tapButton('Back');
  await phone.openScreen('Tournament', { tournamentId: randomUUID() });
  await expect(phone.getText('This tournament isn’t available')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.unavailable');
});

test('discover after a server error', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await failCommand(phone, 'findNearbyTournaments');
  await setLocationPermission(phone, 'granted');
  await phone.restartApp();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'discover.server-error');

  await failCommand(phone, 'getTournamentPreview');
  await phone.openScreen('Tournament', { tournamentId: randomUUID() });
  await expect(phone.getButton('Back')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.server-error');
});

async function createLiveLeague(backend, organizer, player) {
  const { tournamentId, teams, matches, venues } = await createTournament(organizer, { playersPerTeam: 1 });
  const team = teams.find(({ id }) => id === matches[0].homeTeamId);
  const { playerId } = player.user;
  const tournamentRef = backend.firestore.doc(`tournaments/${tournamentId}`);
  await addFollower(organizer, player, tournamentId);
  await tournamentRef.collection('teams').doc(team.id).update({ captainId: player.userId });
  await tournamentRef
    .collection('roster')
    .doc(playerId)
    .set(createRosterEntry({ tournamentId, playerId, teamId: team.id, name: 'Daniel Okafor', userId: player.userId }));
  const [playedMatch, liveMatch, nextMatch] = matches.filter((match) =>
    [match.homeTeamId, match.awayTeamId].includes(team.id),
  );
  const buildGoal = () => buildEventEdit({ teamId: team.id, playerId: team.players[0].playerId, minute: 66 });
  await editMatch(organizer, playedMatch, { type: 'start', startedAt: Date.now() }, buildGoal(), { type: 'finish' });
  await editMatch(organizer, liveMatch, { type: 'start', startedAt: Date.now() - 66 * MINUTE_MS }, buildGoal());
  const kickoff = new Date(`${getDateFromToday(7)}T11:00`).getTime();
  await editMatch(organizer, nextMatch, { type: 'setSchedule', kickoff, venueId: venues[0].id });
  await backend.waitForJobs({ tournamentId });
}

test('my tournaments and requests', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const user = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  await createLiveLeague(backend, organizer, user);
  const { tournamentId } = await createDraft(user, 'Welbury Summer Sevens');
  const pending = await createDraft(organizer, 'Holloway Community Cup');
  const past = await createDraft(user, 'Thornfield Charity Cup');
  await user.runCommand('requestAccess', { tournamentId: pending.tournamentId });
  await backend.firestore.doc(`tournaments/${past.tournamentId}`).update({ status: 'finished', isListed: false });
  const requesters = [
    await backend.createUserClient({ firstName: 'Nina', lastName: 'Petrova' }),
    await backend.createGuestClient({ firstName: 'Sam', lastName: 'Idowu' }),
    await backend.createGuestClient(),
  ];
  for (const requester of requesters) await requester.runCommand('requestAccess', { tournamentId });

  const phone = await openPhone({ user });
  await phone.tapTab('My tournaments');
  for (const text of [/^Goal!/, 'Your next match', '1st place', '3 requests waiting'])
    await expect(phone.getText(text)).toBeVisible();
  await captureScreen(phone, 'my-tournaments.content');

  await phone.getText('Thornfield Charity Cup').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'my-tournaments.pending-and-past');

  await phone.openScreen('Requests', { tournamentId });
  await expect(phone.getText('3 people waiting')).toBeVisible();
  await captureScreen(phone, 'requests.content');

  await phone.tapButton('Approve all (3)');
  await expect(phone.getText('No one is waiting')).toBeVisible();
  await captureScreen(phone, 'requests.empty');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.tapTab('My tournaments');
  await expect(phone.getText(/Last updated/)).toBeVisible();
  await captureScreen(phone, 'my-tournaments.offline-small');
});

test('60-character names', async ({ openPhone, backend }) => {
  const name = 'St Bartholomew and All Angels Parish Memorial Challenge Vase';
  const { lat, lng } = createPosition();
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, {
    name,
    town: 'Sutton-under-Whitestonecliffe',
    teamNames: ['St Bartholomew and All Angels Old Boys Athletic Associations', 'Bell Lane'],
    playersPerTeam: 1,
    lat,
    lng,
  });
  const geolocation = { latitude: lat - 0.05, longitude: lng };
  const phone = await openPhone({ user: await backend.createUserClient(), geolocation });
  await setLocationPermission(phone, 'granted');
  await phone.restartApp();
  await phone.tapButton(`Map pin: ${name}`);
  await captureScreen(phone, 'discover.long-name');
  await phone.openScreen('Tournament', { tournamentId });
  await expect(phone.getButton('Request access')).toBeVisible();
  await captureScreen(phone, 'tournament-preview.long-name');

  const organizerPhone = await openPhone({ user: organizer });
  await organizerPhone.tapTab('My tournaments');
  await expect(organizerPhone.getText(name)).toBeVisible();
  await captureScreen(organizerPhone, 'my-tournaments.long-name');
  await organizerPhone.openScreen('Team', { tournamentId, teamId: teams[0].id });
  await expect(organizerPhone.getText('Position')).toBeVisible();
  await captureScreen(organizerPhone, 'team.long-name');
});
