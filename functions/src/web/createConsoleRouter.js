import express from 'express';
import { renderPage } from './renderPage.js';
import { SIGN_IN_FORM_HTML } from './signInForm.js';

const BODY_HTML = `
<div class="title-bar">
  <h1>Moderator console</h1>
  <div id="account" class="button-row" hidden>
    <span id="account-email" class="secondary-text"></span>
    <div class="button-row">
      <button id="refresh" class="secondary">Refresh</button>
      <button id="sign-out" class="secondary">Sign out</button>
    </div>
  </div>
</div>
<noscript><p class="error">The console needs JavaScript.</p></noscript>
${SIGN_IN_FORM_HTML}
<div id="content" class="stack" hidden></div>
<p id="notice" class="notice" role="status"></p>
<dialog id="confirmation" class="card" aria-labelledby="confirmation-title">
  <form method="dialog" class="stack">
    <h2 id="confirmation-title"></h2>
    <p id="confirmation-message" class="secondary-text"></p>
    <div class="button-row">
      <button class="secondary">Cancel</button>
      <button id="confirmation-button" class="destructive" value="confirmed"></button>
    </div>
  </form>
</dialog>`;

/** The page holds no data: its script loads the queues through commands, each of which checks the moderator's role. */
export function createConsoleRouter() {
  const pageHtml = renderPage({
    title: 'Moderator console',
    bodyHtml: BODY_HTML,
    scriptName: 'console/index.js',
    stylesheetName: 'console/console.css',
    isWide: true,
  });
  return express.Router({ strict: true }).get('/console', (_request, response) => {
    // Media comes from the MediaStore's host, which differs by vendor. Scripts and requests stay same-origin.
    const policy = `${response.get('Content-Security-Policy')}; img-src *; media-src *`;
    response.set('Content-Security-Policy', policy).send(pageHtml);
  });
}
