import { addDays, subMinutes } from 'date-fns';
import { buildEventEdit, createTournament, editMatch, listMatches } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const LABELS_BY_LANGUAGE = {
  es: {
    myTournaments: 'Mis torneos',
    standings: 'Clasificación',
    stats: 'Estadísticas',
    round: 'Jornada 1',
    points: 'Pts',
    scorers: 'Goleadores',
    timeline: 'Minuto a minuto',
    halfTime: 'Descanso',
    manage: 'Gestionar',
    language: 'Idioma',
    firstStep: 'Datos',
  },
  it: {
    myTournaments: 'I miei tornei',
    standings: 'Classifica',
    stats: 'Statistiche',
    round: 'Giornata 1',
    points: 'Pt',
    scorers: 'Marcatori',
    timeline: 'Cronaca',
    halfTime: 'Intervallo',
    manage: 'Gestisci',
    language: 'Lingua',
    firstStep: 'Dettagli',
  },
};

test.describe.configure({ timeout: 300_000 });

async function createLeagueInPlay(organizer) {
  const { tournamentId, teams } = await createTournament(organizer, { teamCount: 6, playersPerTeam: 3 });
  const [finishedMatch, liveMatch, scheduledMatch] = await listMatches(organizer, tournamentId);
  const buildGoalEdit = ({ homeTeamId }) =>
    buildEventEdit({
      teamId: homeTeamId,
      playerId: teams.find(({ id }) => id === homeTeamId).players[0].playerId,
      minute: 12,
    });
  await editMatch(
    organizer,
    finishedMatch,
    { type: 'start', startedAt: subMinutes(Date.now(), 20).getTime() },
    buildGoalEdit(finishedMatch),
    { type: 'finish' },
  );
  await editMatch(
    organizer,
    liveMatch,
    { type: 'start', startedAt: subMinutes(Date.now(), 20).getTime() },
    buildGoalEdit(liveMatch),
  );
  await editMatch(organizer, scheduledMatch, {
    type: 'setSchedule',
    kickoff: addDays(Date.now(), 3).getTime(),
    venueId: null,
  });
  return { tournamentId, matchId: liveMatch.id };
}

for (const [language, labels] of Object.entries(LABELS_BY_LANGUAGE)) {
  test(`the main screens in language=${language}`, async ({ backend, openPhone }) => {
    const organizer = await backend.createUserClient();
    const { tournamentId, matchId } = await createLeagueInPlay(organizer);
    const phone = await openPhone({ user: organizer, locale: language });
    async function captureWithText(text, screenName) {
      await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(phone, `language-${language}.${screenName}`);
    }

    await phone.tapTab(labels.myTournaments);
    await captureWithText(labels.round, 'my-tournaments');
    await phone.openScreen('Tournament', { tournamentId });
    await captureWithText(labels.round, 'fixtures');
    await phone.tapTab(labels.standings);
    await captureWithText(labels.points, 'standings');
    await phone.tapTab(labels.stats);
    await captureWithText(labels.scorers, 'stats');
    await phone.openScreen('Match', { tournamentId, matchId });
    await captureWithText(labels.timeline, 'match');
    await phone.openScreen('MatchManagement', { tournamentId, matchId });
    await captureWithText(labels.halfTime, 'manage-match');
    await phone.openScreen('Dashboard', { tournamentId });
    await captureWithText(labels.manage, 'dashboard');
    await phone.openScreen('Settings');
    await captureWithText(labels.language, 'settings');

    const unscheduledLeague = await createTournament(organizer, { name: 'Welbury Summer Sevens' });
    await phone.openScreen('Dashboard', { tournamentId: unscheduledLeague.tournamentId });
    await captureWithText(labels.firstStep, 'setup');
  });
}
