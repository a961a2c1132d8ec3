import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { logError } from '../logError.js';
import { createUpdatesRouter } from '../updates/createUpdatesRouter.js';
import { createConsoleRouter } from './createConsoleRouter.js';
import { createDeletionRouter } from './createDeletionRouter.js';
import { createLinkRouter } from './createLinkRouter.js';
import { createSessionRouter } from './createSessionRouter.js';
import { renderPage } from './renderPage.js';

const FONT_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@expo-google-fonts/outfit/package.json'));

// Each takes `services` and returns an Express router.
const ROUTER_FACTORIES = [
  createLinkRouter,
  createUpdatesRouter,
  createConsoleRouter,
  createDeletionRouter,
  createSessionRouter,
];

const NOT_FOUND_HTML = `
<section class="stack centered">
  <img class="artwork" src="assets/invitation-invalid.svg" alt="" width="260" height="220">
  <h1>Page not found</h1>
  <p class="secondary-text">Part of the address may be missing. If it was an invitation, ask for the link again.</p>
</section>`;

function setSecurityHeaders(_request, response, next) {
  response.set({
    'Content-Security-Policy': "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  });
  next();
}

function sendNotFound(_request, response) {
  response.status(404).send(renderPage({ title: 'Page not found', bodyHtml: NOT_FOUND_HTML }));
}

function sendFailure(error, _request, response, _next) {
  const status = error.status ?? 500;
  if (status >= 500) logError('Web request failed', error);
  response.sendStatus(status);
}

export function createWebApp(services) {
  const app = express().disable('x-powered-by');
  app.use(setSecurityHeaders);
  app.use('/assets/fonts', express.static(FONT_DIRECTORY, { maxAge: '30d' }));
  app.use('/assets', express.static(path.join(import.meta.dirname, 'public')));
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(services));
  app.use(sendNotFound);
  app.use(sendFailure);
  return app;
}
