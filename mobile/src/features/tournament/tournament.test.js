import { generateKnockoutFixtures } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildGoal,
  buildTournamentDocuments,
  buildUser,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
} from '../../../test/factories.js';
import { listRerenderedMatchIds } from '../../../test/listRerenderedMatchIds.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { findButton, pressButton, pressControl } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';

const TOURNAMENT_PARAMS = { tournamentId: TOURNAMENT_ID };
const MATCH_PARAMS = { ...TOURNAMENT_PARAMS, matchId: 'r1m1' };

const LIVE = { matchChanges: { r1m1: { status: 'live' } } };
const LIVE_WITH_GOAL = { matchChanges: { r1m1: { status: 'live', homeScore: 1 } }, events: { r1m1: [buildGoal()] } };
const HOME_WIN = { matchChanges: { r1m1: { status: 'finished', homeScore: 1 } }, events: { r1m1: [buildGoal()] } };
const KNOCKOUT = { tournament: { format: 'knockout' }, generateFixtures: generateKnockoutFixtures };

const pressTab = (name) => pressControl('tab', name);
const changeTournament = (api, state, options) => act(() => api.setDocuments(buildTournamentDocuments(state), options));

async function openTab(tabName, state, options) {
  const documents = buildTournamentDocuments(state);
  const adapters = await renderApp({ documents, route: ['Tournament', TOURNAMENT_PARAMS], ...options });
  await pressTab(tabName);
  return adapters;
}

const openMatch = (state, params = MATCH_PARAMS) =>
  renderApp({ documents: buildTournamentDocuments(state), route: ['Match', params] });

afterEach(() => jest.restoreAllMocks());

describe('fixtures', () => {
  test('they open at the current round', async () => {
    await openTab('Fixtures', { matchChanges: { r1m1: { status: 'finished' }, r1m2: { status: 'finished' } } });

    expect(await screen.findByRole('radio', { name: 'Round 2' })).toBeChecked();
  });

  test('a goal re-renders exactly one row', async () => {
    expect(await listRerenderedMatchIds()).toEqual(['r1m1']);
  });

  test('"My team" lists that team’s matches of every round', async () => {
    await openTab('Fixtures', {}, { user: buildUser({ playerId: 'player-1' }) });

    fireEvent.press(await screen.findByRole('switch', { name: 'My team' }));

    await findButton(/Canal Street v Foundry Athletic|Foundry Athletic v Canal Street/);
    expect(screen.getAllByRole('button', { name: /Foundry Athletic.*Scheduled/ })).toHaveLength(3);
  });

  test.each([
    ['a goal', LIVE, LIVE_WITH_GOAL, 'Goal for Foundry Athletic! Foundry Athletic 1, Harbour Lions 0'],
    ['a corrected score', LIVE_WITH_GOAL, LIVE, 'Foundry Athletic 0, Harbour Lions 0'],
    ['full time', LIVE_WITH_GOAL, HOME_WIN, 'Full time Foundry Athletic 1, Harbour Lions 0'],
  ])('%s is announced to screen readers', async (_title, state, nextState, expectedAnnouncement) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { api } = await openTab('Fixtures', state);
    await screen.findByText('LIVE');

    changeTournament(api, nextState);

    await waitFor(() => expect(announce).toHaveBeenLastCalledWith(expectedAnnouncement));
  });

  test('a cached live score is not presented as live', async () => {
    const { network } = await openTab('Fixtures', LIVE);
    await screen.findByText('LIVE');

    act(() => network.setIsOnline(false));

    expect(await screen.findByText('Was live')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });

  test('a refused read hides the cached matches and is not presented as offline', async () => {
    const { api } = await openTab('Fixtures', LIVE);
    await screen.findByText('LIVE');
    jest.spyOn(api, 'readSource').mockRejectedValue(new ApiError('permission-denied', 'the rules refused the read'));

    await pullToRefresh();

    expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  });

  test('an organizer’s tap on a live match opens match management', async () => {
    await openTab('Fixtures', { ...LIVE, role: 'organizer' });

    await pressButton(/Foundry Athletic 0, Harbour Lions 0/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'MatchManagement', params: MATCH_PARAMS });
  });

  test('pulling down reloads them', async () => {
    const { api } = await openTab('Fixtures');
    await findButton(/Foundry Athletic v Harbour Lions/);
    changeTournament(api, LIVE_WITH_GOAL, { isSilent: true });

    await pullToRefresh();

    expect(await findButton(/Foundry Athletic 1, Harbour Lions 0/)).toBeOnTheScreen();
  });
});

