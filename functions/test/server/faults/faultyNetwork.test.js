import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateFaultyEditing } from '../../../../dev/faults/simulateFaultyEditing.js';
import { backend } from '../backend.js';

const EDIT_COUNT = 60;

const outcome = await simulateFaultyEditing(backend, { editCount: EDIT_COUNT, seed: 1 });

test('every edit over a faulty network is applied or waits in a conflict', () => {
  assert.equal(outcome.submittedEditCount, EDIT_COUNT);
  assert.equal(outcome.lostEditCount, 0);
});

test('no edit over a faulty network is applied twice', () => {
  assert.equal(outcome.duplicatedEditCount, 0);
});

test('the stored tables equal a fresh recomputation', () => {
  assert.equal(outcome.hasCurrentTables, true);
});

test('the queues report no unexpected error', () => {
  assert.deepEqual(outcome.errors, []);
});
