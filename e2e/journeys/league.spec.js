import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { finishMatch, recordGoal, startMatch } from '../support/matchSteps.js';
import { registerWithCode } from '../support/signInSteps.js';
import { fillWizard } from '../support/wizardSteps.js';

// No other test lists a tournament around this point.
const GEOLOCATION = { latitude: 40.41, longitude: -3.7 };

async function registerOrganizer(phone, backend) {
  const email = `${randomUUID()}@example.com`;
  await phone.tapButton('Sign in / Register');
  await registerWithCode(phone, backend, { firstName: 'Maria', lastName: 'Keane', email });
}

async function createLeague(phone, name, teamNames) {
  await phone.tapTab('My tournaments');
  await phone.tapButton('Create');
  await fillWizard(phone, { name });
  await phone.tapButton('Create tournament');
  await phone.tapButton('Add teams');
  for (const teamName of teamNames) {
    await phone.getField('Team name').fill(teamName);
    await phone.tapButton('Add team');
    await expect(phone.getText(teamName)).toBeVisible();
  }
  await phone.tapButton('Generate fixtures');
  await phone.tapButton('Confirm fixtures');
  await expect(phone.getText('1 match is ready')).toBeVisible();
  await phone.tapButton('Back');
}

test('a guest follows each goal and the table of a league that a new organizer runs', async ({
  openPhone,
  backend,
}) => {
  const name = `League ${randomUUID().slice(0, 8)}`;
  const organizer = await openPhone({ geolocation: GEOLOCATION });
  await registerOrganizer(organizer, backend);
  await createLeague(organizer, name, ['Red Lions', 'Canal Street']);

  const guest = await openPhone({ geolocation: GEOLOCATION, permissions: ['geolocation'] });
  await guest.tapButton('Continue as guest');
  await guest.tapButton(new RegExp(`^${name},`));
  await guest.tapButton('Request access');
  await guest.tapButton('Not now');
  await organizer.tapButton(/^Requests, 1/);
  await organizer.tapButton(/^Approve Guest/);
  await expect(guest.getButton(/Red Lions v Canal Street/)).toBeVisible();

  await organizer.tapButton('Back');
  await organizer.tapButton(/Red Lions v Canal Street/);
  await startMatch(organizer);
  await recordGoal(organizer, 'Canal Street');
  await expect(guest.getButton(/Red Lions 0, Canal Street 1/)).toBeVisible();
  await recordGoal(organizer, 'Canal Street');
  await expect(guest.getButton(/Red Lions 0, Canal Street 2/)).toBeVisible();

  await guest.tapTab('Standings');
  await expect(guest.getButton(/Canal Street, 0 points/)).toBeVisible();
  await finishMatch(organizer);
  await expect(guest.getButton(/^1\. Canal Street, 3 points/)).toBeVisible();
});
