import { buildScheduleOptions } from '../../dev/seed/scheduleOptions.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { captureColorSchemes, captureScreen } from '../support/captureScreen.js';
import { failAllCommands } from '../support/failCommand.js';
import { expect, test } from '../support/fixtures.js';
import { denyReads, stallRequests } from '../support/interceptReads.js';
import { waitForPaint } from '../support/waitForPaint.js';

/**
 * `params` are added to the tournament's ids. Every screen is saved in light and dark; those with `hasOwnLayout` also
 * get the layouts and checks of `captureScreen`. `hasNoStaleState` screens have no "Last updated" state.
 */
const DATA_SCREENS = [
  { name: 'discover', route: 'Home', tab: 'Discover' },
  { name: 'my-tournaments', route: 'Home', tab: 'MyTournaments' },
  { name: 'profile', route: 'Home', tab: 'Profile', hasOwnLayout: true },
  { name: 'fixtures', route: 'Tournament', tab: 'Fixtures', hasOwnLayout: true },
  { name: 'standings', route: 'Tournament', tab: 'Standings' },
  { name: 'stats', route: 'Tournament', tab: 'Stats' },
  { name: 'stories', route: 'Tournament', tab: 'Stories' },
  { name: 'story-viewer', route: 'StoryViewer', hasNoStaleState: true },
  { name: 'match', route: 'Match' },
  { name: 'match-management', route: 'MatchManagement' },
  { name: 'team', route: 'Team', hasOwnLayout: true },
  { name: 'player-card', route: 'PlayerCard' },
  { name: 'dashboard', route: 'Dashboard', hasOwnLayout: true },
  { name: 'edit-tournament', route: 'EditTournament' },
  { name: 'teams', route: 'Teams' },
  { name: 'import-teams', route: 'ImportTeams' },
  { name: 'venues', route: 'Venues' },
  { name: 'generate-fixtures', route: 'GenerateFixtures' },
  { name: 'qualifiers', route: 'Qualifiers' },
  { name: 'discipline', route: 'Discipline' },
  { name: 'schedule', route: 'Schedule' },
  {
    name: 'schedule-preview',
    route: 'SchedulePreview',
    params: { options: buildScheduleOptions() },
    hasNoStaleState: true,
  },
  { name: 'requests', route: 'Requests' },
  { name: 'members', route: 'Members' },
  { name: 'merge-player', route: 'MergePlayer' },
  { name: 'transfer-ownership', route: 'TransferOwnership' },
  { name: 'links', route: 'Links', params: { teamId: undefined } },
  { name: 'invite', route: 'Invite', params: { kind: 'team' } },
  { name: 'share', route: 'Share' },
  { name: 'share-image', route: 'ShareImage', params: { kind: 'table' } },
  { name: 'join-poster', route: 'JoinPoster' },
  { name: 'announcements', route: 'Announcements' },
  { name: 'inbox', route: 'Inbox' },
  { name: 'notification-preferences', route: 'NotificationPreferences' },
  { name: 'blocked-users', route: 'BlockedUsers' },
];

const getSkeleton = (phone) => phone.page.getByRole('progressbar', { name: 'Loading' });

async function createOrganizer(backend) {
  const user = await backend.createUserClient();
  const { tournamentId, teams, matches } = await createTournament(user, { playersPerTeam: 2 });
  const [team] = teams;
  return { user, ids: { tournamentId, matchId: matches[0].id, teamId: team.id, playerId: team.players[0].playerId } };
}

/** Replaces the stack, so the screen mounts anew and requests whatever is not cached. */
function mountScreen({ page }, { route, tab, params }, ids) {
  const routes = [{ name: route, params: tab ? { ...ids, screen: tab } : { ...ids, ...params } }];
  return page.evaluate((state) => window.cupside.navigationRef.resetRoot(state), { routes });
}

/** The phone caches only the account and the membership, which admits it to the screens. Other requests fail. */
async function openPhoneWithoutData({ openPhone, backend }) {
  const { user, ids } = await createOrganizer(backend);
  const allowedPaths = [`users/${user.userId}`, `tournaments/${ids.tournamentId}/memberships/${user.userId}`];
  const phone = await openPhone({
    user,
    permissions: ['geolocation'],
    preparePage: (page) => Promise.all([denyReads({ page }, allowedPaths), failAllCommands({ page })]),
  });
  await phone.openScreen('Venues', ids);
  await expect(phone.page.getByRole('heading', { name: 'Venues' })).toBeVisible();
  await expect(phone.getButton('Retry')).toBeVisible();
  return { phone, ids };
}

/** Captures `screens` once each shows `locator`, and checks that each has a Back or Close button, or the root tabs. */
async function captureState({ phone, ids, stateName, screens = DATA_SCREENS, locator }) {
  for (const screen of screens) {
    const name = `data-states/${screen.name}.${stateName}`;
    await mountScreen(phone, screen, ids);
    await expect(locator.first(), name).toBeVisible();
    const exitControl = phone.page.getByRole(screen.route === 'Home' ? 'tab' : 'button', {
      name: /^(Back|Close|Discover)$/,
    });
    await expect(exitControl.first(), name).toBeVisible();
    await (screen.hasOwnLayout ? captureScreen : captureColorSchemes)(phone, name);
  }
}

test.describe.configure({ mode: 'parallel' });

test('every data screen while loading', async ({ openPhone, backend }) => {
  const { phone, ids } = await openPhoneWithoutData({ openPhone, backend });

  await stallRequests(phone);

  await captureState({ phone, ids, stateName: 'skeleton', locator: getSkeleton(phone) });
});

test('every data screen after a failed request', async ({ openPhone, backend }) => {
  const { phone, ids } = await openPhoneWithoutData({ openPhone, backend });

  await captureState({ phone, ids, stateName: 'error', locator: phone.getButton('Retry') });
});

test('every data screen offline with nothing cached', async ({ openPhone, backend }) => {
  const { phone, ids } = await openPhoneWithoutData({ openPhone, backend });

  await phone.setOffline(true);
  await phone.page.unrouteAll();

  const locator = phone.getText(/^This page isn’t saved/);
  await captureState({ phone, ids, stateName: 'nothing-cached', locator });
});

test('every data screen offline with cached data', async ({ openPhone, backend }) => {
  const { user, ids } = await createOrganizer(backend);
  const phone = await openPhone({ user, permissions: ['geolocation'] });
  const screens = DATA_SCREENS.filter(({ hasNoStaleState }) => !hasNoStaleState);
  for (const screen of screens) {
    await mountScreen(phone, screen, ids);
    await waitForPaint(phone.page);
    await expect(getSkeleton(phone)).toHaveCount(0);
  }

  await phone.setOffline(true);

  const locator = phone.getText(/Last updated/);
  await captureState({ phone, ids, stateName: 'last-updated', screens, locator });
});
