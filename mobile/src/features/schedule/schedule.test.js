import { MINUTE_MS } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const PLAN = {
  assignments: [{ matchId: 'r1m1', kickoff: Date.UTC(2090, 5, 3, 10), venueId: null }],
  unassignedCount: 0,
  planHash: 'first',
};

function openScreen(routeName, { commands, matchChanges, tournament } = {}) {
  return renderApp({
    documents: buildTournamentDocuments({
      role: 'organizer',
      matchChanges,
      tournament: { maxTeams: 6, ...tournament },
    }),
    commands,
    route: [routeName, { tournamentId: TOURNAMENT_ID }],
  });
}

describe('team import', () => {
  test('a pasted list is sent as one command, without the entered team', async () => {
    getStringAsync.mockResolvedValue('1. Dockside\n2. canal street\n3. Bell Lane');
    const { api } = await openScreen('ImportTeams', { commands: { importTeams: () => null } });

    await pressButton('Paste');
    expect(screen.getByText('Already entered')).toBeOnTheScreen();
    await pressButton('Add 2 teams');

    await waitFor(() =>
      expect(api.listSentParams('importTeams')).toMatchObject([
        { teams: [{ name: 'Dockside' }, { name: 'Bell Lane' }] },
      ]),
    );
  });

  test('an ambiguous line is named and blocks the import', async () => {
    await openScreen('ImportTeams');

    fireEvent.changeText(await screen.findByLabelText('Your list'), 'Dockside\nBell Lane, Mill Road');

    expect(screen.getByText('Line 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add teams' })).toBeDisabled();
  });

  test('a file over the size limit is refused unread', async () => {
    const { textFilePicker } = await openScreen('ImportTeams');
    const readText = jest.fn();
    textFilePicker.pickFile.mockResolvedValue({ byteCount: 100_001, readText });

    await pressButton('Choose a file');

    expect(screen.getByText(/up to 100 kB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('automatic scheduling', () => {
  test('Teams leads to the form while no match has a time', async () => {
    await openScreen('Teams');

    await pressButton('Set times');

    expect(await screen.findByText('Preview schedule')).toBeOnTheScreen();
  });

  test('the form needs a connection', async () => {
    const { network } = await openScreen('Schedule');
    await screen.findByText('Preview schedule');

    await act(async () => network.setIsOnline(false));

    expect(screen.getByRole('button', { name: 'Preview schedule' })).toBeDisabled();
  });

  test('the kickoffs are sent with the phone’s time zone', async () => {
    const { api } = await renderApp({
      documents: buildTournamentDocuments({ role: 'organizer', tournament: { timeZone: 'Europe/Madrid' } }),
      commands: { previewSchedule: () => PLAN },
      route: ['Schedule', { tournamentId: TOURNAMENT_ID }],
    });

    await pressButton('Preview schedule');

    await waitFor(() => expect(api.listSentParams('previewSchedule')[0]?.options.timeZone).toBe('Europe/London'));
  });

  test('pulling down reloads the form', async () => {
    const { api } = await openScreen('Schedule');
    await screen.findByText('Preview schedule');
    api.setDocuments({ [`${TOURNAMENT_PATH}/venues/dock`]: { id: 'dock', name: 'Dock Road' } }, { isSilent: true });

    await pullToRefresh();

    expect(await screen.findByText('Dock Road')).toBeOnTheScreen();
  });

  test('pulling down computes the preview again', async () => {
    const previewSchedule = jest
      .fn()
      .mockReturnValueOnce(PLAN)
      .mockReturnValue({ ...PLAN, unassignedCount: 5 });
    await openScreen('Schedule', { commands: { previewSchedule } });
    await pressButton('Preview schedule');
    await screen.findByText('Save schedule');

    await pullToRefresh();

    expect(await screen.findByText('Not enough time for 5 matches')).toBeOnTheScreen();
  });

  test('after a stale preview is refused, the new one is saved', async () => {
    const previewSchedule = jest
      .fn()
      .mockReturnValueOnce(PLAN)
      .mockReturnValue({ ...PLAN, planHash: 'second' });
    function saveSchedule({ planHash }) {
      if (planHash !== 'second') throw new ApiError('schedule-changed', `planHash=${planHash} is stale`);
      return { matchCount: 1 };
    }
    await openScreen('Schedule', { commands: { previewSchedule, saveSchedule } });
    await pressButton('Preview schedule');

    await pressButton('Save schedule');
    await screen.findByText(/Check the new preview/);
    await pressButton('Save schedule');

    expect(await screen.findByText('1 match scheduled')).toBeOnTheScreen();
  });
});

describe('changes of plan', () => {
  const TOURNAMENT_WITH_TODAY = { startsAt: 0, endsAt: Date.UTC(2091, 0) };

  test('a delay names the venue clash that it causes before it is saved', async () => {
    const lastKickoffToday = new Date().setHours(23, 0, 0, 0);
    const matchChanges = {
      r1m1: { kickoff: lastKickoffToday, venueId: 'venue-1' },
      r1m2: { kickoff: lastKickoffToday + 80 * MINUTE_MS, venueId: 'venue-1' },
    };
    await openScreen('Dashboard', { matchChanges, tournament: TOURNAMENT_WITH_TODAY });
    await pressButton(/Delay the rest of today/);
    expect(screen.queryByText('Riverside Park is in use then')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByRole('radio', { name: '30 min' }));

    expect(screen.getByText('Riverside Park is in use then')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save anyway' })).toBeEnabled();
  });

  test('a delay is sent for only the unstarted matches of today', async () => {
    const kickoff = new Date().setHours(12, 0, 0, 0);
    const matchChanges = {
      r1m1: { kickoff, status: 'finished' },
      r1m2: { kickoff },
      r2m1: { kickoff: PLAN.assignments[0].kickoff },
    };
    const { api } = await openScreen('Dashboard', {
      matchChanges,
      tournament: TOURNAMENT_WITH_TODAY,
      commands: { shiftMatches: () => null },
    });

    await pressButton(/Delay the rest of today/);
    await pressButton('Delay 1 match');

    await waitFor(() =>
      expect(api.listSentParams('shiftMatches')).toMatchObject([
        { shift: { type: 'delay', minutes: 15 }, targets: [{ matchId: 'r1m2' }] },
      ]),
    );
  });

  test('a round postponed offline loses its times at once', async () => {
    const { kickoff } = PLAN.assignments[0];
    const { network } = await openScreen('Dashboard', { matchChanges: { r1m1: { kickoff }, r1m2: { kickoff } } });
    await screen.findByText('4 without a time');
    await act(async () => network.setIsOnline(false));

    await pressButton(/Postpone a round/);
    await pressButton('Postpone 2 matches');

    expect(await screen.findByText('6 without a time')).toBeOnTheScreen();
  });
});
