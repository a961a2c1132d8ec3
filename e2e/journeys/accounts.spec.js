import { randomUUID } from 'node:crypto';
import { readSignInCode } from '../../dev/backend/readSignInCode.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 6: registering without a last name is blocked with a field error', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Sign in / Register');
  await phone.getField('First name').fill('Daniel');
  await phone.getField('E-mail').fill('daniel@example.com');

  await phone.tapButton('Send my code');

  await expect(phone.getText('Enter your last name')).toBeVisible();
});

test('a registered session survives a restart', async ({ openPhone, backend }) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();
  await phone.tapButton('Sign in / Register');
  await phone.getField('First name').fill('Daniel');
  await phone.getField('Last name').fill('Okafor');
  await phone.getField('E-mail').fill(email);
  await phone.tapButton('Send my code');
  await phone.getField('Code').fill(await readSignInCode(backend.environment, email));
  await expect(phone.page.getByRole('tab', { name: 'My tournaments' })).toBeVisible();

  await phone.restartApp();

  await expect(phone.page.getByRole('tab', { name: 'My tournaments' })).toBeVisible();
});

test('a guest enters without an account', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.tapButton('Continue as guest');

  await expect(phone.page.getByRole('tab', { name: 'My tournaments' })).toBeVisible();
});
