import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../test/adapters/createFakeLocation.js';
import {
  buildMembership,
  buildTournament,
  buildTournamentDocuments,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
  USER_ID,
} from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { expectRoute, findButton, pressButton } from '../../../../test/screenSteps.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const MEMBERSHIP_PATH = `${TOURNAMENT_PATH}/memberships/${USER_ID}`;
const PREVIEW_COMMANDS = { getTournamentPreview: () => buildTournament() };

function openMyTournaments(documents) {
  return renderApp({
    documents,
    commands: PREVIEW_COMMANDS,
    adapters: { location: createFakeLocation({ permission: 'blocked' }) },
    route: ['Home', { screen: 'MyTournaments' }],
  });
}

test('lists a membership with location denied', async () => {
  await openMyTournaments(buildTournamentDocuments());

  expect(await screen.findByText('Ashcombe Sunday League')).toBeOnTheScreen();
});

test('a live match shows its latest scorer', async () => {
  const goal = { id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1', playerId: 'player-1', minute: 66 };
  await openMyTournaments(
    buildTournamentDocuments({ matchChanges: { r1m1: { status: 'live', homeScore: 1 } }, events: { r1m1: [goal] } }),
  );

  expect(await screen.findByText('Goal! Tom Reyes 66′')).toBeOnTheScreen();
});

test('a player sees their own next match ahead of an earlier one', async () => {
  const kickoff = Date.now() + 3_600_000;
  await openMyTournaments({
    ...buildTournamentDocuments({
      role: 'player',
      matchChanges: { r1m1: { kickoff: kickoff + 1 }, r1m2: { kickoff } },
    }),
    [`${TOURNAMENT_PATH}/roster/player-me`]: { id: 'player-me', teamId: 'team-1' },
  });

  expect(await findButton(/^Foundry Athletic v Harbour Lions/)).toBeOnTheScreen();
});

test('an organizer sees the number of waiting requests', async () => {
  await openMyTournaments({
    ...buildTournamentDocuments({ role: 'organizer' }),
    [`${TOURNAMENT_PATH}/memberships/user-2`]: buildMembership({ id: 'user-2', userId: 'user-2', state: 'pending' }),
  });

  expect(await screen.findByText('1 request waiting')).toBeOnTheScreen();
});

test('a pending request is listed by its public name', async () => {
  await openMyTournaments({ [MEMBERSHIP_PATH]: buildMembership({ state: 'pending' }) });

  expect(await findButton(/Ashcombe Sunday League.*Pending/)).toBeOnTheScreen();
});

test('pulling down moves a finished tournament to the past ones', async () => {
  const { api } = await openMyTournaments(buildTournamentDocuments());
  await screen.findByText('1 current');
  api.setDocuments({ [TOURNAMENT_PATH]: buildTournament({ status: 'finished' }) }, { isSilent: true });

  await pullToRefresh();

  expect(await screen.findByText('Past tournaments')).toBeOnTheScreen();
});

test('the empty list offers to create a tournament', async () => {
  await openMyTournaments({});

  await pressButton('Create a tournament');

  await expectRoute('CreateTournament');
});

test('a member’s next launch opens on My tournaments', async () => {
  const { storage } = await openMyTournaments(buildTournamentDocuments());
  await waitFor(() => expect(JSON.stringify([...storage.values])).toContain('Ashcombe Sunday League'));
  screen.unmount();

  await renderApp({ storage, isOnline: false });

  await expectRoute('MyTournaments');
});

test('a follower sees the followed team’s next match ahead of an earlier one', async () => {
  const kickoff = Date.now() + 3_600_000;
  await openMyTournaments({
    ...buildTournamentDocuments({ matchChanges: { r1m1: { kickoff: kickoff + 1 }, r1m2: { kickoff } } }),
    [`${TOURNAMENT_PATH}/preferences/${USER_ID}`]: { id: USER_ID, followedTeamId: 'team-1' },
  });

  expect(await findButton(/^Foundry Athletic v Harbour Lions/)).toBeOnTheScreen();
});

test('a follower of a deleted team sees the tournament’s next match', async () => {
  await openMyTournaments({
    ...buildTournamentDocuments({ matchChanges: { r1m1: { kickoff: Date.now() + 3_600_000 } } }),
    [`${TOURNAMENT_PATH}/preferences/${USER_ID}`]: { id: USER_ID, followedTeamId: 'deleted-team' },
  });

  expect(await findButton(/^Foundry Athletic v Harbour Lions/)).toBeOnTheScreen();
});

test('a match started offline is listed with its score', async () => {
  const { network } = await openMyTournaments(buildTournamentDocuments({ role: 'organizer' }));
  await act(async () => navigationRef.navigate('MatchManagement', { tournamentId: TOURNAMENT_ID, matchId: 'r1m1' }));
  await findButton('Start match');
  await act(async () => network.setIsOnline(false));
  await pressButton('Start match');

  await pressButton('Back');

  expect(await findButton(/^Foundry Athletic 0, Harbour Lions 0, Live/)).toBeOnTheScreen();
});
