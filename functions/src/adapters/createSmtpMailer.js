import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, from }) {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(option, SMTP_TIMEOUT_MS);
  const transport = createTransport(url.href, { from });

  return {
    async sendMail({ to, subject, text, html }) {
      // An address object is never parsed as a recipient list.
      await transport.sendMail({ to: { name: '', address: to }, subject, text, html });
    },
  };
}
