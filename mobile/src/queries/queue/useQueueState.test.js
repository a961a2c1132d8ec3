import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { createQueue } from '../../offline/createQueue.js';
import { SessionContext } from '../session/SessionContext.js';
import { useOptimisticChanges } from './useQueueState.js';

const TEAMS_PATH = 'tournaments/cup/teams';

function renderTeamChanges(navigation) {
  const sendEntry = () => new Promise(() => {});
  const queue = createQueue({ storage: createMemoryStorage(), keyPrefix: 'test/', sendEntry, onError: jest.fn() });
  queue.start();
  const useTeamChanges = jest.fn(useOptimisticChanges);
  const QueueProviders = ({ children }) => (
    <SessionContext value={{ queue }}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </SessionContext>
  );
  const { result } = renderHook(() => useTeamChanges(TEAMS_PATH), { wrapper: QueueProviders });
  return {
    result,
    getRenderCount: () => useTeamChanges.mock.calls.length,
    enqueueChange: (change) =>
      act(() => queue.appendEntry(() => ({ commandId: 'edit', optimisticDocuments: [change] }))),
  };
}

test('a queued change of a document in the list is returned', async () => {
  const { result, enqueueChange } = renderTeamChanges();
  const change = { path: `${TEAMS_PATH}/dockside`, fields: { name: 'Dockside' } };

  await enqueueChange(change);

  expect(result.current).toEqual([change]);
});

test('a queued change of another path causes no render', async () => {
  const { getRenderCount, enqueueChange } = renderTeamChanges();

  await enqueueChange({ path: 'tournaments/cup/venues/park', fields: { name: 'Park' } });

  expect(getRenderCount()).toBe(1);
});

describe('in a covered screen', () => {
  const change = { path: `${TEAMS_PATH}/dockside`, fields: { name: 'Dockside' } };
  const createNavigation = () => ({ isFocused: () => false, addListener: jest.fn() });

  test('a queued change causes no render', async () => {
    const { getRenderCount, enqueueChange } = renderTeamChanges(createNavigation());

    await enqueueChange(change);

    expect(getRenderCount()).toBe(1);
  });

  test('a queued change is returned when the focus comes back', async () => {
    const navigation = createNavigation();
    const { result, enqueueChange } = renderTeamChanges(navigation);
    await enqueueChange(change);
    const [[, emitFocus]] = navigation.addListener.mock.calls;

    act(emitFocus);

    expect(result.current).toEqual([change]);
  });
});
