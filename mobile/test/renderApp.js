import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App.js';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { createFakeAdapters } from './adapters/createFakeAdapters.js';
import { createFakeApi } from './createFakeApi.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { buildUser } from './factories.js';

/**
 * Renders the whole app on a fake `api`, and opens `route` (`[name, params]`). `user: null` starts signed out.
 * Returns the adapters.
 */
export async function renderApp({
  user = buildUser(),
  documents,
  commands,
  route,
  isOnline = true,
  storage = createMemoryStorage(),
  adapters: overrides,
} = {}) {
  const network = createFakeNetwork(isOnline);
  const api = createFakeApi({
    network,
    commands,
    userId: user?.id,
    documents: { ...(user && { [`users/${user.id}`]: user }), ...documents },
  });
  const adapters = { ...createFakeAdapters(), api, network, storage, ...overrides };
  render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(...route));
  return adapters;
}

export async function pullToRefresh() {
  const [scrollView] = (await screen.findAllByTestId('page-scroll')).slice(-1);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}
