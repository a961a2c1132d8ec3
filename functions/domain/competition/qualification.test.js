import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getChampionId,
  getCurrentRound,
  listQualifyingTeamIds,
  listRanks,
  listSlotCandidates,
  listSlotChoices,
  resolveQualifiers,
} from '../index.js';
import { createLeagueWithOptions } from '../test/createCompetition.js';

// Group A is A, D and E, and group B is B, C and F. `k1m1` is 1st in A against 2nd in B, and `k1m2` the reverse.
const TEAM_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];
const OPTIONS = { groupCount: 2, qualifierCount: 2, hasThirdPlaceMatch: true };
const GROUP_A_RESULTS = [
  { A: 1, D: 0 },
  { A: 1, E: 0 },
  { D: 1, E: 0 },
];
const GROUP_B_RESULTS = [
  { B: 1, C: 0 },
  { B: 1, F: 0 },
  { C: 1, F: 0 },
];

function playGroups(...laterResults) {
  const competition = createLeagueWithOptions(TEAM_IDS, OPTIONS);
  [...GROUP_A_RESULTS, ...GROUP_B_RESULTS, ...laterResults].forEach((result) => competition.enterResult(result));
  return competition;
}

function playGroupsAndConfirm() {
  const competition = playGroups();
  competition.confirmQualifiers(['A', 'D', 'B', 'C']);
  return competition;
}

const enterHomeWin = (competition, matchId) =>
  competition.applyEdit(matchId, { type: 'enterFinalScore', homeScore: 1, awayScore: 0 });
const listSlots = (competition) => listSlotCandidates(competition.getTableState());
const TIE_FOR_SECOND = { D: 0, E: 0 };

test('each group is ranked on its own', () => {
  const rows = playGroups().getStandings();

  assert.deepEqual(
    rows.map(({ groupIndex, rank, teamId }) => `${groupIndex}:${rank}:${teamId}`),
    ['0:1:A', '0:2:D', '0:3:E', '1:1:B', '1:2:C', '1:3:F'],
  );
});

test('no team is marked as qualifying before it has played', () => {
  assert.deepEqual(listQualifyingTeamIds(createLeagueWithOptions(TEAM_IDS, OPTIONS).getTableState()), []);
});

test('teams that are tied for the last slot are all marked as qualifying', () => {
  assert.deepEqual(listQualifyingTeamIds(playGroups(TIE_FOR_SECOND).getTableState()), ['A', 'D', 'E', 'B', 'C']);
});

test('qualifiers cannot be confirmed while a group match has no result', () => {
  const competition = playGroups();
  competition.applyEdit(competition.findMatchId('C', 'F'), { type: 'reset' });

  assert.throws(() => competition.confirmQualifiers(['A', 'D', 'B', 'C']), { code: 'league-incomplete' });
});

test('a postponed group match keeps the play-offs from becoming the current round', () => {
  const competition = playGroups();
  const matchId = competition.findMatchId('C', 'F');
  competition.applyEdit(matchId, { type: 'reset' });
  competition.applyEdit(matchId, { type: 'postpone' });

  assert.equal(getCurrentRound(competition.getState().matches), competition.getMatch(matchId).round);
});

test('confirmed qualifiers are paired across the groups', () => {
  const competition = playGroupsAndConfirm();

  assert.deepEqual(
    [competition.getTeamIds('k1m1'), competition.getTeamIds('k1m2')],
    [
      ['A', 'C'],
      ['B', 'D'],
    ],
  );
});

test('a team that the table does not qualify is refused', () => {
  assert.throws(() => playGroups().confirmQualifiers(['A', 'E', 'B', 'C']), { code: 'table-changed' });
});

test('a confirmation is refused if a tie arose after the organizer saw the table', () => {
  const expectedRanks = listRanks(playGroups().getStandings());

  assert.throws(() => playGroups(TIE_FOR_SECOND).confirmQualifiers(['A', 'D', 'B', 'C'], expectedRanks), {
    code: 'table-changed',
  });
});

test('a tie that nothing separates stays open', () => {
  assert.deepEqual(resolveQualifiers(listSlots(playGroups(TIE_FOR_SECOND))), ['A', undefined, 'B', 'C']);
});

