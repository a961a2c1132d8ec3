import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { registerWithCode, signInWithCode } from '../support/signInSteps.js';

test('acceptance 6: registering without a last name is blocked with a field error', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Sign in / Register');
  await phone.getField('First name').fill('Daniel');
  await phone.getField('E-mail').fill('daniel@example.com');

  await phone.tapButton('Send my code');

  await expect(phone.getText('Enter your last name')).toBeVisible();
});

test('a guest survives a restart, registers, and returns to an unlocked profile', async ({ openPhone, backend }) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();
  await phone.tapButton('Continue as guest');
  await phone.tapTab('Profile');
  await phone.restartApp();
  await phone.tapTab('Profile');
  await phone.tapButton('Register to unlock');
  await registerWithCode(phone, backend, { firstName: 'Daniel', lastName: 'Okafor', email });

  await expect(phone.getText('Daniel Okafor')).toBeVisible();
});

test('a sign-in lasts through a restart, until sign-out', async ({ openPhone, backend }) => {
  const { email } = (await backend.createUserClient()).user;
  const phone = await openPhone();
  await phone.tapButton('Sign in / Register');
  await phone.tapTab('Sign in');
  await signInWithCode(phone, backend, email);
  await phone.tapTab('Profile');

  await phone.restartApp();

  await phone.tapTab('Profile');
  await phone.tapButton('Settings');
  await expect(phone.getText(email)).toBeVisible();
  await phone.tapButton('Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getButton('Continue as guest')).toBeVisible();
});
