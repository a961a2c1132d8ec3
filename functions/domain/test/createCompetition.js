import {
  applyEditCommand,
  applyQualifiers,
  applyWithdrawal,
  computePlayerStats,
  computeStandings,
  createMatch,
  createMatchRecord,
  createRosterEntry,
  DEFAULT_FIXTURE_OPTIONS,
  generateCompetitionFixtures,
  generateKnockoutFixtures,
  generateLeagueFixtures,
  getExpectedState,
  getQualificationStatus,
  hasTeam,
  listRanks,
  requireValidQualifiers,
  splitMatchRecords,
} from '../index.js';

export const listTeamIds = (teamCount) => Array.from({ length: teamCount }, (_, index) => `team-${index + 1}-id`);

/** An in-memory tournament that changes as the server's does. Team `A` has the players `A1` and `A2`. */
function createCompetition(teamIds, fixtures) {
  const teams = teamIds.map((id) => ({ id, name: id }));
  const rosterEntries = teamIds.flatMap((teamId) =>
    [1, 2].map((number) => createRosterEntry({ playerId: `${teamId}${number}`, teamId, name: 'Player' })),
  );
  const recordsById = new Map(
    fixtures.map((fixture) => [fixture.id, createMatchRecord({ match: createMatch(fixture) })]),
  );
  let idCount = 0;

  const createId = () => `id-${(idCount += 1)}`;
  const getState = () => splitMatchRecords([...recordsById.values()]);
  const getMatch = (matchId) => recordsById.get(matchId).match;
  const findMatchId = (...ids) => getState().matches.find((match) => ids.every((id) => hasTeam(match, id))).id;
  const getStandings = () => computeStandings({ teams, ...getState() });
  const getTableState = () => ({ matches: getState().matches, standingsRows: getStandings() });
  const storeRecords = (records) => records.forEach((record) => recordsById.set(record.id, record));

  function applyEdit(matchId, edit, expected = getExpectedState(getMatch(matchId))) {
    const params = { matchId, edit, expected };
    storeRecords(applyEditCommand({ recordsById, rosterEntries, commandId: createId(), params }));
  }

  return {
    teams,
    rosterEntries,
    createId,
    getState,
    getMatch,
    findMatchId,
    applyEdit,
    getEvents: (matchId) => recordsById.get(matchId).events,
    getScore: (matchId) => [getMatch(matchId).homeScore, getMatch(matchId).awayScore],
    getTeamIds: (matchId) => [getMatch(matchId).homeTeamId, getMatch(matchId).awayTeamId],
    getStandings,
    getTableState,
    getQualificationStatus: () => getQualificationStatus(getTableState()),
    getPlayerRow: (playerId) => computePlayerStats(getState()).find((row) => row.playerId === playerId),
    startMatch: (matchId) => applyEdit(matchId, { type: 'start', startedAt: 0 }),
    addEvent(matchId, fields) {
      const event = { id: createId(), type: 'goal', ...fields };
      applyEdit(matchId, { type: 'addEvent', event });
      return event;
    },
    /** `scoresByTeamId` names the two teams, as in `{ A: 2, D: 1 }`. */
    enterResult(scoresByTeamId, shootout) {
      const { id, homeTeamId, awayTeamId } = getMatch(findMatchId(...Object.keys(scoresByTeamId)));
      const [homeScore, awayScore] = [scoresByTeamId[homeTeamId], scoresByTeamId[awayTeamId]];
      applyEdit(id, { type: 'enterFinalScore', homeScore, awayScore, shootout });
    },
    confirmQualifiers(qualifierIds, expectedRanks = listRanks(getStandings())) {
      const params = { teamIds: qualifierIds, expectedRanks };
      requireValidQualifiers({ ...getTableState(), params });
      storeRecords(applyQualifiers({ recordsById, commandId: createId(), params }));
    },
    setPointsAdjustment(teamId, points) {
      teams.find(({ id }) => id === teamId).pointsAdjustment = { points, reason: 'Ruling' };
    },
    setWithdrawal: (teamId, isWithdrawn) =>
      storeRecords(applyWithdrawal({ recordsById, commandId: createId(), params: { teamId, isWithdrawn } })),
  };
}

export const createLeague = (teamIds = ['A', 'B', 'C', 'D']) =>
  createCompetition(teamIds, generateLeagueFixtures({ teamIds }));

/** With the default teams, `k1m1` is A-D, `k1m2` is B-C and `k2m1` is the final. */
export const createKnockout = (teamIds = ['A', 'B', 'C', 'D']) =>
  createCompetition(teamIds, generateKnockoutFixtures({ teamIds }));

export function createLeagueWithOptions(teamIds, changedOptions) {
  const options = { ...DEFAULT_FIXTURE_OPTIONS, ...changedOptions };
  return createCompetition(teamIds, generateCompetitionFixtures({ format: 'league', teamIds, options }));
}
