import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

async function capturePoster(phone, name) {
  await expect(phone.getButton('Share image')).toBeVisible();
  await captureScreen(phone, `share-image.${name}`);
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapButton('Share image')]);
  expect(download.suggestedFilename()).toMatch(/\.png$/);
  await phone.tapButton('Close');
}

test('sharing a league', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches, teams, venues } = await createTournament(organizer, {
    teamCount: 6,
    playersPerTeam: 1,
  });
  const scheduleEdit = { type: 'setSchedule', kickoff: new Date().setHours(11, 0, 0, 0), venueId: venues[0].id };
  const goalEdit = (minute) => buildEventEdit({ teamId: teams[0].id, playerId: teams[0].players[0].playerId, minute });
  await editMatch(
    organizer,
    matches[0],
    scheduleEdit,
    { type: 'start', startedAt: Date.now() },
    goalEdit(12),
    goalEdit(66),
    { type: 'finish' },
  );
  await editMatch(organizer, matches[1], { ...scheduleEdit, venueId: venues[1].id });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapButton('Tournament menu');
  await phone.tapButton(/Share and export/);
  await expect(phone.getText('Join poster')).toBeVisible();
  await captureScreen(phone, 'share.content');

  await phone.tapButton(/Add to calendar/);
  await captureScreen(phone, 'share.calendar');
  await phone.tapButton('Close');
  for (const [title, name] of [
    ['Join poster', 'join'],
    ['Fixtures and results', 'fixtures'],
    ['As it stands', 'table'],
  ]) {
    await phone.getText(title).click();
    await capturePoster(phone, name);
  }
  await phone.openScreen('Match', { tournamentId, matchId: matches[0].id });
  await phone.tapButton('Share');
  await capturePoster(phone, 'result');
  await phone.openScreen('PlayerCard', { tournamentId, playerId: teams[0].players[0].playerId });
  await phone.tapButton('Share');
  await capturePoster(phone, 'player-card');
});

test('sharing a bracket', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, {
    name: 'Thornfield Charity Cup',
    format: 'knockout',
    teamCount: 4,
  });
  await editMatch(organizer, matches[0], { type: 'enterFinalScore', homeScore: 3, awayScore: 1 });
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('ShareImage', { tournamentId, kind: 'bracket' });

  await capturePoster(phone, 'bracket');
});
