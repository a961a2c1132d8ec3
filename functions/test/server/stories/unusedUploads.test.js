import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { executeAllJobs } from '../../../../dev/backend/executeAllJobs.js';
import { uploadSample } from '../../../../dev/seed/stories.js';
import { executeScheduledTasks } from '../../../src/scheduled/executeScheduledTasks.js';
import {
  MAX_UPLOAD_WINDOW_MS,
  removeUnusedUploads,
  UNUSED_UPLOAD_LIFETIME_MS,
} from '../../../src/scheduled/removeUnusedUploads.js';
import { assertRefused, backend as sharedBackend } from '../backend.js';

/** A backend with one file. `runTasks(offsetMs)` runs the schedule that long after the file's lifetime ends. */
async function createUpload() {
  const backend = createIsolatedBackend(sharedBackend);
  const author = await backend.createUserClient({ rulesAcceptedAt: Date.now() });
  const url = await uploadSample(author);
  const expiresAt = backend.filesByUrl.get(url).uploadedAt + UNUSED_UPLOAD_LIFETIME_MS;

  async function runTasks(offsetMs) {
    await executeScheduledTasks(backend.services, expiresAt + offsetMs);
    await executeAllJobs(backend);
  }

  return { backend, author, url, expiresAt, runTasks, hasFile: () => backend.filesByUrl.has(url) };
}

test('a file that was never posted is removed after its lifetime', async () => {
  const { runTasks, hasFile } = await createUpload();

  await runTasks(1);

  assert.equal(hasFile(), false);
});

test('a file that was not yet posted stays within its lifetime', async () => {
  const { runTasks, hasFile } = await createUpload();

  await runTasks(-1);

  assert.equal(hasFile(), true);
});

test('a posted file stays', async () => {
  const { author, url, runTasks, hasFile } = await createUpload();
  await author.runCommand('submitProfilePhoto', { url });

  await runTasks(1);

  assert.equal(hasFile(), true);
});

test('a file whose removal waits cannot be posted', async () => {
  const { backend, author, url, expiresAt } = await createUpload();

  await removeUnusedUploads(backend.services, expiresAt + 1);

  await assertRefused(author.runCommand('submitProfilePhoto', { url }), 'media-not-accepted');
});

test('the runs after an outage reach a file that expired during it', async () => {
  const { runTasks, hasFile } = await createUpload();
  await runTasks(-MAX_UPLOAD_WINDOW_MS);

  await runTasks(10 * MAX_UPLOAD_WINDOW_MS);
  await runTasks(10 * MAX_UPLOAD_WINDOW_MS);

  assert.equal(hasFile(), false);
});
