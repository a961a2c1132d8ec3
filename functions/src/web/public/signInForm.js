import { getErrorMessage } from './errorMessages.js';
import { getSession, runCommand, startSession } from './session.js';

const section = document.querySelector('#sign-in');
const emailForm = document.querySelector('#email-form');
const codeForm = document.querySelector('#code-form');

function showStep(visibleForm) {
  for (const form of [emailForm, codeForm]) {
    form.hidden = form !== visibleForm;
    form.querySelector('.error').hidden = true;
  }
  codeForm.reset();
  visibleForm.querySelector('input').focus();
}

function createSubmitHandler(form, submit) {
  const button = form.querySelector('button');
  const errorText = form.querySelector('.error');
  return async function handleSubmit(event) {
    event.preventDefault();
    button.disabled = true;
    errorText.hidden = true;
    try {
      await submit();
    } catch (error) {
      errorText.textContent = getErrorMessage(error);
      errorText.hidden = false;
    } finally {
      button.disabled = false;
    }
  };
}

async function sendCode(email) {
  try {
    await runCommand('sendSignInCode', { email });
  } catch (error) {
    // The code that was sent a moment ago is still valid.
    if (error.code !== 'resend-too-soon') throw error;
  }
}

function waitForSignIn() {
  const getEmail = () => emailForm.elements.email.value.trim();
  return new Promise((resolve) => {
    emailForm.onsubmit = createSubmitHandler(emailForm, async () => {
      await sendCode(getEmail());
      document.querySelector('#code-address').textContent = getEmail();
      showStep(codeForm);
    });
    codeForm.onsubmit = createSubmitHandler(codeForm, async () => {
      await startSession({ email: getEmail(), code: codeForm.elements.code.value });
      resolve();
    });
    document.querySelector('#restart-sign-in').onclick = () => showStep(emailForm);
  });
}

/** Shows the page's `SIGN_IN_FORM_HTML` until there is a session, and resolves to `{ email }`. */
export async function requireSession() {
  if (!getSession()) {
    section.hidden = false;
    showStep(emailForm);
    await waitForSignIn();
    section.hidden = true;
  }
  return { email: getSession().email };
}
