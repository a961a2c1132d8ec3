import { waitUntil } from './waitUntil.js';

export async function listMail({ devServerUrl }, email) {
  const response = await fetch(`${devServerUrl}/inbox/messages?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** The code in the newest message to `email`. */
export async function readSignInCode(environment, email) {
  const message = await waitUntil(async () => (await listMail(environment, email))[0]);
  return message.text.match(/\d{6}/)[0];
}
