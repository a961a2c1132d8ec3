import { readSignInCode } from '../../dev/backend/readSignInCode.js';

export async function requestWebCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
}

export async function submitWebCode(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in on the open console or account deletion page. */
export async function signInToWebPage(page, backend, email) {
  await requestWebCode(page, email);
  await submitWebCode(page, await readSignInCode(backend.environment, email));
}
