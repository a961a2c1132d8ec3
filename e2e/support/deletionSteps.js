import { readSignInCode } from '../../dev/backend/readSignInCode.js';

export async function signInToDeletionPage(page, { environment }, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(environment, email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}
