import { randomUUID } from 'node:crypto';
import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { readSignInCode } from '../../dev/backend/readSignInCode.js';
import {
  blockUser,
  buildProfileTarget,
  buildStoryTarget,
  buildTournamentTarget,
  sendReport,
} from '../../dev/seed/moderation.js';
import { writeStory } from '../../dev/seed/stories.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { openConsole, signInToConsole } from '../support/consoleSteps.js';
import { expect, test } from '../support/fixtures.js';
import { requestWebCode, submitWebCode } from '../support/webSignInSteps.js';

async function captureWithText({ page }, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen({ page }, name);
}

async function createLeague(backend) {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, { teamCount: 2 });
  async function createPlayer(firstName, lastName) {
    const client = await backend.createUserClient({ firstName, lastName });
    await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: client.user });
    return client;
  }
  return { organizer, tournamentId, createPlayer };
}

test('report and block', async ({ openPhone, backend }) => {
  const { tournamentId, createPlayer } = await createLeague(backend);
  const user = await createPlayer('Maya', 'Lindqvist');
  const offender = await createPlayer('Tom', 'Reyes');
  const phone = await openPhone({ user });

  await phone.openScreen('Settings');
  await captureWithText(phone, 'Safety and privacy', 'settings.safety');
  await phone.tapButton('Blocked users');
  await captureWithText(phone, 'You haven’t blocked anyone', 'blocked-users.empty');
  await phone.tapButton('Back');

  await phone.openScreen('PlayerCard', { playerId: offender.user.playerId, tournamentId });
  await phone.tapButton('Report or block');
  await captureWithText(phone, 'Report profile', 'player-card.menu');
  await phone.tapButton('Report profile');
  await phone.tapButton('Send report');
  await captureWithText(phone, 'Choose a reason', 'report.field-errors');
  await phone.page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await phone.getField('Note (optional)').fill('He keeps posting about our keeper.');
  await captureScreen(phone, 'report.reasons');
  await phone.tapButton('Send report');
  await captureWithText(phone, 'Thanks for telling us', 'report.sent');
  await phone.getText('Block Tom Reyes').click();
  await captureWithText(phone, 'Block Tom Reyes?', 'report.block-confirmation');
  await phone.tapButton('Block');
  await captureWithText(phone, 'You can undo this in Settings.', 'report.blocked');
  await phone.tapButton('Done');
  await captureWithText(phone, 'Your stories and player cards are hidden', 'player-card.blocked');

  await blockUser(user, await createPlayer('Maximiliana Konstantina', 'Featherstonehaugh-Cholmondeley'));
  await phone.openScreen('BlockedUsers');
  await captureWithText(phone, 'Featherstonehaugh', 'blocked-users.content');
});

test('rules, privacy and tournament reports', async ({ openPhone, backend }) => {
  const { tournamentId } = await createLeague(backend);
  const phone = await openPhone({ user: await backend.createUserClient() });

  await phone.openScreen('CommunityRules', { isAcceptanceRequired: true });
  await captureWithText(phone, 'I accept the rules', 'community-rules.acceptance');
  await phone.tapButton('I accept the rules');
  await expect(phone.getText('I accept the rules')).toHaveCount(0);
  await phone.openScreen('PrivacyNotice');
  await captureWithText(phone, 'Only what the game needs', 'privacy-notice.content');

  await phone.openScreen('Tournament', { tournamentId });
  await captureWithText(phone, 'Request access', 'tournament-preview.reportable');
  await phone.tapButton('Report tournament');
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await captureWithText(phone, 'It isn’t a real tournament', 'report.small-phone');
  await phone.setOffline(true);
  await phone.getText('Spam or a scam').click();
  await phone.tapButton('Send report');
  await captureWithText(phone, 'Report saved', 'report.queued');
});

test('moderator console', async ({ page, backend }) => {
  const { organizer, tournamentId, createPlayer } = await createLeague(backend);
  const moderator = await backend.createUserClient({
    firstName: 'Ines',
    lastName: 'Duarte',
    email: `ines.${randomUUID().slice(0, 6)}@example.com`,
    isModerator: true,
  });
  const [reporter, author] = [await createPlayer('Maya', 'Lindqvist'), await createPlayer('Callum', 'Reid')];
  const story = await writeStory(backend.services, author, { tournamentId });
  await writeStory(backend.services, reporter, { tournamentId, moderation: 'pending' });
  await sendReport(reporter, buildStoryTarget(story), { reason: 'privacy', note: 'My son is in this photo.' });
  await sendReport(organizer, buildStoryTarget(story), { reason: 'harassment' });
  const tournamentTarget = buildTournamentTarget({ tournamentId });
  await sendReport(reporter, tournamentTarget, { reason: 'fake', note: 'Nobody plays at this ground.' });
  await sendReport(organizer, buildProfileTarget(author), { reason: 'impersonation' });
  const openQueue = (name) => page.getByRole('link', { name }).click();

  await page.setViewportSize({ width: 1100, height: 900 });
  await openConsole(page, backend);
  await captureWithText({ page }, 'Send my code', 'moderator-console.signed-out');
  await requestWebCode(page, author.user.email);
  await submitWebCode(page, '12');
  await captureWithText({ page }, 'Enter the 6 digits', 'moderator-console.code');
  await submitWebCode(page, await readSignInCode(backend.environment, author.user.email));
  await captureWithText({ page }, 'For moderators only', 'moderator-console.forbidden');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('E-mail').waitFor();

  await signInToConsole(page, backend, moderator);
  await captureWithText({ page }, 'My son is in this photo.', 'moderator-console.reports');
  await moderator.runCommand('applyModerationAction', { actionName: 'hideTournament', target: tournamentTarget });
  const tournamentItem = page.getByRole('article').filter({ hasText: 'Nobody plays at this ground.' }).last();
  await tournamentItem.getByRole('button', { name: 'Dismiss' }).click();
  await captureWithText({ page }, 'already handled', 'moderator-console.already-handled');

  await openQueue('Held media');
  await captureWithText({ page }, 'Maya Lindqvist', 'moderator-console.held-media');
  const heldItem = page.getByRole('article', { name: 'Maya Lindqvist' }).last();
  await heldItem.getByRole('button', { name: 'Remove media' }).click();
  await captureWithText({ page }, 'deleted for good', 'moderator-console.confirmation');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove media' }).click();
  await expect(page.getByRole('status')).toHaveText('Media removed');

  await captureWithText({ page }, 'Media removed', 'moderator-console.empty-queue');

  await openQueue('Audit log');
  await captureWithText({ page }, 'Tournament hidden', 'moderator-console.audit-log');
  await page.setViewportSize({ width: 390, height: 844 });
  await openQueue('Suspended and hidden');
  await captureWithText({ page }, 'Show tournament', 'moderator-console.phone');
});
