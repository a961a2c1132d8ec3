import { randomUUID } from 'node:crypto';
import { json, Router } from 'express';

/** The fake push service. It issues device tokens and records sends; it delivers nothing to a phone. */
export function createPushRouter() {
  const sends = [];
  const router = Router();
  router.post('/tokens', (_request, response) => response.json({ token: randomUUID() }));
  router.post('/sends', json(), (request, response) => {
    sends.push(request.body);
    response.sendStatus(204);
  });
  router.get('/sends', ({ query }, response) =>
    response.json(sends.filter(({ userId }) => !query.userId || userId === query.userId)),
  );
  return router;
}
