import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

test('fixtures', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches, venues } = await createTournament(organizer, { teamCount: 5 });
  await editMatch(
    organizer,
    matches[0],
    { type: 'setSchedule', kickoff: Date.now(), venueId: venues[0].id },
    { type: 'start', startedAt: Date.now() },
    buildEventEdit({ teamId: matches[0].homeTeamId }),
  );
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Tournament', { tournamentId });
  await expect(phone.getText('LIVE')).toBeVisible();
  await captureScreen(phone, 'fixtures.content');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openScreen('Tournament', { tournamentId });
  await expect(phone.getText(/Last updated/)).toBeVisible();
  await captureScreen(phone, 'fixtures.offline');
});
