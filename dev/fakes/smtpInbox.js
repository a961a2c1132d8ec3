import { once } from 'node:events';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../environment.js';

function renderInbox(messages) {
  const articles = messages.map(
    ({ to, subject, text, receivedAt }) =>
      `<article><small>${escapeHtml(to)} · ${new Date(receivedAt).toLocaleTimeString()}</small><h2>${escapeHtml(subject)}</h2><pre>${escapeHtml(text)}</pre></article>`,
  );
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Cupside inbox</title>
<style>body{font:15px system-ui;max-width:640px;margin:16px auto;padding:0 16px}article{border:1px solid #e5e7eb;border-radius:14px;padding:12px 16px;margin:12px 0}h2{font-size:17px;margin:4px 0}pre{font:inherit;white-space:pre-wrap;margin:0}small{color:#5f6368}</style>
<h1>Inbox</h1>${articles.join('') || '<p>No mail yet. Sign-in codes arrive here.</p>'}`;
}

/** A real SMTP server that keeps its messages in memory, newest first, and the routes that show them. */
export async function startSmtpInbox({ ports }) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        messages.unshift({ to: session.envelope.rcptTo[0].address, subject, text, html, receivedAt: Date.now() });
        callback();
      }, callback);
    },
  });
  await once(server.listen(ports.smtp, HOST), 'listening');

  const router = Router();
  router.get('/', (_request, response) => response.send(renderInbox(messages)));
  router.get('/messages', (request, response) => response.json(messages.filter(({ to }) => to === request.query.to)));
  return { router, close: () => server.close() };
}
