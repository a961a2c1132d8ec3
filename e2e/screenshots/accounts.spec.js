import { randomUUID } from 'node:crypto';
import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { listMail, readSignInCode } from '../../dev/backend/readSignInCode.js';
import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { getSignInCodeRef } from '../../functions/src/signIn/signInCodes.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

const createEmail = () => `daniel.${randomUUID().slice(0, 4)}@example.com`;

/** A tournament in which `user` captains the first team and has one event of each of `eventTypes`. */
async function createCareerTournament(backend, { user, eventTypes, ...fields }) {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 2, ...fields });
  const teamId = teams[0].id;
  await addRosterUser(backend, { tournamentId, teamId, user });
  await backend.firestore.doc(`tournaments/${tournamentId}/teams/${teamId}`).update({ captainId: user.id });
  const edits = eventTypes.map((type) => buildEventEdit({ type, teamId, playerId: user.playerId }));
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() }, ...edits);
  await backend.waitForJobs({ tournamentId });
  return { tournamentId, teams, organizer };
}

test('welcome, register and code', async ({ openPhone, backend }) => {
  const email = createEmail();
  const phone = await openPhone();
  await captureScreen(phone, 'welcome.content');
  await phone.setOffline(true);
  await captureWhenVisible(phone, 'You’re offline', 'welcome.offline');

  await phone.tapButton('Sign in / Register');
  await phone.getField('First name').fill('Daniel');
  await phone.getField('E-mail').fill(email);
  await phone.tapButton('Send my code');
  await captureWhenVisible(phone, 'Enter your last name', 'register.field-errors');
  await phone.tapTab('Sign in');
  await phone.tapButton('Send my code');
  await captureWhenVisible(phone, 'Try again', 'sign-in.failed');
  await phone.setOffline(false);
  await phone.tapButton('Try again');

  const code = await readSignInCode(backend.environment, email);
  await phone.getField('Code').fill(code.slice(0, 3));
  await captureScreen(phone, 'code.countdown');
  await phone.getField('Code').fill(code === '481926' ? '481927' : '481926');
  await captureWhenVisible(phone, 'That code isn’t right. Check the e-mail and try again.', 'code.wrong');
  await phone.getField('Code').fill(code);
  await captureWhenVisible(phone, 'Nearly there', 'code.names');

  await getSignInCodeRef(backend.services, email).update({ expiresAt: 0 });
  await phone.page.clock.setFixedTime(Date.now() + 61_000);
  await phone.getField('First name').fill('Daniel');
  await phone.getField('Last name').fill('Okafor');
  await phone.tapButton('Create my account');
  await captureWhenVisible(phone, 'That code has expired. Ask for a new one.', 'code.expired');

  const [{ html }] = await listMail(backend.environment, email);
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  await captureScreen({ page }, 'code.mail');
});

test('a locked code', async ({ openPhone, backend }) => {
  const email = createEmail();
  const phone = await openPhone();
  await phone.tapButton('Sign in / Register');
  await phone.tapTab('Sign in');
  await phone.getField('E-mail').fill(email);
  await captureScreen(phone, 'sign-in.content');
  await phone.tapButton('Send my code');
  const code = await readSignInCode(backend.environment, email);

  await getSignInCodeRef(backend.services, email).update({ attemptCount: 5 });
  await phone.getField('Code').fill(code);
  await captureWhenVisible(phone, 'Too many wrong tries. Ask for a new code.', 'code.locked');
});

test('a new account, then suspended and ended', async ({ openPhone, backend }) => {
  const user = await backend.createUserClient({
    firstName: 'Maximiliano Alessandro',
    lastName: 'Fernández de la Cruz Villanueva',
  });
  const userRef = backend.firestore.doc(`users/${user.userId}`);
  const phone = await openPhone({ user, viewport: { width: 320, height: 700 } });
  await phone.tapTab('Profile');
  await captureWhenVisible(phone, 'Get on a team sheet', 'player-card.empty');

  await userRef.update({ suspendedAt: Date.now() });
  await captureWhenVisible(phone, 'Your account is suspended', 'welcome.suspended');
  await userRef.update({ deletedAt: Date.now() });
  await captureWhenVisible(phone, 'You’ve been signed out', 'welcome.session-ended');
});

test('player cards and settings', async ({ openPhone, backend }) => {
  const player = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor', email: createEmail() });
  const { user } = player;
  const [{ tournamentId, teams, organizer }] = await Promise.all([
    createCareerTournament(backend, { user, eventTypes: ['goal', 'goal', 'yellow'], playersPerTeam: 1 }),
    createCareerTournament(backend, {
      user,
      eventTypes: ['goal', 'red'],
      name: 'Harvest Cup',
      teamNames: ['Dockside', 'Old Oak United'],
      startDate: '2025-09-06',
    }),
  ]);
  const phone = await openPhone({ user: player });
  await phone.tapTab('Profile');
  await captureWhenVisible(phone, 'By tournament', 'player-card.own');
  await phone.tapButton('Edit profile');
  await captureWhenVisible(phone, 'Only you can see your e-mail', 'edit-profile.content');
  await phone.tapButton('Back');
  await phone.tapButton('Settings');
  await captureWhenVisible(phone, 'Appearance', 'settings.registered');
  await phone.getText('Language').click();
  await captureWhenVisible(phone, 'Italiano', 'settings.language');
  await phone.tapButton('Close');
  await phone.tapButton('Community rules');
  await captureWhenVisible(phone, 'Respect everyone', 'community-rules.content');

  const viewerPhone = await openPhone({ user: organizer });
  await viewerPhone.openScreen('PlayerCard', { playerId: user.playerId, tournamentId });
  await captureWhenVisible(viewerPhone, 'Daniel Okafor', 'player-card.other');
  await viewerPhone.openScreen('PlayerCard', { playerId: teams[1].players[0].playerId, tournamentId });
  await captureWhenVisible(viewerPhone, 'Added by name', 'player-card.name-only');
  await viewerPhone.openScreen('PlayerCard', { playerId: randomUUID(), tournamentId });
  await captureWhenVisible(viewerPhone, 'This card isn’t available', 'player-card.unavailable');
});

test('a guest’s profile, settings and name prompt', async ({ openPhone, backend }) => {
  const guest = await backend.createGuestClient();
  const { organizer } = await createCareerTournament(backend, { user: guest.user, eventTypes: ['goal', 'goal'] });
  const phone = await openPhone({ user: guest });
  await phone.tapTab('Profile');
  await captureWhenVisible(phone, '2 goals and 1 appearance so far', 'player-card.locked');
  await phone.tapButton('Register to unlock');
  await captureWhenVisible(phone, 'Get your player card', 'register.guest');
  await phone.tapButton('Back');
  await phone.tapButton('Settings');
  await captureWhenVisible(phone, 'Appearance', 'settings.guest');
  await phone.tapButton('Sign out');
  await captureWhenVisible(phone, 'Sign out?', 'settings.sign-out');
  await phone.tapButton('Cancel');
  await phone.openScreen('PlayerCard', { playerId: organizer.user.playerId });
  await captureWhenVisible(phone, 'Player cards are locked', 'player-card.other-locked');

  const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false, name: 'Harvest Cup' });
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapButton('Request access');
  await captureWhenVisible(phone, 'What’s your name?', 'register.guest-name');
});

test('the crash fallback', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await phone.tapTab('Profile');
  // The team screen throws during render when its route has no params.
  await phone.openScreen('Team');
  await captureWhenVisible(phone, 'Something went wrong', 'welcome.crash');
});
