import { buildInitialStandings, DEFAULT_FIXTURE_OPTIONS, generateCompetitionFixtures } from '@cupside/domain';
import { buildStandingsTable } from './csvTables.js';

function buildTable({ groupCount = 1, pointsAdjustment }) {
  const teams = [{ id: 'A', name: 'A', pointsAdjustment }, ...['B', 'C', 'D'].map((id) => ({ id, name: id }))];
  const options = { ...DEFAULT_FIXTURE_OPTIONS, groupCount };
  const matches = generateCompetitionFixtures({ format: 'league', teamIds: teams.map(({ id }) => id), options });
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  return buildStandingsTable({ standingsRows: buildInitialStandings({ teams, matches }), teamsById });
}

test('a table with groups starts with a Group column', () => {
  const firstCells = buildTable({ groupCount: 2 }).map(([cell]) => cell);

  expect(firstCells).toEqual(['Group', 'Group A', 'Group A', 'Group B', 'Group B']);
});

test('a table with a points adjustment ends with its points and reason', () => {
  const table = buildTable({ pointsAdjustment: { points: 2, reason: 'Fair play' } });

  expect(table.slice(0, 2).map((row) => row.slice(-2))).toEqual([
    ['Points adjustment', 'Reason'],
    [2, 'Fair play'],
  ]);
});
