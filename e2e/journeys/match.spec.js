import { addFollower, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import {
  correctScorer,
  enterFinalScore,
  finishMatch,
  finishWithShootout,
  getScore,
  getShirt,
  openMatchManagement,
  recordForfeit,
  recordGoal,
  startMatch,
} from '../support/matchSteps.js';

const findByName = (phone, name) => phone.page.getByRole('button', { name });

async function openStandings(phone, tournamentId) {
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab('Standings');
}

test('acceptance 8: a home forfeit is a 3-0 away win worth 3 points', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 2 });
  const [match] = matches;
  const [homeName, awayName] = [match.homeTeamId, match.awayTeamId].map(
    (teamId) => teams.find(({ id }) => id === teamId).name,
  );
  const phone = await openPhone({ user: organizer });
  await openMatchManagement(phone, match);

  await recordForfeit(phone, 'Forfeit', homeName);

  await expect(getScore(phone, `${homeName} 0, ${awayName} 3`)).toBeVisible();
  await expect(phone.getText('All changes sent')).toBeVisible();
  await openStandings(phone, tournamentId);
  await expect(findByName(phone, `1. ${awayName}, 3 points`)).toBeVisible();
  await expect(findByName(phone, `2. ${homeName}, 0 points`)).toBeVisible();
});

test('double taps on the goal key and on a shirt record one goal', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { teams, matches } = await createTournament(organizer, { teamCount: 2, playersPerTeam: 4 });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  const [scorer] = teams[0].players;
  const phone = await openPhone({ user: organizer });
  await openMatchManagement(phone, matches[0]);

  await phone.getButton(`Goal for ${teams[0].name}`).dblclick();
  await getShirt(phone, scorer.name).dblclick();

  await expect(phone.getButton('Undo')).toBeVisible();
  await expect(phone.getText('All changes sent')).toBeVisible();
  const { events } = await editMatch(organizer, matches[0]);
  expect(events.map(({ playerId }) => playerId)).toEqual([scorer.playerId]);
});

/** What the bracket's last eight and the scorer list say to a screen reader, without the marks of unsent edits. */
async function readCupSummary(phone) {
  const readLabels = (name) =>
    phone.page
      .getByLabel(name)
      .filter({ visible: true })
      .evaluateAll((elements) => elements.map((element) => element.ariaLabel.replace(', Waiting to send', '')));
  await phone.tapTab('Standings');
  await expect(findByName(phone, /^Final: /)).toBeVisible();
  const bracket = await readLabels(/^(Quarter-final \d|Semi-final \d|Final): /);
  await phone.tapTab('Stats');
  await expect(phone.page.getByLabel(/\d goals?/).first()).toBeVisible();
  return { bracket, scorers: await readLabels(/\d goals?/) };
}

test('a 12-team cup run offline through two restarts reaches a follower unchanged', async ({ openPhone, backend }) => {
  test.slow();
  const organizer = await backend.createUserClient();
  const follower = await backend.createGuestClient();
  const { tournamentId, teams, matches } = await createTournament(organizer, {
    format: 'knockout',
    teamCount: 12,
    playersPerTeam: 2,
  });
  await addFollower(organizer, follower, tournamentId);
  const getSeed = (seed) => teams[seed - 1];
  const getName = (seed) => getSeed(seed).name;
  const [wrongScorer, actualScorer] = getSeed(1).players;
  const phone = await openPhone({ user: organizer });

  async function playMatch(index, recordResult) {
    await openMatchManagement(phone, matches[index]);
    await recordResult();
    await phone.tapButton('Back');
  }

  await test.step('open the tournament, then lose the connection', async () => {
    await phone.openScreen('Tournament', { tournamentId });
    await expect(findByName(phone, `${getName(8)} v ${getName(9)}`)).toBeVisible();
    await phone.setOffline(true);
  });

  await test.step('first round, with a no-show and a shoot-out', async () => {
    await playMatch(0, () => recordForfeit(phone, 'No-show', getName(9)));
    await playMatch(1, async () => {
      await startMatch(phone);
      await recordGoal(phone, getName(5), getSeed(5).players[0].name);
      await recordGoal(phone, getName(12));
      await finishWithShootout(phone, { [getName(5)]: 2, [getName(12)]: 3 });
      await expect(phone.getText('Saved on this phone – 4 waiting')).toBeVisible();
    });
    await playMatch(2, () => enterFinalScore(phone, { [getName(7)]: 1 }));
    await playMatch(3, () => enterFinalScore(phone, { [getName(6)]: 2 }));
    await phone.restartApp();
  });

  await test.step('quarter-finals, with a withdrawal and a wrong scorer', async () => {
    await phone.openScreen('Team', { tournamentId, teamId: getSeed(4).id });
    await phone.tapButton(`Options for ${getName(4)}`);
    await findByName(phone, 'Withdraw team').click();
    await phone.tapButton('Withdraw team');
    await expect(phone.getText(`${getName(4)} have withdrawn`)).toBeVisible();
    await playMatch(4, async () => {
      await startMatch(phone);
      await recordGoal(phone, getName(1), wrongScorer.name);
      await finishMatch(phone);
    });
    await playMatch(6, () => enterFinalScore(phone, { [getName(2)]: 1 }));
    await playMatch(7, () => enterFinalScore(phone, { [getName(6)]: 1 }));
    await phone.restartApp();
  });

  await test.step('semi-finals, the correction and the final', async () => {
    await playMatch(8, () => enterFinalScore(phone, { [getName(12)]: 1 }));
    await playMatch(9, () => enterFinalScore(phone, { [getName(2)]: 1 }));
    await playMatch(4, () => correctScorer(phone, wrongScorer.name, actualScorer.name));
    await playMatch(10, () => enterFinalScore(phone, { [getName(12)]: 2, [getName(2)]: 1 }));
  });

  await phone.openScreen('Tournament', { tournamentId });
  const organizerSummary = await readCupSummary(phone);
  expect(organizerSummary.bracket).toContain(`Final: ${getName(12)} 2, ${getName(2)} 1, FT`);
  expect(organizerSummary.bracket).toContain(`Quarter-final 2: ${getName(4)} 0, ${getName(12)} 3, Walkover`);
  expect(organizerSummary.scorers.join()).toContain(actualScorer.name);
  expect(organizerSummary.scorers.join()).not.toContain(wrongScorer.name);

  await phone.setOffline(false);
  await phone.openScreen('SyncQueue');
  await expect(phone.getText('Everything is sent')).toBeVisible({ timeout: 120_000 });
  await backend.waitForJobs({ tournamentId });

  const followerPhone = await openPhone({ user: follower });
  await followerPhone.openScreen('Tournament', { tournamentId });
  expect(await readCupSummary(followerPhone)).toEqual(organizerSummary);
});
