import { createHash, randomUUID, sign } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { lookup as lookUpContentType } from 'mime-types';
import pMap from 'p-map';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { writeAsset } from './updateAssets.js';
import { getChannelRef, UPDATE_PLATFORMS } from './updateChannels.js';

const MAX_HISTORY_LENGTH = 10;
const UPLOAD_CONCURRENCY = 4;

async function uploadAsset({ firestore, exportDirectory, baseUrl }, { path: file, ext: extension }) {
  const bytes = readFileSync(path.join(exportDirectory, file));
  const contentType = lookUpContentType(extension) || 'application/octet-stream';
  const hash = await writeAsset(firestore, { bytes, contentType });
  return {
    hash,
    // The bundle refers to an asset by the MD5 hash that Metro gave it.
    key: createHash('md5').update(bytes).digest('hex'),
    contentType,
    fileExtension: `.${extension}`,
    url: `${baseUrl}/updates/assets/${hash}`,
  };
}

async function uploadContent(options, { bundle, assets }) {
  const launchAsset = await uploadAsset(options, { path: bundle, ext: 'js' });
  return {
    launchAsset,
    assets: await pMap(assets, (asset) => uploadAsset(options, asset), { concurrency: UPLOAD_CONCURRENCY }),
    extra: { expoClient: options.appConfig },
  };
}

function signPart({ privateKey, appConfig }, name, payload) {
  const body = JSON.stringify(payload);
  const { keyid, alg } = appConfig.updates.codeSigningMetadata;
  const signature = sign('sha256', Buffer.from(body), privateKey).toString('base64');
  return { name, body, signatureHeader: `sig="${signature}", keyid="${keyid}", alg="${alg}"` };
}

/** A phone takes only what is newer than its running update, so earlier content also gets a new id and time. */
function buildChannel(options, contentHistory) {
  const createdAt = new Date(options.now).toISOString();
  if (contentHistory.length === 0) {
    const directive = { type: 'rollBackToEmbedded', parameters: { commitTime: createdAt } };
    return { updateId: null, part: signPart(options, 'directive', directive), contentHistory };
  }
  const manifest = {
    id: randomUUID(),
    createdAt,
    runtimeVersion: options.runtimeVersion,
    metadata: {},
    ...JSON.parse(contentHistory.at(-1)),
  };
  return { updateId: manifest.id, part: signPart(options, 'manifest', manifest), contentHistory };
}

/** Changes both platforms in one transaction. Returns their update ids; `null` is the store build's own bundle. */
function updateChannels(options, getNextHistory) {
  const { firestore, runtimeVersion } = options;
  const refs = UPDATE_PLATFORMS.map((platform) => getChannelRef(firestore, { platform, runtimeVersion }));
  return runInTransaction({ firestore }, async ({ transaction, reader }) => {
    const storedChannels = await reader.findDocuments(refs);
    const updateIdsByPlatform = {};
    for (const [index, platform] of UPDATE_PLATFORMS.entries()) {
      const channel = buildChannel(options, getNextHistory(storedChannels[index]?.contentHistory ?? [], platform));
      transaction.set(refs[index], channel);
      updateIdsByPlatform[platform] = channel.updateId;
    }
    return updateIdsByPlatform;
  });
}

/**
 * Publishes the output of `expo export`. `options` is `{ firestore, appConfig, runtimeVersion, privateKey, now,
 * exportDirectory, baseUrl }`. Every file is stored before a manifest names it.
 */
export async function publishUpdate(options) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(options.exportDirectory, 'metadata.json'), 'utf8'));
  const contentByPlatform = {};
  for (const platform of UPDATE_PLATFORMS) {
    contentByPlatform[platform] = JSON.stringify(await uploadContent(options, fileMetadata[platform]));
  }
  return updateChannels(options, (history, platform) =>
    [...history, contentByPlatform[platform]].slice(-MAX_HISTORY_LENGTH),
  );
}

/** Returns phones to the previous update or, if there is none, to the bundle of their store build. */
export function rollBackUpdate(options) {
  return updateChannels(options, (history) => {
    if (history.length === 0) throw new Error(`runtimeVersion=${options.runtimeVersion} has no update to roll back.`);
    return history.slice(0, -1);
  });
}
