import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

test('welcome and register', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'welcome.content');

  await phone.tapButton('Sign in / Register');
  await phone.getField('First name').fill('Daniel');
  await phone.tapButton('Send my code');
  await expect(phone.getText('Enter your last name')).toBeVisible();
  await captureScreen(phone, 'register.field-errors');
});