test('the organizer can send either tied team through', () => {
  const competition = playGroups(TIE_FOR_SECOND);

  competition.confirmQualifiers(resolveQualifiers(listSlots(competition), { 1: 'E' }));

  assert.deepEqual(competition.getTeamIds('k1m2'), ['B', 'E']);
});

test('picking one of two teams tied for two slots decides the other slot', () => {
  const competition = playGroups({ A: 0, D: 0 });

  assert.deepEqual(resolveQualifiers(listSlots(competition), { 0: 'D' }), ['D', 'A', 'B', 'C']);
});

test('one team cannot take two tied slots', () => {
  assert.throws(() => playGroups({ A: 0, D: 0 }).confirmQualifiers(['A', 'A', 'B', 'C']), { code: 'table-changed' });
});

test('a withdrawn team is passed over', () => {
  const competition = playGroups();
  competition.setWithdrawal('A', true);

  assert.deepEqual(resolveQualifiers(listSlots(competition)), ['D', 'E', 'B', 'C']);
});

test('a slot that no team is left for gives its opponent a walkover', () => {
  const competition = playGroups();
  ['A', 'D'].forEach((teamId) => competition.setWithdrawal(teamId, true));

  competition.confirmQualifiers(['E', null, 'B', 'C']);

  assert.deepEqual(competition.getTeamIds('k2m1'), [null, 'B']);
});

test('a qualifier that withdraws after the confirmation forfeits and is not replaced', () => {
  const competition = playGroupsAndConfirm();

  competition.setWithdrawal('A', true);

  assert.equal(competition.getMatch('k1m1').forfeitWinnerId, 'C');
  assert.equal(competition.getQualificationStatus(), 'confirmed');
});

test('a correction that changes the qualifiers makes the confirmation outdated', () => {
  const competition = playGroupsAndConfirm();

  competition.enterResult({ D: 0, E: 1 });

  assert.equal(competition.getQualificationStatus(), 'outdated');
});

test('confirming again replaces a team although an unaffected match has started', () => {
  const competition = playGroupsAndConfirm();
  enterHomeWin(competition, 'k1m1');
  competition.enterResult({ D: 0, E: 1 });

  competition.confirmQualifiers(['A', 'E', 'B', 'C']);

  assert.deepEqual(competition.getTeamIds('k1m2'), ['B', 'E']);
});

test('a started play-off match keeps its teams after a correction', () => {
  const competition = playGroupsAndConfirm();
  competition.startMatch('k1m2');

  competition.enterResult({ D: 0, E: 1 });

  assert.equal(competition.getQualificationStatus(), 'locked');
  assert.throws(() => competition.confirmQualifiers(['A', 'E', 'B', 'C']), { code: 'play-off-started' });
});

test('the champion is the winner of the final, not of the third-place match', () => {
  const competition = playGroupsAndConfirm();
  ['k1m1', 'k1m2', 'third'].forEach((matchId) => enterHomeWin(competition, matchId));
  assert.equal(getChampionId(competition.getTableState()), null);

  enterHomeWin(competition, 'k2m1');

  assert.equal(getChampionId(competition.getTableState()), 'A');
});

test('groups without play-offs have no champion', () => {
  const competition = createLeagueWithOptions(TEAM_IDS, { groupCount: 2 });
  [...GROUP_A_RESULTS, ...GROUP_B_RESULTS].forEach((result) => competition.enterResult(result));

  assert.equal(getChampionId(competition.getTableState()), null);
});

const THREE_WAY_TIE_SLOTS = [{ candidateTeamIds: ['A', 'D', 'E'] }, { candidateTeamIds: ['A', 'D', 'E'] }];

test('a slot has no choices while the slot above it in the same tie is open', () => {
  assert.deepEqual(listSlotChoices({ slots: THREE_WAY_TIE_SLOTS, teamIds: [undefined, undefined], index: 1 }), []);
});

test('the choices of a slot omit the team that was picked above it', () => {
  assert.deepEqual(listSlotChoices({ slots: THREE_WAY_TIE_SLOTS, teamIds: ['D', undefined], index: 1 }), ['A', 'E']);
});
