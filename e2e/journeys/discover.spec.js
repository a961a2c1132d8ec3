import { randomInt } from 'node:crypto';
import { createTournament } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { setLocationPermission } from '../support/setLocationPermission.js';

const DRAFT_OPTIONS = { teamCount: 0, hasFixtures: false };

/** Tests share the database, so each one searches around a point of its own. */
function createPosition() {
  return { lat: randomInt(-60, -20), lng: randomInt(-170, 170) };
}

async function openExplainerAsNewGuest(openPhone, { lat, lng }) {
  const phone = await openPhone({ geolocation: { latitude: lat, longitude: lng } });
  await setLocationPermission(phone, 'prompt');
  await phone.tapButton('Continue as guest');
  await expect(phone.getText('Find football near you')).toBeVisible();
  return phone;
}

test('acceptance 1: a new guest who allows location sees only tournaments within 20 km', async ({
  openPhone,
  backend,
}) => {
  const { lat, lng } = createPosition();
  const organizer = await backend.createUserClient();
  await createTournament(organizer, { ...DRAFT_OPTIONS, name: 'Inside Cup', lat: lat + 0.179, lng });
  await createTournament(organizer, { ...DRAFT_OPTIONS, name: 'Outside Cup', lat: lat + 0.181, lng });
  const phone = await openExplainerAsNewGuest(openPhone, { lat, lng });

  await setLocationPermission(phone, 'granted');
  await phone.tapButton('Allow location');

  await expect(phone.getButton(/^Inside Cup, .*19\.9 km away/)).toBeVisible();
  await expect(phone.getText('Outside Cup')).toBeHidden();
});

test('acceptance 2: denying location shows an explanation, a settings button and no list', async ({
  openPhone,
  backend,
}) => {
  const position = createPosition();
  await createTournament(await backend.createUserClient(), { ...DRAFT_OPTIONS, name: 'Local Cup', ...position });
  const phone = await openExplainerAsNewGuest(openPhone, position);

  await setLocationPermission(phone, 'denied');
  await phone.tapButton('Allow location');

  await expect(phone.getText(/Cupside needs your location/)).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getText('Local Cup')).toBeHidden();
});

test('acceptance 3: a request shows Pending, and approval reveals the fixtures', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, { teamCount: 2, ...createPosition() });
  const guestPhone = await openPhone({ user: await backend.createGuestClient() });
  const fixture = guestPhone.getButton(new RegExp(teams[0].name));
  await guestPhone.openScreen('Tournament', { tournamentId });

  await guestPhone.tapButton('Request access');
  await guestPhone.tapButton('Not now');

  await expect(guestPhone.getButton('Pending')).toBeVisible();
  await expect(fixture).toBeHidden();

  const organizerPhone = await openPhone({ user: organizer });
  await organizerPhone.openScreen('Requests', { tournamentId });
  await organizerPhone.tapButton(/^Approve Guest/);

  await expect(fixture).toBeVisible();
});