describe('standings', () => {
  test('a follower loads neither the roster nor the match records', async () => {
    const { api } = await renderApp({ documents: buildTournamentDocuments(HOME_WIN) });
    const spies = [jest.spyOn(api, 'readSource'), jest.spyOn(api, 'subscribeToSource')];

    act(() => navigationRef.navigate('Tournament', TOURNAMENT_PARAMS));
    await pressTab('Standings');
    await findButton(/^1\. Foundry Athletic/);

    const paths = spies.flatMap((spy) => spy.mock.calls.map(([source]) => source.path));
    expect(paths).toContain(`${TOURNAMENT_PATH}/stats/standings`);
    expect(paths.filter((path) => /\/roster$|\/events/.test(path))).toEqual([]);
  });

  test('an expanded row names the rule that decided a tie', async () => {
    await openTab('Standings', HOME_WIN);

    await pressButton(/^4\. Harbour Lions/);

    expect(await screen.findByText('Below Millbrook Rovers on goal difference.')).toBeOnTheScreen();
  });

  test('a team that is playing shows the live score from its side', async () => {
    await openTab('Standings', LIVE_WITH_GOAL);

    expect(await findButton(/Harbour Lions, 0 points.*Playing, 0–1/)).toBeOnTheScreen();
  });

  test('pulling down reloads the table', async () => {
    const { api } = await openTab('Standings');
    await findButton(/Foundry Athletic, 0 points/);
    changeTournament(api, HOME_WIN, { isSilent: true });

    await pullToRefresh();

    expect(await findButton(/^1\. Foundry Athletic, 3 points/)).toBeOnTheScreen();
  });

  test('a knockout shows the bracket, with undecided sides named by their match', async () => {
    await openTab('Standings', KNOCKOUT);

    expect(await findButton(/^Final: Winner of semi-final 1 v Winner of semi-final 2/)).toBeOnTheScreen();
  });

  test('the winner of the final is shown as champion', async () => {
    const final = { status: 'finished', homeTeamId: 'team-1', awayTeamId: 'team-2', awayScore: 1 };
    await openTab('Standings', { ...KNOCKOUT, matchChanges: { k2m1: final } });

    expect(await screen.findByLabelText('Champions: Millbrook Rovers')).toBeOnTheScreen();
  });
});

describe('stats', () => {
  test('a deleted player keeps the goals under "Deleted player"', async () => {
    const { api } = await openTab('Stats', HOME_WIN);
    const entryPath = `${TOURNAMENT_PATH}/roster/player-1`;

    act(() => api.setDocuments({ [entryPath]: { ...api.getDocument(entryPath), isDeleted: true } }));

    expect(await findButton('1. Deleted player, 1 goal')).toBeDisabled();
  });

  test('the player stats listener closes when the tab loses focus', async () => {
    const { api } = await openTab('Fixtures', HOME_WIN);
    const openPaths = new Set();
    const { subscribeToSource } = api;
    jest.spyOn(api, 'subscribeToSource').mockImplementation((source, handlers) => {
      const unsubscribe = subscribeToSource(source, handlers);
      openPaths.add(source.path);
      return () => openPaths.delete(source.path) && unsubscribe();
    });
    await pressTab('Stats');
    await findButton('1. Tom Reyes, 1 goal');
    expect(openPaths).toContain(`${TOURNAMENT_PATH}/stats/players`);

    await pressTab('Fixtures');

    await findButton(/Foundry Athletic 1, Harbour Lions 0/);
    expect(openPaths).not.toContain(`${TOURNAMENT_PATH}/stats/players`);
  });

  test('pulling down reloads them', async () => {
    const { api } = await openTab('Stats');
    await screen.findByText('No scorers yet');
    changeTournament(api, HOME_WIN, { isSilent: true });

    await pullToRefresh();

    expect(await findButton('1. Tom Reyes, 1 goal')).toBeOnTheScreen();
  });
});

