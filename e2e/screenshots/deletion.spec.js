import { addFollower, createTournament } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { signInToWebPage } from '../support/webSignInSteps.js';

async function createOwner(backend) {
  const owner = await backend.createUserClient({ email: `martin.${Date.now() % 100_000}@example.com` });
  const coOrganizer = await backend.createUserClient({ firstName: 'Maria', lastName: 'Kovac' });
  await createTournament(owner, { name: 'Harbour Five-a-Side Cup', teamCount: 0, hasFixtures: false });
  const { tournamentId } = await createTournament(owner, { teamCount: 0, hasFixtures: false });
  await addFollower(owner, coOrganizer, tournamentId);
  await owner.runCommand('promoteMember', { tournamentId, userId: coOrganizer.userId });
  return owner;
}

/** Holds the next request for `commandName`, and returns the function that fails it. */
async function holdCommand({ page }, commandName) {
  let releaseRequest;
  const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
  await page.route('**/runCommand', async function handleRoute(route) {
    if (route.request().postDataJSON()?.data.commandName !== commandName) return route.fallback();
    await releasePromise;
    await route.abort();
    return page.unroute('**/runCommand', handleRoute);
  });
  return releaseRequest;
}

test('account deletion by an owner', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await createOwner(backend) });
  const failPreview = await holdCommand(phone, 'getDeletionPreview');
  await phone.openScreen('DeleteAccount');
  await expect(phone.getText('What happens')).toBeVisible();
  await captureScreen(phone, 'delete-account.loading');
  failPreview();
  await expect(phone.getText('We couldn’t check your tournaments')).toBeVisible();
  await captureScreen(phone, 'delete-account.error');
  await phone.tapButton('Retry');
  await expect(phone.getText('Passes to Maria K.')).toBeVisible();
  await captureScreen(phone, 'delete-account.owner');

  const failDeletion = await holdCommand(phone, 'deleteAccount');
  await phone.tapButton('Delete my account');
  await captureScreen(phone, 'delete-account.confirm');
  await phone.tapButton('Delete for good');
  await expect(phone.getButton('Deleting your account…')).toBeVisible();
  await captureScreen(phone, 'delete-account.in-progress');
  failDeletion();
  await expect(phone.getText('We couldn’t delete your account')).toBeVisible();
  await captureScreen(phone, 'delete-account.failed');

  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');
  await expect(phone.getText('Your account is deleted')).toBeVisible();
  await captureScreen(phone, 'delete-account.done');
});

test('account deletion by a guest on a small phone', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createGuestClient(), viewport: { width: 320, height: 640 } });
  await phone.openScreen('DeleteAccount');
  await expect(phone.getButton('Delete my account')).toBeEnabled();
  await captureScreen(phone, 'delete-account.guest');
  await phone.setOffline(true);
  await expect(phone.getText('Deleting your account needs a connection.')).toBeVisible();
  await captureScreen(phone, 'delete-account.offline');
});

test('account deletion on the web', async ({ page, backend }) => {
  const owner = await createOwner(backend);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${backend.environment.httpFunctionUrl}/delete-account`);
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await captureScreen({ page }, 'web-delete-account.sign-in');
  await signInToWebPage(page, backend, owner.user.email);
  await expect(page.getByText('Passes to Maria K.')).toBeVisible();
  await captureScreen({ page }, 'web-delete-account.owner');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen({ page }, 'web-delete-account.confirm');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureScreen({ page }, 'web-delete-account.done');
});
