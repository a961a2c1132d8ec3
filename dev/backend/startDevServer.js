import { once } from 'node:events';
import express from 'express';
import { HOST } from '../environment.js';
import { createMediaRouter } from '../fakes/createMediaRouter.js';
import { createPushRouter } from '../fakes/createPushRouter.js';
import { startSmtpInbox } from '../fakes/smtpInbox.js';
import { SAMPLES_DIRECTORY } from '../scripts/directories.js';
import { createPreviewRouter } from '../web/createPreviewRouter.js';

function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': '*',
    'Access-Control-Allow-Methods': '*',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

/** Holds the state of every fake, because emulator workers share no memory. */
export async function startDevServer(environment, services) {
  const inbox = await startSmtpInbox(environment);
  const app = express();
  app.use(allowCrossOrigin);
  app.use('/inbox', inbox.router);
  app.use('/media', createMediaRouter(environment, services));
  app.use('/push', createPushRouter());
  app.use('/samples', express.static(SAMPLES_DIRECTORY));
  app.use(createPreviewRouter(environment, services));
  const server = app.listen(environment.ports.devServer, HOST);
  await once(server, 'listening');

  return function stopDevServer() {
    inbox.close();
    server.close();
    server.closeAllConnections();
  };
}
