import { findFinal, isKnockoutMatch } from '@cupside/domain';
import { TEAM_NAMES } from '../../dev/seed/names.js';
import { enterSeededResults, getSeededScore } from '../../dev/seed/playOffs.js';
import { createTournament, DEMO_POSITION, editMatch, listMatches } from '../../dev/seed/tournaments.js';
import { countTaps } from '../support/countTaps.js';
import { expect, test } from '../support/fixtures.js';
import { finishMatch, getScore, openMatchManagement, recordGoal, startMatch } from '../support/matchSteps.js';
import { pasteTeams, scheduleMatches } from '../support/setupSteps.js';

const TAP_BUDGETS = { pasteTeams: 4, generateFixtures: 3, scheduleMatches: 6, recordGoal: 2, undoGoal: 1 };
const PITCHES = [1, 2, 3].map((number) => ({ name: `Pitch ${number}`, ...DEMO_POSITION }));

async function chooseThreeGroupsWithPlayOffs(phone) {
  await phone.page.getByRole('button', { name: 'Format options' }).click();
  await phone.tapButton('Increase Groups');
  await phone.tapButton('Increase Groups');
  await phone.page.getByRole('switch', { name: 'Play-offs' }).click();
  await phone.tapButton('Done');
}

test('12 pasted teams play 3 groups and play-offs on 3 pitches, within the tap budgets', async ({
  openPhone,
  backend,
}) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, {
    teamCount: 0,
    maxTeams: 12,
    hasFixtures: false,
    venues: PITCHES,
  });
  const readMatches = () => listMatches(organizer, tournamentId);
  const phone = await openPhone({ user: organizer });
  async function expectWithinBudget(taskName, performSteps) {
    expect(await countTaps(phone, performSteps), taskName).toBeLessThanOrEqual(TAP_BUDGETS[taskName]);
  }
  await phone.openScreen('Dashboard', { tournamentId });

  await expectWithinBudget('pasteTeams', async () => {
    await phone.tapButton('Add teams');
    await pasteTeams(phone, TEAM_NAMES.slice(0, 12));
  });

  // The budget is for a plain league, so the taps on the options are outside it.
  const openingTapCount = await countTaps(phone, () => phone.tapButton('Generate fixtures'));
  await chooseThreeGroupsWithPlayOffs(phone);
  const confirmingTapCount = await countTaps(phone, () => phone.tapButton('Confirm fixtures'));
  await expect(phone.getText('23 matches are ready')).toBeVisible();
  expect(openingTapCount + confirmingTapCount).toBeLessThanOrEqual(TAP_BUDGETS.generateFixtures);

  await expectWithinBudget('scheduleMatches', async () => {
    await phone.tapButton('Back');
    await scheduleMatches(phone);
  });
  const matches = await readMatches();
  const listKickoffs = (stage) => matches.filter((match) => match.stage === stage).map((match) => match.kickoff);
  expect(new Set(matches.map((match) => match.venueId)).size).toBe(PITCHES.length);
  expect(Math.min(...listKickoffs('knockout'))).toBeGreaterThan(Math.max(...listKickoffs('league')));

  const teams = await organizer.api.readSource({ path: `tournaments/${tournamentId}/teams`, order: ['seed', 'asc'] });
  await enterSeededResults(organizer, { teams, matches });
  await phone.page.getByRole('button', { name: 'Confirm the play-off teams' }).click();
  await phone.tapButton('Confirm play-off teams');
  await expect.poll(async () => (await readMatches()).find(isKnockoutMatch).homeTeamId).not.toBeNull();

  const final = findFinal(matches);
  for (const { id } of matches.filter((match) => isKnockoutMatch(match) && match !== final)) {
    const match = (await readMatches()).find((candidate) => candidate.id === id);
    await editMatch(organizer, match, { type: 'enterFinalScore', ...getSeededScore(match, teams) });
  }
  const [championName, runnerUpName] = TEAM_NAMES;
  await openMatchManagement(phone, final);
  await startMatch(phone);
  await expectWithinBudget('recordGoal', () => recordGoal(phone, runnerUpName));
  await expectWithinBudget('undoGoal', async () => {
    await phone.tapButton('Undo');
    await expect(getScore(phone, `${championName} 0, ${runnerUpName} 0`)).toBeVisible();
  });
  await recordGoal(phone, championName);
  await finishMatch(phone);

  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab('Standings');
  await expect(phone.page.getByRole('img', { name: `Champions: ${championName}` })).toBeVisible();
});
