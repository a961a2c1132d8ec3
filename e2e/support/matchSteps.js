import { expect } from './fixtures.js';

export const getSheet = (phone, title) => phone.page.getByRole('dialog', { name: title, exact: true });

/** A shirt's name also holds its number and cards. */
export const getShirt = (phone, playerName, role = 'button') =>
  phone.page.getByRole('dialog').getByRole(role, { name: playerName });

/** `scoreLine` reads like "Foundry Athletic 1, Harbour Lions 0". */
export const getScore = (phone, scoreLine) => phone.page.getByRole('img', { name: scoreLine, exact: true });

export async function openMatchManagement(phone, { tournamentId, id }) {
  await phone.openScreen('MatchManagement', { tournamentId, matchId: id });
  await expect(phone.getButton('Match options')).toBeVisible();
}

export async function chooseMatchOption(phone, optionName) {
  await phone.tapButton('Match options');
  await getSheet(phone, 'Match options').getByRole('button', { name: optionName }).click();
}

export async function startMatch(phone) {
  await phone.tapButton('Start match');
  await expect(phone.page.getByRole('timer')).toBeVisible();
}

export async function recordGoal(phone, teamName, playerName = 'Unknown') {
  await phone.tapButton(`Goal for ${teamName}`);
  await getShirt(phone, playerName).click();
  await expect(getSheet(phone, 'Who scored?')).toBeHidden();
}

/** `cardName` is `Yellow card` or `Red card`. */
export async function recordCard(phone, cardName, teamName, playerName) {
  await phone.tapButton(`${cardName} for ${teamName}`);
  await getShirt(phone, playerName).click();
  await expect(phone.getText(new RegExp(`^${cardName} · ${playerName}`))).toBeVisible();
}

export async function finishMatch(phone) {
  await phone.tapButton('Finish');
  await phone.tapButton('Finish match');
  await expect(phone.getText('Match finished')).toBeVisible();
}

/** Raises the open sheet's steppers by `{ [teamName]: goalCount }`. */
export async function increaseScores(phone, goalCountsByTeamName) {
  for (const [teamName, goalCount] of Object.entries(goalCountsByTeamName)) {
    for (let index = 0; index < goalCount; index += 1) await phone.tapButton(`Increase the score of ${teamName}`);
  }
}

export async function finishWithShootout(phone, goalCountsByTeamName) {
  await phone.tapButton('Finish');
  await increaseScores(phone, goalCountsByTeamName);
  await phone.tapButton('Save shoot-out');
  await expect(phone.getText('Match finished')).toBeVisible();
}

export async function enterFinalScore(phone, goalCountsByTeamName) {
  await phone.tapButton('Enter final score');
  await increaseScores(phone, goalCountsByTeamName);
  await phone.tapButton('Save result');
  await expect(phone.getText(/^Result saved/)).toBeVisible();
}

/** `kind` is `Forfeit` or `No-show`. */
export async function recordForfeit(phone, kind, absentTeamName) {
  await chooseMatchOption(phone, 'Forfeit or no-show');
  await phone.tapTab(kind);
  await phone.page.getByRole('radio', { name: absentTeamName }).click();
  await phone.tapButton(`Record ${kind.toLowerCase()}`);
  await expect(phone.getText(`${kind} recorded`)).toBeVisible();
}

export async function correctScorer(phone, previousName, playerName) {
  await phone.page.getByRole('button', { name: `Goal · ${previousName}` }).click();
  await getShirt(phone, playerName, 'radio').click();
  await phone.tapButton('Save');
  await expect(getSheet(phone, 'Correct event')).toBeHidden();
}
