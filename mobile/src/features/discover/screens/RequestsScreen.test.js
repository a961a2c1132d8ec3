import { screen, waitFor } from '@testing-library/react-native';
import {
  buildMembership,
  buildTournamentDocuments,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
} from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { pressButton } from '../../../../test/screenSteps.js';

const TOURNAMENT_PARAMS = { tournamentId: TOURNAMENT_ID };

function buildRequest(userId, displayName) {
  const request = buildMembership({ id: userId, userId, displayName, state: 'pending' });
  return { [`${TOURNAMENT_PATH}/memberships/${userId}`]: request };
}

function openRequests() {
  return renderApp({
    documents: {
      ...buildTournamentDocuments({ role: 'organizer' }),
      ...buildRequest('user-2', 'Sam Idowu'),
      ...buildRequest('user-3', 'Nina Petrova'),
    },
    commands: { decideAccessRequests: ({ userIds }) => ({ decidedCount: userIds.length }) },
    route: ['Requests', TOURNAMENT_PARAMS],
  });
}

test.each([
  ['Approve Sam Idowu', ['user-2'], 'approved'],
  ['Deny Nina Petrova', ['user-3'], 'denied'],
  ['Approve all (2)', ['user-2', 'user-3'], 'approved'],
])('"%s" sends that decision', async (buttonName, userIds, state) => {
  const { api } = await openRequests();

  await pressButton(buttonName);

  await waitFor(() =>
    expect(api.listSentParams('decideAccessRequests')[0]).toEqual({ ...TOURNAMENT_PARAMS, userIds, state }),
  );
});

test('pulling down finds a new request', async () => {
  const { api } = await openRequests();
  await screen.findByText('2 people waiting');
  api.setDocuments(buildRequest('user-4', 'Ali Demir'), { isSilent: true });

  await pullToRefresh();

  expect(await screen.findByText('Ali Demir')).toBeOnTheScreen();
});
