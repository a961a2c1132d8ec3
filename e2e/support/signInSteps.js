import { readSignInCode } from '../../dev/backend/readSignInCode.js';

/** On the open sign-in form, requests a code for `email` and enters it. */
export async function signInWithCode(phone, backend, email) {
  await phone.getField('E-mail').fill(email);
  await phone.tapButton('Send my code');
  await phone.getField('Code').fill(await readSignInCode(backend.environment, email));
}

/** Completes the open registration form. */
export async function registerWithCode(phone, backend, { firstName, lastName, email }) {
  await phone.getField('First name').fill(firstName);
  await phone.getField('Last name').fill(lastName);
  await signInWithCode(phone, backend, email);
}
