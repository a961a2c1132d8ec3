import { buildLink } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeepLinks } from '../../../test/adapters/createFakeDeepLinks.js';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import {
  buildTournamentDocuments,
  buildUser,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
  USER_ID,
} from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { expectRoute, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';

const TOKEN = 'abc123';
const LINK_URL = `https://cupside.example/join#${TOKEN}`;
const LINK_PATH = `${TOURNAMENT_PATH}/links/link-1`;
const TEAM_PATH = `${TOURNAMENT_PATH}/teams/team-1`;
const TEAM_PARAMS = { tournamentId: TOURNAMENT_ID, teamId: 'team-1' };

const buildTeamLink = (fields) => ({
  ...buildLink({ ...TEAM_PARAMS, id: 'link-1', token: TOKEN, kind: 'team', validityDays: 7, now: Date.now() }),
  ...fields,
});

function refuseAsExpired() {
  throw new ApiError('link-expired', 'the link has status=expired');
}

function openAsOrganizer(routeName, { documents, commands, params } = {}) {
  return renderApp({
    documents: { ...buildTournamentDocuments({ role: 'organizer' }), ...documents },
    commands,
    route: [routeName, { ...TEAM_PARAMS, ...params }],
  });
}

describe('opening a link', () => {
  test('a link opened while signed out outlasts a restart and is redeemed after sign-in', async () => {
    const storage = createMemoryStorage();
    await renderApp({ user: null, storage, adapters: { deepLinks: createFakeDeepLinks(LINK_URL) } });
    await screen.findByText('Your invitation is waiting');
    screen.unmount();

    await renderApp({ storage, commands: { redeemLink: refuseAsExpired } });

    expect(await screen.findByText('Link expired')).toBeOnTheScreen();
  });

  test('a link opened offline is redeemed when the connection returns, after its screen was closed', async () => {
    const { network, deepLinks } = await renderApp({ commands: { redeemLink: refuseAsExpired } });
    await act(async () => network.setIsOnline(false));
    await act(async () => deepLinks.openUrl(LINK_URL));
    await screen.findByText('Waiting for a connection');
    await pressButton('Close');

    await act(async () => network.setIsOnline(true));

    expect(await screen.findByText('Link expired')).toBeOnTheScreen();
  });

  test('the token of a pasted chat message is redeemed once', async () => {
    const { api } = await renderApp({ commands: { redeemLink: refuseAsExpired }, route: ['PasteLink'] });
    fireEvent.changeText(screen.getByLabelText('Link or message'), `Sunday at 10! ${LINK_URL} Bring boots`);

    await pressButton('Open link');

    await screen.findByText('Link expired');
    expect(api.listSentParams('redeemLink')).toEqual([{ token: TOKEN }]);
  });
});

describe('the result of a link', () => {
  function redeemWithOutcome(outcome, user) {
    const documents = buildTournamentDocuments();
    const team = documents[TEAM_PATH];
    const result = { outcome, tournamentId: TOURNAMENT_ID, tournamentName: 'League', team, ownTeam: team };
    return renderApp({
      user,
      documents,
      commands: { redeemLink: () => result, leaveTeam: () => null },
      adapters: { deepLinks: createFakeDeepLinks(LINK_URL) },
    });
  }

  test('"I’m not playing, just follow" leaves the team that the link joined', async () => {
    const { api } = await redeemWithOutcome('joined');

    await pressButton('I’m not playing, just follow');

    await waitFor(() => expect(api.listSentParams('leaveTeam')).toEqual([TEAM_PARAMS]));
  });

  test('"I’m not playing, just follow" limits notifications to the link’s team', async () => {
    const { api } = await redeemWithOutcome('joined');

    await pressButton('I’m not playing, just follow');

    await waitFor(() =>
      expect(api.getDocument(`${TOURNAMENT_PATH}/preferences/${USER_ID}`)).toMatchObject({
        followedTeamId: TEAM_PARAMS.teamId,
        onlyMyTeam: true,
      }),
    );
  });

  test('a guest who registers to be captain returns to the team’s screen', async () => {
    const { api } = await redeemWithOutcome('registrationNeeded', buildUser({ isGuest: true }));
    await pressButton('Register');
    await expectRoute('SignIn');

    act(() => api.setDocuments({ [`users/${USER_ID}`]: buildUser() }));

    await expectRoute('Team');
  });
});

describe('managing links', () => {
  test('pulling the list refreshes the uses', async () => {
    const { api } = await openAsOrganizer('TeamLinks', { documents: { [LINK_PATH]: buildTeamLink() } });
    await screen.findByText('0 uses');
    api.setDocuments({ [LINK_PATH]: buildTeamLink({ uses: 3 }) }, { isSilent: true });

    await pullToRefresh();

    expect(await screen.findByText('3 uses')).toBeOnTheScreen();
  });

  test('a link is revoked after a confirmation', async () => {
    const { api } = await openAsOrganizer('TeamLinks', {
      documents: { [LINK_PATH]: buildTeamLink() },
      commands: { revokeLink: () => api.setDocuments({ [LINK_PATH]: buildTeamLink({ revoked: true }) }) },
    });
    await pressButton(/Team link/);
    await pressButton('Revoke link');

    await pressButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  test('a new link has the chosen validity', async () => {
    const { api } = await openAsOrganizer('Links', {
      params: { teamId: undefined },
      commands: { createLink: () => ({ linkId: 'link-1' }) },
    });
    await pressButton('New link');
    await pressButton('Increase Days it works');

    await pressButton('Create link');

    const expectedParams = { tournamentId: TOURNAMENT_ID, kind: 'access', teamId: null, validityDays: 8 };
    await waitFor(() => expect(api.listSentParams('createLink')).toEqual([expectedParams]));
  });

  test('"Invite teammates" creates a missing team link and shares it', async () => {
    const { api, shareSheet } = await openAsOrganizer('Team', {
      commands: { createLink: () => api.setDocuments({ [LINK_PATH]: buildTeamLink() }) },
    });
    await pressButton('Invite teammates');

    await pressButton('Share link');

    expect(shareSheet.shareText).toHaveBeenCalledWith({
      title: 'Ashcombe Sunday League',
      message: `Join Foundry Athletic in Ashcombe Sunday League on Cupside: ${LINK_URL}`,
    });
  });

  test('pulling the invitation replaces a link that was revoked elsewhere', async () => {
    const { api } = await openAsOrganizer('Invite', {
      params: { kind: 'team' },
      documents: { [LINK_PATH]: buildTeamLink() },
      commands: { createLink: () => api.setDocuments({ [LINK_PATH]: buildTeamLink({ token: 'def456' }) }) },
    });
    await screen.findByText('Share link');
    api.setDocuments({ [LINK_PATH]: buildTeamLink({ revoked: true }) }, { isSilent: true });

    await pullToRefresh();

    await waitFor(() => expect(api.listSentParams('createLink')).toEqual([{ ...TEAM_PARAMS, kind: 'team' }]));
  });
});

test('an organizer confirms a captaincy claim from the dashboard', async () => {
  const entryPath = `${TOURNAMENT_PATH}/roster/player-1`;
  const captaincyClaim = { state: 'pending', claimedAt: Date.now() };
  const { api } = await openAsOrganizer('Dashboard', {
    documents: { [entryPath]: { ...buildTournamentDocuments()[entryPath], userId: 'user-2', captaincyClaim } },
    commands: { decideCaptaincyClaims: () => null },
  });
  await pressButton(/1 captaincy claim/);

  await pressButton('Confirm Tom Reyes as captain');

  expect(api.listSentParams('decideCaptaincyClaims')).toEqual([{ ...TEAM_PARAMS, playerId: 'player-1' }]);
});
