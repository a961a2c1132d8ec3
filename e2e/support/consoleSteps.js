import { readSignInCode } from '../../dev/backend/readSignInCode.js';

export const openConsole = (page, backend) => page.goto(`${backend.environment.httpFunctionUrl}/console`);

export async function requestWebCode(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('Code').waitFor();
}

export async function submitWebCode(page, code) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInToConsole(page, backend, { user }) {
  await openConsole(page, backend);
  await requestWebCode(page, user.email);
  await submitWebCode(page, await readSignInCode(backend.environment, user.email));
}
