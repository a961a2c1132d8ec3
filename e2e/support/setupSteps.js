import { expect } from '@playwright/test';
import { createTournament } from '../../dev/seed/tournaments.js';

async function copyText({ page }, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
}

/** Opens the Teams screen of a new tournament without teams, and then disconnects the organizer's phone. */
export async function openEmptyTeamsOffline({ openPhone, backend }) {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Teams', { tournamentId });
  await expect(phone.getText('No teams yet')).toBeVisible();
  await phone.setOffline(true);
  return { organizer, tournamentId, phone };
}

/** Starts and ends on the Teams screen, in 3 taps. */
export async function pasteTeams(phone, teamNames) {
  await copyText(phone, teamNames.map((name, index) => `${index + 1}. ${name}`).join('\n'));
  await phone.tapButton('Paste a list');
  await phone.tapButton('Paste');
  await phone.tapButton(`Add ${teamNames.length} teams`);
  await expect(phone.getField('Your list')).toHaveCount(0);
}

/** Starts and ends on the dashboard, in 3 taps, and accepts the suggested days, times and venues. */
export async function scheduleMatches(phone) {
  await phone.tapButton('Set times');
  await phone.tapButton('Preview schedule');
  await phone.tapButton('Save schedule');
  await expect(phone.getText(/^\d+ match(es)? scheduled$/)).toBeVisible();
}
