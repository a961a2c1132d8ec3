import { buildLinkUrl } from '@cupside/domain';
import { createLink, expireLink, redeemLink, revokeLink } from '../../dev/seed/links.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openLink } from '../support/linkSteps.js';

const tapRow = (phone, title) => phone.page.getByRole('button', { name: title }).first().click();

async function createLeague(backend) {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, { playersPerTeam: 2 });
  const createLeagueLink = (kind, team) => createLink(organizer, { tournamentId, kind, teamId: team?.id ?? null });
  const [expiredLink, revokedLink] = [await createLeagueLink('access'), await createLeagueLink('team', teams[1])];
  await expireLink(backend.firestore, expiredLink);
  await revokeLink(organizer, revokedLink);
  return { organizer, tournamentId, teams, createLeagueLink, expiredLink, revokedLink };
}

async function joinByLink(backend, link, names) {
  const client = await backend.createUserClient(names);
  await redeemLink(client, link);
  return client;
}

test('a guest opens links', async ({ openPhone, backend }) => {
  const { tournamentId, teams, createLeagueLink, expiredLink, revokedLink } = await createLeague(backend);
  const phone = await openPhone();
  await captureWhenVisible(phone, 'I have a link', 'welcome.link-entry');
  await phone.tapButton('I have a link');
  await captureWhenVisible(phone, 'Got an invitation?', 'link.paste');
  await phone.getField('Link or message').fill('See you on Sunday');
  await phone.tapButton('Open link');
  await captureWhenVisible(phone, /There’s no Cupside link/, 'link.paste-error');
  await phone.getField('Link or message').fill(`Join us: ${buildLinkUrl('cupside://join', expiredLink.token)}`);
  await phone.tapButton('Open link');
  await captureWhenVisible(phone, 'Your invitation is waiting', 'welcome.invitation');
  await phone.tapButton('Continue as guest');
  await captureWhenVisible(phone, 'Link expired', 'link.expired');
  await phone.page.route(
    '**/runCommand',
    async (route) => {
      await captureWhenVisible(phone, 'Checking your link', 'link.checking');
      await route.continue();
    },
    { times: 1 },
  );
  await openLink(phone, revokedLink);
  await captureWhenVisible(phone, 'Link revoked', 'link.revoked');
  await openLink(phone, { token: 'abc' });
  await captureWhenVisible(phone, 'This link doesn’t work', 'link.invalid');
  await phone.tapButton('Find tournaments nearby');
  await captureWhenVisible(phone, 'I have a link', 'discover.link-entry');
  await phone.openScreen('Tournament', { tournamentId });
  await captureWhenVisible(phone, 'Request access', 'tournament-preview.link-entry');

  const captainLink = await createLeagueLink('captain', teams[0]);
  await phone.setOffline(true);
  await openLink(phone, captainLink);
  await captureWhenVisible(phone, 'Waiting for a connection', 'link.offline');
  await phone.setOffline(false);
  await captureWhenVisible(phone, 'Register to be captain', 'link.registration-needed');
  await phone.restartApp();
  await phone.openScreen('Team', { tournamentId, teamId: teams[0].id });
  await captureWhenVisible(phone, 'Your claim waits until you do.', 'team.guest-claim');
});

test('a registered player opens links', async ({ openPhone, backend }) => {
  const { tournamentId, teams, createLeagueLink } = await createLeague(backend);
  const player = await backend.createUserClient({ firstName: 'Maya', lastName: 'Lindqvist' });
  const phone = await openPhone({ user: player });
  async function captureOutcome(link, title, name, buttonName = 'See the fixtures') {
    await openLink(phone, link);
    await captureWhenVisible(phone, title, name);
    await phone.tapButton(buttonName);
  }

  const teamLink = await createLeagueLink('team', teams[0]);
  const takenCaptainLink = await createLeagueLink('captain', teams[1]);
  await joinByLink(backend, takenCaptainLink, { firstName: 'Daniel', lastName: 'Okafor' });
  const followOnly = 'I’m not playing, just follow';
  async function waitForLeaving() {
    const entryPath = `tournaments/${tournamentId}/roster/${player.user.playerId}`;
    await expect.poll(async () => (await backend.readDocument(entryPath)).teamId).toBeNull();
    await expect(phone.getText('You’re following, not playing')).toBeHidden();
  }

  await captureOutcome(await createLeagueLink('access'), 'You’re in', 'link.access-granted');
  await captureOutcome(takenCaptainLink, 'Captaincy pending', 'link.captaincy-pending');
  await captureOutcome(teamLink, 'You already have a team', 'link.other-team');
  await phone.openScreen('Team', { tournamentId, teamId: teams[1].id });
  await captureWhenVisible(phone, 'An organizer still has to confirm you.', 'team.own-claim');
  await tapRow(phone, 'Leave team');
  await captureWhenVisible(phone, 'Leave', 'team.leave');
  await phone.tapButton('Leave');
  await waitForLeaving();
  await captureOutcome(teamLink, 'You’re on the team', 'link.joined', followOnly);
  await waitForLeaving();
  await captureOutcome(teamLink, 'You’re following', 'link.following', `Join ${teams[0].name} again`);
  await phone.getText('You’re on the team').waitFor();
  await phone.tapButton('See the fixtures');
  await captureOutcome(
    await createLeagueLink('captain', teams[0]),
    'You’re the captain',
    'link.captain',
    'Invite teammates',
  );
  await captureWhenVisible(phone, 'Share link', 'links.invite');
  await phone.tapButton('Manage links');
  await captureWhenVisible(phone, 'New link', 'links.team');

  await phone.openScreen('Team', { tournamentId, teamId: teams[0].id });
  await phone.getText('Leave team').scrollIntoViewIfNeeded();
  await captureWhenVisible(phone, 'Hand over captaincy', 'team.captain-options');

  await backend.firestore.doc(`tournaments/${tournamentId}/memberships/${player.userId}`).update({ state: 'removed' });
  await openLink(phone, teamLink);
  await captureWhenVisible(
    phone,
    'A link can’t let you back into this tournament. Only its organizer can.',
    'link.removed',
  );
});

