import express from 'express';
import { renderPage } from './renderPage.js';
import { SIGN_IN_FORM_HTML } from './signInForm.js';

const BODY_HTML = `
<h1 id="page-title">Delete your account</h1>
<noscript><p class="error">This page needs JavaScript.</p></noscript>
<div id="consequences" class="stack">
  <p class="secondary-text">You don’t need the app for this. Deleting your account is permanent.</p>
  <section class="card stack">
    <div>
      <h2>Erased</h2>
      <p class="secondary-text">Your name, e-mail address, photos and videos, your place in tournaments and teams, and your invite links.</p>
    </div>
    <div>
      <h2>Kept without your name</h2>
      <p class="secondary-text">Your goals, cards and appearances stay as “Deleted player”, so results and tables don’t change.</p>
    </div>
  </section>
  ${SIGN_IN_FORM_HTML}
  <p id="guest-note" class="secondary-text">Played as a guest? A guest has no e-mail address, so delete the account in the app, under Settings.</p>
</div>
<p id="progress" class="secondary-text" role="status" hidden>Loading your account…</p>
<section id="owned-tournaments" class="card stack" hidden>
  <h2>Tournaments you own</h2>
  <div id="tournament-list" class="stack"></div>
</section>
<p id="failure" class="error" role="alert" hidden></p>
<button id="retry" class="secondary" hidden>Try again</button>
<div id="actions" class="stack" hidden>
  <p>Signed in as <strong id="account-email"></strong></p>
  <button id="delete" class="destructive">Delete my account</button>
  <button id="sign-out" class="secondary">Keep it and sign out</button>
</div>
<section id="done" class="stack centered" role="status" hidden>
  <img class="artwork" src="assets/done.svg" alt="" width="148" height="148">
  <h1>Your account is deleted</h1>
  <p class="secondary-text">You’re signed out on every phone. Your name and photos leave your tournaments in the next few minutes.</p>
</section>
<dialog id="confirmation" class="card" aria-labelledby="confirmation-title">
  <form method="dialog" class="stack">
    <h2 id="confirmation-title">Delete your account for good?</h2>
    <p class="secondary-text">This can’t be undone.</p>
    <div class="button-row">
      <button class="secondary">Keep it</button>
      <button class="destructive" value="confirmed">Delete for good</button>
    </div>
  </form>
</dialog>`;

export function createDeletionRouter() {
  const pageHtml = renderPage({ title: 'Delete your account', bodyHtml: BODY_HTML, scriptName: 'deleteAccount.js' });
  return express.Router({ strict: true }).get('/delete-account', (_request, response) => response.send(pageHtml));
}
