import { signInToWebPage } from './webSignInSteps.js';

export const openConsole = (page, backend) => page.goto(`${backend.environment.httpFunctionUrl}/console`);

export async function signInToConsole(page, backend, { user }) {
  await openConsole(page, backend);
  await signInToWebPage(page, backend, user.email);
}