test('an organizer manages links and claims', async ({ openPhone, backend }) => {
  const { organizer, tournamentId, teams, createLeagueLink } = await createLeague(backend);
  const captainLink = await createLeagueLink('captain', teams[0]);
  await joinByLink(backend, captainLink, { firstName: 'Daniel', lastName: 'Okafor' });
  await joinByLink(backend, captainLink, { firstName: 'Rafael', lastName: 'Soares' });
  await joinByLink(backend, captainLink, { firstName: 'Aisha', lastName: 'Begum' });
  const emptyLeague = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Dashboard', { tournamentId });
  await captureWhenVisible(phone, '2 captaincy claims', 'dashboard.captaincy-claims');
  await tapRow(phone, '2 captaincy claims');
  await captureWhenVisible(phone, 'Captaincy claims', 'team.claims');
  await phone.tapButton('Back');
  await tapRow(phone, /^Links/);
  await phone.tapButton('New link');
  await captureWhenVisible(phone, 'Create link', 'links.create');
  await phone.tapTab('Team');
  await phone.tapButton('Create link');
  await captureWhenVisible(phone, 'Choose a team', 'links.create-error');
  await phone.tapTab('Access');
  await phone.tapButton('Create link');
  await captureWhenVisible(phone, 'Share link', 'links.qr-code');
  await phone.tapButton('Close');
  await captureWhenVisible(phone, 'Revoked', 'links.list');
  await phone.openScreen('Team', { tournamentId, teamId: teams[1].id });
  await captureWhenVisible(phone, 'No captain yet', 'team.no-captain');
  await phone.openScreen('Links', { tournamentId: emptyLeague.tournamentId });
  await captureWhenVisible(phone, 'No links yet', 'links.empty');
});

test('links with long names, and after the tournament has ended', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, {
    name: 'Ashcombe and District Veterans Sunday Morning Challenge Cup',
    teamNames: ['Wolverhampton Metropolitan Waterworks Recreation Reserves FC', 'Canal Street'],
    hasFixtures: false,
  });
  const teamLink = await createLink(organizer, { tournamentId, kind: 'team', teamId: teams[0].id });
  const accessLink = await createLink(organizer, { tournamentId, kind: 'access', teamId: null });
  const playerPhone = await openPhone({ user: await backend.createUserClient() });
  await openLink(playerPhone, teamLink);
  await captureWhenVisible(playerPhone, 'You’re on the team', 'link.long-names');

  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Links', { tournamentId });
  await tapRow(phone, /Team link/);
  await captureWhenVisible(phone, 'Share link', 'links.long-names');
  await phone.tapButton('Close');
  await phone.tapButton('New link');
  await phone.tapTab('Team');
  await captureWhenVisible(phone, 'Create link', 'links.create-long-names');
  await phone.tapButton('Close');

  await organizer.runCommand('setTournamentStatus', { tournamentId, transition: 'cancel' });
  await expect(phone.getButton('New link')).toBeHidden();
  await captureScreen(phone, 'links.tournament-ended');
  await playerPhone.tapButton('See the fixtures');
  await openLink(playerPhone, accessLink);
  await captureWhenVisible(playerPhone, 'It isn’t taking new players or followers.', 'link.tournament-ended');
});

test('too many link attempts', async ({ openPhone, backend }) => {
  const user = await backend.createGuestClient();
  await backend.firestore
    .doc(`rateLimits/linkAttemptsPerHour-${user.userId}`)
    .set({ count: 30, windowEndsAt: Date.now() + 3_600_000 });
  const phone = await openPhone({ user });

  await openLink(phone, { token: 'abc' });

  await captureWhenVisible(phone, /You can open 30 links an hour/, 'link.rate-limited');
});

test('the landing page', async ({ openPhone, backend }) => {
  const phone = await openPhone();
  const { joinUrl } = backend.environment;

  await phone.page.goto(buildLinkUrl(joinUrl, 'abc123'));
  await expect(phone.page.getByRole('link', { name: 'Open in Cupside' })).toHaveAttribute(
    'href',
    'cupside://join#abc123',
  );
  await captureScreen(phone, 'landing-page.invitation');
  await phone.page.goto(joinUrl);
  await captureWhenVisible(phone, 'This link is incomplete', 'landing-page.incomplete');
  await phone.page.goto(`${backend.environment.httpFunctionUrl}/unknown`);
  await captureWhenVisible(phone, 'Page not found', 'landing-page.not-found');
});
