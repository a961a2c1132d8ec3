import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../test/adapters/createFakeLocation.js';
import { buildMembership, buildTournament, TOURNAMENT_PATH, USER_ID } from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { findButton, pressButton } from '../../../../test/screenSteps.js';

const MEMBERSHIP_PATH = `${TOURNAMENT_PATH}/memberships/${USER_ID}`;

const getStoredText = (storage) => JSON.stringify([...storage.values]);

const findCard = () => findButton(/^Ashcombe Sunday League, /);

function openDiscover({ tournaments = [buildTournament()], documents, ...locationState } = {}) {
  const location = createFakeLocation({ permission: 'granted', ...locationState });
  return renderApp({
    documents,
    commands: { findNearbyTournaments: () => [...tournaments] },
    adapters: { location },
  });
}

test('allowing location from the explainer lists the tournaments', async () => {
  await openDiscover({ permission: 'requestable' });

  await pressButton('Allow location');

  expect(await findCard()).toBeOnTheScreen();
});

test('refusing location leads to the system settings', async () => {
  const { location } = await openDiscover({ permission: 'requestable', isRequestGranted: false });
  await pressButton('Allow location');

  await pressButton('Open settings');

  expect(location.openSettings).toHaveBeenCalled();
});

test('a permission granted in the settings applies on return to the app', async () => {
  const { location } = await openDiscover({ permission: 'blocked' });
  await findButton('Open settings');
  focusManager.setFocused(false);
  location.state.permission = 'granted';

  act(() => focusManager.setFocused(true));

  expect(await findCard()).toBeOnTheScreen();
});

test('with location off, it offers to turn it on', async () => {
  await openDiscover({ errorCode: 'location-off' });

  expect(await findButton('Turn on location')).toBeOnTheScreen();
});

test('the position is sent rounded', async () => {
  const { api } = await openDiscover({ position: { lat: 51.47693, lng: -0.01412 } });
  await findCard();

  expect(api.listSentParams('findNearbyTournaments')[0]).toEqual({ lat: 51.48, lng: -0.01 });
});

test('the position is never stored', async () => {
  const { storage } = await openDiscover({ position: { lat: 51.4321, lng: -0.01 } });
  await findCard();

  expect(getStoredText(storage)).not.toContain('51.43');
});

test('a result beyond 20 km of the exact position is left out', async () => {
  await openDiscover({ tournaments: [buildTournament({ lng: 0.29 })] });

  expect(await screen.findByText('Nothing within 20 km yet')).toBeOnTheScreen();
});

test('a card shows the access state', async () => {
  await openDiscover({ documents: { [MEMBERSHIP_PATH]: buildMembership({ state: 'pending' }) } });

  expect(await findButton(/^Ashcombe Sunday League, .*Pending$/)).toBeOnTheScreen();
});

test('tapping a pin selects its card', async () => {
  await openDiscover();

  await pressButton('Map pin: Ashcombe Sunday League');

  await waitFor(async () => expect(await findCard()).toBeSelected());
});

test('pulling down searches again', async () => {
  const tournaments = [];
  await openDiscover({ tournaments });
  await screen.findByText('Nothing within 20 km yet');
  tournaments.push(buildTournament());

  await pullToRefresh();

  expect(await findCard()).toBeOnTheScreen();
});

test('a tap on the map starts no search', async () => {
  const { api } = await openDiscover();
  await findCard();
  const searchCount = api.listSentParams('findNearbyTournaments').length;

  await act(async () => fireEvent.press(screen.getByTestId('map'), { lat: 53, lng: -2 }));

  expect(api.listSentParams('findNearbyTournaments')).toHaveLength(searchCount);
});

describe('after a restart without a connection', () => {
  async function restartOffline(locationState) {
    const { storage } = await openDiscover();
    await waitFor(() => expect(getStoredText(storage)).toContain('Ashcombe Sunday League'));
    screen.unmount();
    const location = createFakeLocation({ permission: 'granted', ...locationState });
    await renderApp({ storage, isOnline: false, adapters: { location } });
  }

  test('the last result is listed with its time', async () => {
    await restartOffline();

    expect(await findCard()).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  test('a result from another area is not presented as an empty list', async () => {
    await restartOffline({ position: { lat: 53.48, lng: -2.24 } });

    expect(await screen.findByText(/isn’t saved on your phone yet/)).toBeOnTheScreen();
  });
});