describe('match', () => {
  test('an arriving goal is announced to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { api } = await openMatch(LIVE);
    await screen.findByText('Timeline');

    changeTournament(api, LIVE_WITH_GOAL);

    await findButton(/Goal, Tom Reyes/);
    expect(announce).toHaveBeenLastCalledWith('Goal for Foundry Athletic! Foundry Athletic 1, Harbour Lions 0');
  });

  test('an arriving goal is celebrated', async () => {
    const { api } = await openMatch(LIVE);
    await screen.findByText('Timeline');

    changeTournament(api, LIVE_WITH_GOAL);

    expect(await screen.findByText('GOAL!', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a goal scored before the screen opened is not celebrated', async () => {
    await openMatch(LIVE_WITH_GOAL);

    await findButton(/Goal, Tom Reyes/);
    expect(screen.queryByText('GOAL!', { includeHiddenElements: true })).toBeNull();
  });

  test('recorded appearances are listed as a line-up', async () => {
    const appearance = buildGoal({ type: 'appearance', minute: null });
    await openMatch({ ...LIVE, events: { r1m1: [appearance] } });

    await screen.findByText('Line-ups');
    expect(screen.getByText('Tom Reyes')).toBeOnTheScreen();
  });

  test('a league match shows the table rows of its two teams only', async () => {
    await openMatch(HOME_WIN);

    await findButton(/^1\. Foundry Athletic/);
    expect(screen.getAllByRole('button', { name: /goal difference/ })).toHaveLength(2);
  });

  test('a shoot-out is shown beside the level score', async () => {
    const result = { status: 'finished', homeScore: 2, awayScore: 2, homeShootoutScore: 4, awayShootoutScore: 3 };
    await openMatch({ ...KNOCKOUT, matchChanges: { k1m1: result } }, { ...TOURNAMENT_PARAMS, matchId: 'k1m1' });

    expect(await screen.findByText('2–2 (4–3 pens)')).toBeOnTheScreen();
  });

  test('a delayed match shows its kickoff plus the delay', async () => {
    await openMatch({ matchChanges: { r1m1: { kickoff: new Date(2027, 4, 9, 14).getTime(), delayMinutes: 20 } } });

    expect(await screen.findByText('14:20')).toBeOnTheScreen();
  });

  test('a forfeit hides the goals recorded before it', async () => {
    const forfeit = { status: 'forfeit', forfeitWinnerId: 'team-4', awayScore: 3 };
    await openMatch({ ...HOME_WIN, matchChanges: { r1m1: forfeit } });

    await screen.findByText('Awarded 3–0 to Harbour Lions');
    expect(screen.queryByText(/Tom Reyes/)).toBeNull();
  });

  test('a follower is not offered match management', async () => {
    await openMatch(LIVE);

    await screen.findByText('Timeline');
    expect(screen.queryByRole('button', { name: 'Manage match' })).toBeNull();
  });

  test('a deleted match says that it is gone', async () => {
    await openMatch({}, { ...TOURNAMENT_PARAMS, matchId: 'deleted' });

    expect(await screen.findByText('This match is gone')).toBeOnTheScreen();
  });

  test('pulling down reloads it', async () => {
    const { api } = await openMatch(LIVE);
    await screen.findByText('Timeline');
    changeTournament(api, LIVE_WITH_GOAL, { isSilent: true });

    await pullToRefresh();

    expect(await findButton(/Goal, Tom Reyes/)).toBeOnTheScreen();
  });
});
