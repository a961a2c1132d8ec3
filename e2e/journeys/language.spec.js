import { expect, test } from '../support/fixtures.js';

const readUserLanguage = async (backend, { userId }) =>
  (await backend.services.firestore.doc(`users/${userId}`).get()).get('language');

async function chooseLanguage(phone, name) {
  await phone.tapTab('Profile');
  await phone.tapButton('Settings');
  await phone.getText('Language').click();
  await phone.page.getByRole('radio', { name }).click();
}

test('the phone’s language is saved for the user’s notifications', async ({ backend, openPhone }) => {
  const user = await backend.createUserClient();

  await openPhone({ user, locale: 'es-MX' });

  await expect.poll(() => readUserLanguage(backend, user)).toBe('es');
});

test('a language chosen in Settings applies to the screens that are already open', async ({ backend, openPhone }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });

  await chooseLanguage(phone, 'Italiano');
  await phone.tapButton('Indietro');

  await expect(phone.getText('I miei tornei')).toBeVisible();
});

test('a language chosen in Settings outlasts a restart', async ({ backend, openPhone }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await chooseLanguage(phone, 'Español');
  await expect(phone.getText('Idioma')).toBeVisible();

  await phone.restartApp();

  await expect(phone.getText('Mis torneos')).toBeVisible();
});
