import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { switchNotificationsOn } from '../../dev/seed/notifications.js';
import { addFollower, buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const ANNOUNCEMENT =
  'The Riverside Park car park is closed on Sunday. Use the one on Mill Road, five minutes’ walk away.';

async function captureState(phone, name, text) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

test('a follower’s notifications', async ({ openPhone, backend }) => {
  const [organizer, player] = [
    await backend.createUserClient(),
    await backend.createUserClient({ firstName: 'Aisha' }),
  ];
  const phone = await openPhone({ user: player });
  await phone.openScreen('NotificationPreferences');
  await captureState(phone, 'notification-preferences.empty', 'Nothing to follow yet');
  // Closes that screen, whose listener would start just as the preferences are created; see docs/development.md.
  await phone.restartApp();
  await phone.openScreen('Inbox');
  await captureState(phone, 'inbox.empty', 'All quiet');

  const { tournamentId, teams, venues, matches } = await createTournament(organizer, { playersPerTeam: 2 });
  await addFollower(organizer, player, tournamentId);
  await addRosterUser(backend.services, { tournamentId, teamId: teams[0].id, user: player.user });
  await switchNotificationsOn(player, tournamentId);
  await phone.tapButton('Mark all as read');
  await organizer.runCommand('postAnnouncement', { tournamentId, announcementId: 'car-park', text: ANNOUNCEMENT });
  await editMatch(organizer, matches[1], {
    type: 'setSchedule',
    kickoff: Date.now() + 86_400_000,
    venueId: venues[0].id,
  });
  await editMatch(organizer, matches[2], { type: 'postpone' });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  await phone.openScreen('Tournament', { tournamentId });
  await backend.waitForJobs({ tournamentId });
  const [scorer] = teams[0].players;
  await editMatch(
    organizer,
    matches[0],
    buildEventEdit({ teamId: teams[0].id, playerId: scorer.playerId, minute: 23 }),
  );
  await captureState(phone, 'inbox.banner', `${scorer.name} 23′`);
  await editMatch(organizer, matches[0], { type: 'finish' });
  await phone.page.getByRole('alert').getByText('Full time').click();
  await expect(phone.page.getByRole('switch', { checked: true })).toBeEnabled();
  await captureScreen(phone, 'match.bell');

  await phone.openScreen('Inbox');
  await captureState(phone, 'inbox.unread', ANNOUNCEMENT);
  await phone.tapButton('Notification settings');
  await captureState(phone, 'notification-preferences.permission-denied', 'Only my team');
  await phone.restartApp();
  await phone.tapTab('My tournaments');
  await captureState(phone, 'my-tournaments.unread', 'Ashcombe Sunday League');
});

test('preferences with the permission granted', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 2 });
  await switchNotificationsOn(organizer, tournamentId);
  const phone = await openPhone({ user: organizer, permissions: ['notifications'] });
  await phone.openScreen('NotificationPreferences');
  await expect(phone.getText('Live goals')).toBeVisible();
  await expect(phone.getText('Notifications are off on this phone')).toBeHidden();
  await captureScreen(phone, 'notification-preferences.content');
});

test('an organizer’s announcements', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 2 });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Tournament', { tournamentId });
  await captureState(phone, 'fixtures.organizer', 'Round 1');
  await phone.tapButton('Organizer dashboard');
  await phone.page.getByRole('button', { name: /^Announcements/ }).click();
  await captureState(phone, 'announcements.empty', 'No announcements yet');
  await phone.tapButton('New announcement');
  await phone.tapButton('Send to everyone');
  await captureState(phone, 'announcements.field-error', 'Write your message first');
  await phone.getField('Message').fill(ANNOUNCEMENT);
  await phone.tapButton('Send to everyone');
  await expect(phone.page.getByText(/^Today/).filter({ visible: true })).toBeVisible();
  await captureScreen(phone, 'announcements.sent');
});
