import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createMatch,
  createMatchRecord,
  createRosterEntry,
  createTeam,
  findNextTeamMatch,
  generateKnockoutFixtures,
  generateLeagueFixtures,
  getPlayerChanges,
  isCaptain,
  listTeamPlayers,
  listTeamsWithoutFixtures,
  planTeamDeletion,
  previewWithdrawal,
  requireUniqueTeamName,
} from '../index.js';

const tournament = { id: 'tournament', maxTeams: 3 };
const redLions = { id: 'A', name: 'Red Lions', seed: 4 };

/** In the league of A to D, the first match of each round is D against A, B and C. */
function buildMatches(changesById = {}, generateFixtures = generateLeagueFixtures, teamIds = ['A', 'B', 'C', 'D']) {
  return generateFixtures({ teamIds }).map((fixture) => createMatch({ ...fixture, ...changesById[fixture.id] }));
}

const buildRecords = (matches) => matches.map((match) => createMatchRecord({ match }));
const buildEntry = (fields) => createRosterEntry({ playerId: fields.name, teamId: 'A', ...fields });

describe('team entry', () => {
  test('a name that differs only in case and spacing is a field error', () => {
    assert.throws(() => createTeam({ tournament, teams: [redLions], teamId: 'B', name: ' red  LIONS ' }), {
      code: 'team-name-taken',
      values: { field: 'name' },
    });
  });

  test('a team can be renamed to another spelling of its own name', () => {
    assert.doesNotThrow(() => requireUniqueTeamName({ teams: [redLions], teamId: 'A', name: 'RED LIONS' }));
  });

  test('a new team is seeded last', () => {
    assert.equal(createTeam({ tournament, teams: [redLions], teamId: 'B', name: 'Dockside' }).seed, 5);
  });

  test('a team beyond maxTeams is refused with the limit', () => {
    const teams = ['A', 'B', 'C'].map((id) => ({ id, name: id, seed: 1 }));

    assert.throws(() => createTeam({ tournament, teams, teamId: 'D', name: 'Dockside' }), {
      values: { limitName: 'teams', limit: 3 },
    });
  });

  test('a team added after generation has no fixtures', () => {
    const teams = [{ id: 'A' }, { id: 'E' }];

    assert.deepEqual(listTeamsWithoutFixtures({ teams, matches: buildMatches() }), [{ id: 'E' }]);
  });

  test('no team lacks fixtures before generation', () => {
    assert.deepEqual(listTeamsWithoutFixtures({ teams: [redLions], matches: [] }), []);
  });
});

describe('team deletion', () => {
  const startedMatches = buildMatches({ r1m1: { status: 'finished' } });

  test('a team with a result is refused', () => {
    assert.throws(() => planTeamDeletion({ teamId: 'A', matches: startedMatches }), { code: 'team-has-result' });
  });

  test('a team in fixtures that can no longer be regenerated is refused', () => {
    assert.throws(() => planTeamDeletion({ teamId: 'B', matches: startedMatches }), {
      code: 'team-in-started-fixtures',
    });
  });

  test('before the first match starts, all fixtures are deleted with the team', () => {
    assert.equal(planTeamDeletion({ teamId: 'A', matches: buildMatches() }).deletedMatches.length, 6);
  });

  test('a team without matches leaves the fixtures unchanged', () => {
    assert.deepEqual(planTeamDeletion({ teamId: 'E', matches: startedMatches }).deletedMatches, []);
  });
});

describe('withdrawal preview', () => {
  test('played results are kept and the other matches go to the opponents', () => {
    const records = buildRecords(buildMatches({ r1m1: { status: 'finished' } }));

    const { keptResultCount, forfeitedMatches } = previewWithdrawal({ records, teamId: 'D' });

    assert.equal(keptResultCount, 1);
    assert.deepEqual(
      forfeitedMatches.map((match) => match.forfeitWinnerId),
      ['B', 'C'],
    );
  });

  test('a knockout match with an undecided opponent is listed', () => {
    const records = buildRecords(buildMatches({}, generateKnockoutFixtures, ['A', 'B', 'C']));

    const { forfeitedMatches } = previewWithdrawal({ records, teamId: 'A' });

    assert.deepEqual(
      forfeitedMatches.map((match) => match.id),
      ['k2m1'],
    );
  });
});

describe('next match', () => {
  const findNextMatchId = (changesById) => findNextTeamMatch({ matches: buildMatches(changesById), teamId: 'D' })?.id;

  test('a live match comes first', () => {
    assert.equal(findNextMatchId({ r1m1: { kickoff: 1 }, r3m1: { status: 'live' } }), 'r3m1');
  });

  test('an earlier kickoff comes before an earlier round', () => {
    assert.equal(findNextMatchId({ r1m1: { kickoff: 2 }, r2m1: { kickoff: 1 } }), 'r2m1');
  });

  test('a postponed match comes last', () => {
    assert.equal(findNextMatchId({ r1m1: { status: 'postponed' } }), 'r2m1');
  });
});

describe('roster', () => {
  test('players are ordered by shirt number, and those without one come last', () => {
    const entries = [{ name: 'Ann' }, { name: 'Bo', shirtNumber: 10 }, { name: 'Cy', shirtNumber: 0 }].map(buildEntry);

    assert.deepEqual(
      listTeamPlayers(entries, 'A').map((entry) => entry.name),
      ['Cy', 'Bo', 'Ann'],
    );
  });

  test('removed, merged and deleted players are not listed', () => {
    const entries = [{ teamId: null }, { mergedIntoPlayerId: 'Bo' }, { isDeleted: true }].map((fields) => ({
      ...buildEntry({ name: 'Ann' }),
      ...fields,
    }));

    assert.deepEqual(listTeamPlayers(entries, 'A'), []);
  });

  test('a transferred player is listed if extraPlayerIds names them', () => {
    const entry = { ...buildEntry({ name: 'Ann' }), teamId: 'B' };

    assert.deepEqual(listTeamPlayers([entry], 'A', [entry.playerId]), [entry]);
  });

  test('an edit does not change the name of a member', () => {
    const entry = buildEntry({ name: 'Ann', userId: 'user' });

    assert.deepEqual(getPlayerChanges(entry, { name: 'Bo', shirtNumber: 7 }), { shirtNumber: 7 });
  });

  test('a name-only player is not the captain of a team without one', () => {
    assert.equal(isCaptain(buildEntry({ name: 'Ann' }), { captainId: null }), false);
  });
});
