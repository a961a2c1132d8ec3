import { randomUUID } from 'node:crypto';
import { DomainError } from '@cupside/domain';
import express from 'express';
import { dispatchCommand } from '../commands/dispatchCommand.js';
import { getClientAddress } from '../getClientAddress.js';
import { createWebSession, deleteWebSession, findSessionUserId } from './webSessions.js';

// The token travels in a header, not a cookie, so no other site can make a browser send it.
const SESSION_HEADER = 'X-Session-Token';

function preventCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function sendRefusal(error, _request, response, next) {
  if (error instanceof DomainError) response.status(400).json({ error: { code: error.code, values: error.values } });
  else next(error);
}

/** E-mail code sign-in for web pages, and commands as the signed-in user. `public/session.js` is its client. */
export function createSessionRouter(services) {
  const { firestore } = services;
  const router = express.Router();
  router.use('/api', preventCaching, express.json());

  router.post('/api/session', async (request, response) => {
    const now = Date.now();
    const { email, code } = request.body ?? {};
    const envelope = { commandId: randomUUID(), commandName: 'verifySignInCode', params: { email, code } };
    const { userId } = await dispatchCommand(services, {
      envelope,
      userId: null,
      ipAddress: getClientAddress(request),
      now,
    });
    response.json({ result: { sessionToken: await createWebSession(firestore, { userId, now }) } });
  });

  router.delete('/api/session', async (request, response) => {
    await deleteWebSession(firestore, request.get(SESSION_HEADER));
    response.json({ result: null });
  });

  router.post('/api/commands', async (request, response) => {
    const now = Date.now();
    const userId = await findSessionUserId(firestore, { sessionToken: request.get(SESSION_HEADER), now });
    const result = await dispatchCommand(services, {
      envelope: request.body,
      userId,
      ipAddress: getClientAddress(request),
      now,
    });
    response.json({ result });
  });

  router.use('/api', sendRefusal);
  return router;
}
