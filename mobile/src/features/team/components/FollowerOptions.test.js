import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH, USER_ID } from '../../../../test/factories.js';
import { renderApp } from '../../../../test/renderApp.js';
import { expectText, pressControl } from '../../../../test/screenSteps.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

function openTeam(documents) {
  return renderApp({
    documents: { ...buildTournamentDocuments(), ...documents },
    route: ['Team', { tournamentId: TOURNAMENT_ID, teamId: 'team-1' }],
  });
}

test('following a team offers "Only my team", switched on', async () => {
  await openTeam();
  await pressControl('switch', 'Follow this team');

  await act(async () => navigationRef.navigate('NotificationPreferences'));

  expect(await screen.findByRole('switch', { name: /^Only my team/ })).toBeChecked();
});

test('deleting the followed team withdraws "Only my team"', async () => {
  const { api } = await renderApp({
    documents: {
      ...buildTournamentDocuments(),
      [`${TOURNAMENT_PATH}/preferences/${USER_ID}`]: { goals: true, onlyMyTeam: true, followedTeamId: 'team-1' },
    },
    route: ['NotificationPreferences'],
  });
  await screen.findByRole('switch', { name: /^Only my team/ });

  await act(async () => api.setDocuments({ [`${TOURNAMENT_PATH}/teams/team-1`]: null }));

  await waitFor(() => expect(screen.queryByRole('switch', { name: /^Only my team/ })).not.toBeOnTheScreen());
});

test('another team’s player is not offered to follow', async () => {
  const entry = { id: 'player-me', playerId: 'player-me', teamId: 'team-2', name: 'Maria Keane' };
  await openTeam({ [`${TOURNAMENT_PATH}/roster/player-me`]: entry });

  await expectText('Tom Reyes');

  await waitFor(() => expect(screen.queryByText('Follow this team')).not.toBeOnTheScreen());
});
