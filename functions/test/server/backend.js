import assert from 'node:assert/strict';
import { after } from 'node:test';
import { createTestBackend } from '../../../dev/backend/createTestBackend.js';

export const backend = createTestBackend();

after(() => backend.closeClients());

export function assertRefused(promise, expectedCode) {
  return assert.rejects(promise, { code: expectedCode });
}
