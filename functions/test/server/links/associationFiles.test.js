import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backend } from '../backend.js';

const fetchPage = (path) => fetch(`${backend.environment.httpFunctionUrl}${path}`);

test("the Apple association file opens the app's /join paths", async () => {
  const { applinks } = await (await fetchPage('/.well-known/apple-app-site-association')).json();

  assert.deepEqual(applinks.details, [{ appIDs: ['EMULATOR00.app.cupside'], components: [{ '/': '/join*' }] }]);
});

test('the Android association file lists each certificate of the setting', async () => {
  const [{ target }] = await (await fetchPage('/.well-known/assetlinks.json')).json();

  assert.deepEqual(target.sha256_cert_fingerprints, ['AA:01', 'BB:02']);
});
