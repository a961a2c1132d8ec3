import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { formatCsv } from '../index.js';

const readCsv = (rows, options) => parse(formatCsv(rows), { bom: true, ...options });

test('commas, quotes and accents survive an independent parser', () => {
  const rows = [
    ['Team', 'Venue'],
    ['"Los Ñus"', 'Riverside Park, Pitch 1'],
  ];

  assert.deepEqual(readCsv(rows), rows);
});

test('text that starts like a formula stays text', () => {
  const [cells] = readCsv([['=1+1', '+44 Club', '-A-', '@home', ' =SUM(A1)']]);

  assert.deepEqual(cells, ["'=1+1", "'+44 Club", "'-A-", "'@home", "' =SUM(A1)"]);
});

test('a negative goal difference stays a number', () => {
  assert.deepEqual(readCsv([['Bell Lane', -9]], { cast: true }), [['Bell Lane', -9]]);
});

test('a spreadsheet that splits on semicolons finds no formula', () => {
  const [cells] = readCsv([['Round 1', 'Lions;=1+1']], { delimiter: ';' });

  assert.deepEqual(cells, ['Round 1,Lions', "'=1+1"]);
});
