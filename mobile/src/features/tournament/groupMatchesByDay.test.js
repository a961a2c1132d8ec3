import { createMatch } from '@cupside/domain';
import { groupMatchesByDay } from './groupMatchesByDay.js';

const getInstant = (day, hour) => new Date(2027, 4, day, hour).getTime();
const listGroupedIds = (matches) =>
  groupMatchesByDay(matches.map(createMatch)).map((group) => group.matches.map(({ id }) => id));

test('days are in time order, with undated matches last', () => {
  const matches = [
    { id: 'undated' },
    { id: 'sunday', kickoff: getInstant(9, 10) },
    { id: 'saturday', kickoff: getInstant(8, 10) },
  ];

  expect(listGroupedIds(matches)).toEqual([['saturday'], ['sunday'], ['undated']]);
});

test('a live match is first in its day', () => {
  const matches = [
    { id: 'finished', status: 'finished', kickoff: getInstant(9, 10) },
    { id: 'live', status: 'live', kickoff: getInstant(9, 14) },
  ];

  expect(listGroupedIds(matches)).toEqual([['live', 'finished']]);
});
