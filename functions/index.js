import { defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpMailer } from './src/adapters/createSmtpMailer.js';
import { createFunctions } from './src/createFunctions.js';
import { readSettings } from './src/readSettings.js';

const secrets = {
  smtpUrl: defineSecret('SMTP_URL'),
  signInCodeSecret: defineSecret('SIGN_IN_CODE_SECRET'),
};
const params = {
  mailFrom: defineString('MAIL_FROM'),
  appleTeamId: defineString('APPLE_TEAM_ID'),
  appStoreUrl: defineString('APP_STORE_URL'),
  androidCertificateFingerprints: defineString('ANDROID_CERTIFICATE_FINGERPRINTS'),
};

export const { runCommand, runJob, runScheduledTasks, handleHttpRequest } = createFunctions({
  secrets: Object.values(secrets),
  createAdapters() {
    const { smtpUrl, mailFrom, ...settings } = readSettings({ ...secrets, ...params });
    return { mailer: createSmtpMailer({ smtpUrl, from: mailFrom }), settings };
  },
});
