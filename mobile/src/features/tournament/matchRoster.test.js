import { buildGoal, buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { renderApp } from '../../../test/renderApp.js';
import { findButton } from '../../../test/screenSteps.js';

const SCORER_PATH = `${TOURNAMENT_PATH}/roster/player-1`;

test.each([
  ['has left the team', null],
  ['was transferred', 'team-2'],
])('a follower sees the name of a scorer who %s', async (_title, teamId) => {
  const documents = buildTournamentDocuments({
    matchChanges: { r1m1: { status: 'finished', homeScore: 1 } },
    events: { r1m1: [buildGoal()] },
  });

  await renderApp({
    documents: { ...documents, [SCORER_PATH]: { ...documents[SCORER_PATH], teamId } },
    route: ['Match', { tournamentId: TOURNAMENT_ID, matchId: 'r1m1' }],
  });

  expect(await findButton(/Goal, Tom Reyes/)).toBeOnTheScreen();
});
