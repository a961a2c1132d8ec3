import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS } from '@cupside/domain';
import {
  convertCertificateToCertificatePEM,
  convertKeyPairToPEM,
  generateKeyPair,
  generateSelfSignedCodeSigningCertificate,
} from '@expo/code-signing-certificates';
import { publishUpdate, rollBackUpdate } from '../../../src/updates/publishUpdate.js';
import { backend } from '../backend.js';
import { createUpdateClient } from './createUpdateClient.js';

const appConfig = JSON.parse(readFileSync(new URL('../../../../mobile/app.json', import.meta.url))).expo;
const baseUrl = backend.environment.httpFunctionUrl;
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cupside-updates-'));
const keyPair = generateKeyPair();
const certificatePem = convertCertificateToCertificatePEM(
  generateSelfSignedCodeSigningCertificate({
    keyPair,
    validityNotBefore: new Date(),
    validityNotAfter: new Date(Date.now() + DAY_MS),
    commonName: 'Cupside test',
  }),
);

after(() => rmSync(temporaryDirectory, { recursive: true }));

/** Writes the layout of `expo export`, with random bytes for two bundles and one image. */
function writeExport({ bundleSize = 100 } = {}) {
  const exportDirectory = path.join(temporaryDirectory, randomUUID());
  const bundles = { android: randomBytes(bundleSize), ios: randomBytes(bundleSize) };
  const image = randomBytes(100);
  const imageKey = createHash('md5').update(image).digest('hex');
  const assets = [{ path: `assets/${imageKey}`, ext: 'png' }];
  const fileMetadata = { android: { bundle: 'android.hbc', assets }, ios: { bundle: 'ios.hbc', assets } };

  mkdirSync(path.join(exportDirectory, 'assets'), { recursive: true });
  writeFileSync(path.join(exportDirectory, 'android.hbc'), bundles.android);
  writeFileSync(path.join(exportDirectory, 'ios.hbc'), bundles.ios);
  writeFileSync(path.join(exportDirectory, assets[0].path), image);
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ version: 0, fileMetadata }));
  return { exportDirectory, bundles, image, imageKey };
}

/** A runtime version of its own, with its publisher and its phones. */
function createRelease() {
  const runtimeVersion = randomUUID();
  const privateKey = convertKeyPairToPEM(keyPair).privateKeyPEM;
  const options = { firestore: backend.firestore, appConfig, runtimeVersion, privateKey, baseUrl };
  const keyId = appConfig.updates.codeSigningMetadata.keyid;
  return {
    runtimeVersion,
    publishExport: ({ exportDirectory }) => publishUpdate({ ...options, exportDirectory, now: Date.now() }),
    rollBackUpdate: () => rollBackUpdate({ ...options, now: Date.now() }),
    createClient: (fields) =>
      createUpdateClient({ baseUrl, certificatePem, keyId, platform: 'ios', runtimeVersion, ...fields }),
  };
}

for (const platform of ['android', 'ios']) {
  test(`an ${platform} client receives a signed manifest and every file that it names`, async () => {
    const release = createRelease();
    const exported = writeExport();
    await release.publishExport(exported);
    const client = release.createClient({ platform });

    const { manifest } = await client.checkForUpdate();

    assert.equal(manifest.runtimeVersion, release.runtimeVersion);
    assert.deepEqual(await client.downloadAsset(manifest.launchAsset), exported.bundles[platform]);
    assert.deepEqual(await Promise.all(manifest.assets.map((asset) => client.downloadAsset(asset))), [exported.image]);
    assert.equal(manifest.assets[0].key + manifest.assets[0].fileExtension, `${exported.imageKey}.png`);
  });
}

test('a bundle larger than a Firestore document arrives intact, compressed or not', async () => {
  const release = createRelease();
  const exported = writeExport({ bundleSize: 1_100_000 });
  await release.publishExport(exported);
  const client = release.createClient();
  const { manifest } = await client.checkForUpdate();

  for (const encoding of ['gzip', 'identity']) {
    const bytes = await client.downloadAsset(manifest.launchAsset, { 'accept-encoding': encoding });
    assert.ok(bytes.equals(exported.bundles.ios));
  }
});

test('another runtime version gets no update', async () => {
  const release = createRelease();
  await release.publishExport(writeExport());

  assert.equal(await release.createClient({ runtimeVersion: '0.0.1' }).checkForUpdate(), null);
});

test('a client that runs the current update gets no update', async () => {
  const release = createRelease();
  const updateIds = await release.publishExport(writeExport());

  assert.equal(await release.createClient().checkForUpdate(updateIds.ios), null);
});

test('a publish that fails midway leaves the previous update in place', async () => {
  const release = createRelease();
  const updateIds = await release.publishExport(writeExport());
  const incompleteExport = writeExport();
  rmSync(path.join(incompleteExport.exportDirectory, 'ios.hbc'));

  await assert.rejects(release.publishExport(incompleteExport), { code: 'ENOENT' });

  const { manifest } = await release.createClient({ platform: 'android' }).checkForUpdate();
  assert.equal(manifest.id, updateIds.android);
});

test('a rollback serves the previous bundle as a newer update', async () => {
  const release = createRelease();
  const firstExport = writeExport();
  await release.publishExport(firstExport);
  await release.publishExport(writeExport());
  const client = release.createClient();
  const { manifest: faultyManifest } = await client.checkForUpdate();

  await release.rollBackUpdate();

  const { manifest } = await client.checkForUpdate(faultyManifest.id);
  assert.ok(manifest.createdAt > faultyManifest.createdAt);
  assert.deepEqual(await client.downloadAsset(manifest.launchAsset), firstExport.bundles.ios);
});

test('a rollback of the only update directs clients to their embedded bundle', async () => {
  const release = createRelease();
  await release.publishExport(writeExport());
  const client = release.createClient();
  const { manifest } = await client.checkForUpdate();

  await release.rollBackUpdate();

  const { directive } = await client.checkForUpdate(manifest.id);
  assert.equal(directive.type, 'rollBackToEmbedded');
  assert.ok(directive.parameters.commitTime > manifest.createdAt);
});

test('a rollback without an update is refused', async () => {
  await assert.rejects(createRelease().rollBackUpdate(), /has no update to roll back/);
});

test('a manifest request without the protocol headers is refused', async () => {
  assert.equal((await fetch(`${baseUrl}/updates/manifest`)).status, 400);
});

test('an unknown asset is not found', async () => {
  assert.equal((await fetch(`${baseUrl}/updates/assets/${'a'.repeat(43)}`)).status, 404);
});
