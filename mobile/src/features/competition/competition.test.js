import { DEFAULT_FIXTURE_OPTIONS, generateCompetitionFixtures } from '@cupside/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { pressControl } from '../../../test/screenSteps.js';

const TEAM_PATH = `${TOURNAMENT_PATH}/teams/team-1`;
const GROUP_OPTIONS = { ...DEFAULT_FIXTURE_OPTIONS, groupCount: 2, qualifierCount: 1 };
const BAN_RULES = { redCardBanLength: 1, yellowCardLimit: 0 };

// In group A, Foundry Athletic have beaten Harbour Lions. In group B, Millbrook Rovers and Canal Street have drawn.
const PLAYED_GROUPS = {
  generateFixtures: ({ teamIds }) => generateCompetitionFixtures({ format: 'league', teamIds, options: GROUP_OPTIONS }),
  matchChanges: { r1m1: { status: 'finished', homeScore: 1 }, r1m2: { status: 'finished' } },
  events: { r1m1: [{ id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1' }] },
};
const RED_CARD = {
  matchChanges: { r1m1: { status: 'finished' }, r2m2: { status: 'live', clockStartedAt: 0 } },
  events: { r1m1: [{ id: 'card-1', matchId: 'r1m1', type: 'red', teamId: 'team-1', playerId: 'player-1' }] },
};

function openScreen(routeName, { params, documents, commands, ...options } = {}) {
  return renderApp({
    documents: { ...buildTournamentDocuments({ role: 'organizer', ...options }), ...documents },
    commands,
    route: [routeName, { tournamentId: TOURNAMENT_ID, ...params }],
  });
}

test.each(['Qualifiers', 'Discipline'])('pulling down reloads %s', async (routeName) => {
  const { api } = await openScreen(routeName, PLAYED_GROUPS);
  await screen.findByText('Foundry Athletic');
  api.setDocuments({ [TEAM_PATH]: { ...api.getDocument(TEAM_PATH), name: 'Dockside' } }, { isSilent: true });

  await pullToRefresh();

  expect(await screen.findByText('Dockside')).toBeOnTheScreen();
});

test('the chosen options are sent with the generation', async () => {
  const generateFixtures = jest.fn(() => ({ matchCount: 5 }));
  await openScreen('GenerateFixtures', { generateFixtures: () => [], commands: { generateFixtures } });

  await pressControl('button', /Format options/);
  await pressControl('button', 'Increase Groups');
  await pressControl('switch', 'Play-offs');
  await pressControl('button', 'Done');
  await pressControl('button', 'Confirm fixtures');

  await waitFor(() => expect(generateFixtures).toHaveBeenCalled());
  expect(generateFixtures.mock.calls[0][0].options).toEqual({ ...GROUP_OPTIONS, qualifierCount: 2 });
});

test('a tie has to be decided before the qualifiers can be confirmed', async () => {
  await openScreen('Qualifiers', PLAYED_GROUPS);
  expect(await screen.findByRole('button', { name: 'Confirm play-off teams' })).toBeDisabled();

  await pressControl('radio', 'Canal Street');

  expect(screen.getByRole('button', { name: 'Confirm play-off teams' })).toBeEnabled();
});

test('qualifiers confirmed offline leave the dashboard’s attention list at once', async () => {
  const { network } = await openScreen('Dashboard', PLAYED_GROUPS);
  await pressControl('button', /Confirm the play-off teams/);
  await pressControl('radio', 'Canal Street');
  await act(async () => network.setIsOnline(false));

  await pressControl('button', 'Confirm play-off teams');

  expect(await screen.findByText('The play-offs are set')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm the play-off teams')).toBeNull();
});

test('a points adjustment needs a reason', async () => {
  await openScreen('Discipline');

  await pressControl('button', 'Foundry Athletic');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Say why, so that the teams can see it.')).toBeOnTheScreen();
});

test('turning bans on offline lists the banned player at once', async () => {
  const { network } = await openScreen('Discipline', RED_CARD);
  await pressControl('button', /Ban rules/);
  await act(async () => network.setIsOnline(false));

  await pressControl('switch', 'Ban for a red card');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Foundry Athletic · Banned for 1 match')).toBeOnTheScreen();
});

test('a follower sees the stored ban on the roster', async () => {
  const ban = { playerId: 'player-1', reason: 'red', remainingMatchCount: 2, matchIds: [] };
  await openScreen('Team', {
    role: 'follower',
    tournament: { banRules: BAN_RULES },
    params: { teamId: 'team-1' },
    documents: { [`${TOURNAMENT_PATH}/stats/bans`]: { id: 'bans', rows: [ban] } },
  });

  expect(await screen.findByText('Banned for 2 matches')).toBeOnTheScreen();
});
