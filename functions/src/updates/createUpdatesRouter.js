import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { Router } from 'express';
import { object, string } from 'yup';
import { findAsset } from './updateAssets.js';
import { getChannelRef, UPDATE_PLATFORMS } from './updateChannels.js';

const ASSET_HASH_PATTERN = /^[\w-]{43}$/;
const clientSchema = object({
  protocolVersion: string().required().oneOf(['1']),
  platform: string().required().oneOf(UPDATE_PLATFORMS),
  runtimeVersion: string()
    .required()
    .matches(/^[\w.-]{1,64}$/),
});

/** The protocol allows a directive only in a multipart response. */
function sendMultipart(response, { name, body, signatureHeader }) {
  const boundary = randomUUID();
  const lines = [
    `--${boundary}`,
    `content-disposition: form-data; name="${name}"`,
    'content-type: application/json; charset=utf-8',
    `expo-signature: ${signatureHeader}`,
    '',
    body,
    `--${boundary}--`,
    '',
  ];
  response.type(`multipart/mixed; boundary=${boundary}`).send(Buffer.from(lines.join('\r\n')));
}

async function sendManifest(firestore, request, response) {
  const client = {
    protocolVersion: request.get('expo-protocol-version'),
    platform: request.get('expo-platform'),
    runtimeVersion: request.get('expo-runtime-version'),
  };
  if (!clientSchema.isValidSync(client)) return response.sendStatus(400);

  const [snapshot] = await firestore.getAll(getChannelRef(firestore, client), { fieldMask: ['updateId', 'part'] });
  const channel = snapshot.data();
  response.set({ 'expo-protocol-version': '1', 'expo-sfv-version': '0', 'cache-control': 'private, max-age=0' });
  const hasUpdate = channel && channel.updateId !== request.get('expo-current-update-id');
  return hasUpdate ? sendMultipart(response, channel.part) : response.sendStatus(204);
}

async function sendAsset(firestore, request, response) {
  const { hash } = request.params;
  const asset = ASSET_HASH_PATTERN.test(hash) ? await findAsset(firestore, hash) : null;
  if (!asset) return response.sendStatus(404);

  response.type(asset.contentType).vary('accept-encoding').set('cache-control', 'public, max-age=31536000, immutable');
  if (!request.acceptsEncodings('gzip')) return response.send(gunzipSync(asset.gzipBytes));
  return response.set('content-encoding', 'gzip').send(asset.gzipBytes);
}

/** Version 1 of the Expo Updates protocol. Updates are signed when they are published, so the server holds no key. */
export function createUpdatesRouter({ firestore }) {
  return Router()
    .get('/updates/manifest', (request, response) => sendManifest(firestore, request, response))
    .get('/updates/assets/:hash', (request, response) => sendAsset(firestore, request, response));
}
