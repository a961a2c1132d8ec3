import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch, groupMatchDay } from '../index.js';

const dayStart = Date.UTC(2027, 5, 12);
const dayEnd = Date.UTC(2027, 5, 13);

function groupMatchIds(fixtures) {
  const matches = fixtures.map((fixture, position) => createMatch({ round: 1, position, ...fixture }));
  const groups = Object.entries(groupMatchDay({ matches, dayStart, dayEnd }));
  return Object.fromEntries(groups.map(([name, group]) => [name, group.map((match) => match.id)]));
}

test('unfinished matches are grouped by status and day', () => {
  const groups = groupMatchIds([
    { id: 'live', status: 'live', kickoff: dayStart },
    { id: 'finished', status: 'finished', kickoff: dayStart },
    { id: 'yesterday', kickoff: dayStart - 1 },
    { id: 'today', kickoff: dayStart },
    { id: 'tomorrow', kickoff: dayEnd },
  ]);

  assert.deepEqual(groups, { live: ['live'], overdue: ['yesterday'], today: ['today'], next: ['tomorrow'] });
});

test('a delay past midnight moves a match out of today', () => {
  assert.deepEqual(groupMatchIds([{ id: 'delayed', kickoff: dayEnd - 1, delayMinutes: 10 }]).next, ['delayed']);
});

test('matches without a kickoff follow those with one', () => {
  assert.deepEqual(groupMatchIds([{ id: 'untimed' }, { id: 'timed', kickoff: dayEnd }]).next, ['timed', 'untimed']);
});
