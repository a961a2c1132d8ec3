import { defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpMailer } from './src/adapters/createSmtpMailer.js';
import { createFunctions } from './src/createFunctions.js';

const smtpUrl = defineSecret('SMTP_URL');
const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');
const mailFrom = defineString('MAIL_FROM');

export const { runCommand, runJob, runScheduledTasks, handleHttpRequest } = createFunctions({
  secrets: [smtpUrl, signInCodeSecret],
  createAdapters: () => ({
    mailer: createSmtpMailer({ smtpUrl: smtpUrl.value(), from: mailFrom.value() }),
    settings: { signInCodeSecret: signInCodeSecret.value() },
  }),
});
