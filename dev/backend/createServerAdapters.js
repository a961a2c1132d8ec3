import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer.js';
import { HOST } from '../environment.js';

export function createServerAdapters({ ports }) {
  return {
    mailer: createSmtpMailer({ smtpUrl: `smtp://${HOST}:${ports.smtp}`, from: 'Cupside <no-reply@cupside.example>' }),
    settings: { signInCodeSecret: 'emulator-only' },
  };
}
