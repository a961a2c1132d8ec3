import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cupside/domain';
import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { writeCaptain } from '../../dev/backend/writeCaptain.js';
import { createLink, redeemLink } from '../../dev/seed/links.js';
import { writeMembership, writeNamedMembers } from '../../dev/seed/members.js';
import { getPlayerName } from '../../dev/seed/names.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { createScoringGuest, enterSignInCode } from '../support/guestMergeSteps.js';

const tapRow = (phone, name) => phone.page.getByRole('button', { name }).click();
const tapSheetButton = (phone, name) => phone.page.getByRole('dialog').getByRole('button', { name }).click();

/** A league with a member in each role, and its `owner`. */
async function createLeagueWithMembers(backend) {
  const createClient = (firstName, lastName) => backend.createUserClient({ firstName, lastName });
  const [owner, coOrganizer, captain, player, follower, removedUser, guest] = await Promise.all([
    createClient('Martin', 'Hale'),
    createClient('Priya', 'Nair'),
    createClient('Daniel', 'Okafor'),
    createClient('Luca', 'Ferraro'),
    createClient('Maximiliana Wilhelmina', 'Featherstonehaugh-Cholmondeley Smythe'),
    createClient('Rob', 'Tanner'),
    backend.createGuestClient({ firstName: 'Kofi' }),
  ]);
  const league = await createTournament(owner, { teamCount: 2, playersPerTeam: 2 });
  const { tournamentId, teams } = league;
  await writeMembership(backend, { tournamentId, user: coOrganizer.user, role: 'organizer' });
  await writeMembership(backend, { tournamentId, user: follower.user });
  await writeMembership(backend, { tournamentId, user: removedUser.user, state: 'removed' });
  await writeCaptain(backend.firestore, { tournamentId, teamId: teams[0].id, user: captain.user });
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: guest.user });
  await redeemLink(player, await createLink(owner, { tournamentId, kind: 'team', teamId: teams[1].id }));
  return { ...league, owner };
}

test('members and their roles', async ({ openPhone, backend }) => {
  const { tournamentId, owner } = await createLeagueWithMembers(backend);
  const phone = await openPhone({ user: owner });

  await phone.openScreen('Members', { tournamentId });
  await captureWhenVisible(phone, 'Luca Ferraro', 'members.content');
  await tapRow(phone, /^Luca Ferraro/);
  await captureWhenVisible(phone, 'View player card', 'members.menu');
  await tapSheetButton(phone, 'Remove from tournament');
  await captureWhenVisible(phone, 'Revoke the link they used', 'members.remove');
  await tapSheetButton(phone, 'Close');
  await tapRow(phone, /^Kofi/);
  await captureWhenVisible(phone, 'A guest has to register first.', 'members.guest-menu');
  await tapSheetButton(phone, 'Close');
  await tapRow(phone, /^Daniel Okafor/);
  await tapSheetButton(phone, 'Make co-organizer');
  await phone.setOffline(true);
  await captureWhenVisible(phone, /This needs a connection/, 'members.promote-offline');
  await phone.setOffline(false);
  await tapSheetButton(phone, 'Close');
  await phone.tapTab('Removed · 1');
  await tapRow(phone, /^Rob Tanner/);
  await tapSheetButton(phone, 'Restore access');
  await captureWhenVisible(phone, 'Let Rob Tanner back in?', 'members.restore');
  await tapSheetButton(phone, 'Restore access');
  await captureWhenVisible(phone, 'Nobody has been removed', 'members.none-removed');
  await expect(phone.getText('Rob Tanner has access again')).toBeHidden();
  await phone.tapTab('Members · 7');
  await phone.getField('Search by name').fill('Zidane');
  await captureWhenVisible(phone, 'Nobody by that name', 'members.no-results');
});

test('merging a player and transferring ownership', async ({ openPhone, backend }) => {
  const { tournamentId, teams, owner } = await createLeagueWithMembers(backend);
  const { name } = teams[0].players[0];
  const phone = await openPhone({ user: owner });

  await phone.openScreen('Team', { tournamentId, teamId: teams[0].id });
  await phone.tapButton(`Options for ${name}`);
  await captureWhenVisible(phone, 'Merge with a member', 'team.merge-menu');
  await tapSheetButton(phone, 'Merge with a member');
  await captureWhenVisible(phone, `Which member is ${name}?`, 'team.merge-picker');
  await tapRow(phone, /^Priya Nair/);
  await captureWhenVisible(phone, 'Are they the same person?', 'team.merge-confirm');
  await tapSheetButton(phone, 'Merge players');
  await expect(phone.getButton('Options for Priya Nair')).toBeVisible();

  await phone.openScreen('Dashboard', { tournamentId });
  await phone.page.getByRole('button', { name: /^Members/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'dashboard.members-tile');
  await phone.tapButton('Tournament options');
  await tapSheetButton(phone, 'Transfer ownership');
  await captureWhenVisible(phone, 'Who takes over?', 'dashboard.transfer');
  await tapRow(phone, /^Priya Nair/);
  await captureWhenVisible(phone, 'Make Priya Nair the owner?', 'dashboard.transfer-confirm');
  await tapSheetButton(phone, 'Transfer ownership');
  await expect(phone.getText('Priya Nair now owns the tournament')).toBeVisible();

  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapButton('Tournament menu');
  await tapSheetButton(phone, 'Leave tournament');
  await captureWhenVisible(phone, 'Leave Ashcombe Sunday League?', 'fixtures.leave');
  await phone.tapButton('Leave');
  await expect(phone.page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a tournament from one member to the limit', async ({ openPhone, backend }) => {
  const owner = await backend.createUserClient();
  const { tournamentId } = await createTournament(owner, { teamCount: 0, hasFixtures: false });
  const phone = await openPhone({ user: owner });
  await phone.openScreen('TransferOwnership', { tournamentId });
  await captureWhenVisible(phone, 'Nobody can take over yet', 'dashboard.transfer-empty');
  await phone.openScreen('Members', { tournamentId });
  await captureWhenVisible(phone, 'Members · 1', 'members.only-owner');
  await phone.page.context().close();

  const names = Array.from({ length: LIMITS.members - 1 }, (_, index) => getPlayerName(index));
  await writeNamedMembers(backend, { tournamentId, names });
  const secondPhone = await openPhone({ user: owner });
  await secondPhone.openScreen('Members', { tournamentId });
  await expect(secondPhone.getText(`Members · ${LIMITS.members}`)).toBeVisible();
  await secondPhone.getField('Search by name').fill(getPlayerName(7));
  await captureWhenVisible(secondPhone, getPlayerName(7), 'members.search-at-limit');
  await secondPhone.setOffline(true);
  await secondPhone.getField('Search by name').fill('Zidane');
  await captureWhenVisible(secondPhone, 'Not all members were searched', 'members.search-offline');
});

test("the question about a guest's record", async ({ openPhone, backend }) => {
  const { guest } = await createScoringGuest(backend);
  const account = await backend.createUserClient({ email: `daniel.${randomUUID().slice(0, 6)}@example.com` });
  const phone = await openPhone({ user: guest });

  await enterSignInCode(phone, backend, account.user.email);

  await expect(phone.getText('Is this record yours?')).toBeVisible();
  await expect(phone.page.getByLabel('Goals: 2').filter({ visible: true })).toBeVisible();
  await captureScreen(phone, 'code.merge-prompt');
});
