import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { raw, Router } from 'express';

const MAX_UPLOAD_SIZE = '200mb';

/** `MediaStore.listUploads` for files that are held in memory. */
export function listUploads(filesByUrl, { startsAt, endsAt }) {
  return [...filesByUrl]
    .filter(([, { uploadedAt }]) => startsAt <= uploadedAt && uploadedAt < endsAt)
    .map(([url, { ownerId }]) => ({ url, ownerId }));
}

/** The vendor's side of the fake MediaStore and Moderator. Files stay in memory. Mount it at `/media`. */
export function createMediaRouter({ devServerUrl }, { auth }) {
  const filesByUrl = new Map();
  const router = Router();

  async function findCallerId(request) {
    const idToken = request.get('X-Id-Token') ?? '';
    return (await auth.verifyIdToken(idToken).catch(() => null))?.uid;
  }

  router.post('/files', raw({ type: () => true, limit: MAX_UPLOAD_SIZE }), async (request, response) => {
    const ownerId = await findCallerId(request);
    if (!ownerId) return response.sendStatus(401);
    const url = `${devServerUrl}/media/files/${randomBytes(16).toString('hex')}`;
    const { name, type: contentType } = request.query;
    filesByUrl.set(url, { ownerId, name, contentType, bytes: request.body, uploadedAt: Date.now() });
    return response.json(url);
  });

  router.get('/files/:fileId', (request, response) => {
    const file = filesByUrl.get(`${devServerUrl}/media/files/${request.params.fileId}`);
    if (!file) return response.sendStatus(404);
    // iOS plays a video only from a server that answers range requests.
    const range = request.range(file.bytes.length)?.[0];
    response.type(file.contentType).set('Accept-Ranges', 'bytes');
    if (!range) return response.send(file.bytes);
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.bytes.length}`);
    return response.send(file.bytes.subarray(range.start, range.end + 1));
  });

  router.delete('/files', (request, response) => {
    filesByUrl.delete(request.query.url);
    response.json(null);
  });

  router.get('/description', (request, response) => {
    const file = filesByUrl.get(request.query.url);
    response.json(file ? { ownerId: file.ownerId, contentType: file.contentType, byteCount: file.bytes.length } : null);
  });

  router.get('/urls', (request, response) => {
    response.json([...filesByUrl].filter(([, file]) => file.ownerId === request.query.ownerId).map(([url]) => url));
  });

  router.get('/uploads', ({ query }, response) => {
    response.json(listUploads(filesByUrl, { startsAt: Number(query.startsAt), endsAt: Number(query.endsAt) }));
  });

  router.get('/verdict', (request, response) => {
    const file = filesByUrl.get(request.query.url);
    if (!file) return response.sendStatus(404);
    return response.json(path.parse(file.name).name === 'flagged' ? 'rejected' : 'approved');
  });

  return router;
}
