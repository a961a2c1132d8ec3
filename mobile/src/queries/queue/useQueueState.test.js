import { act, renderHook } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { createQueue } from '../../offline/createQueue.js';
import { SessionContext } from '../session/SessionContext.js';
import { useOptimisticChanges } from './useQueueState.js';

const TEAMS_PATH = 'tournaments/cup/teams';

function renderTeamChanges() {
  const sendEntry = () => new Promise(() => {});
  const queue = createQueue({ storage: createMemoryStorage(), keyPrefix: 'test/', sendEntry, onError: jest.fn() });
  queue.start();
  const useTeamChanges = jest.fn(useOptimisticChanges);
  const wrapper = ({ children }) => <SessionContext value={{ queue }}>{children}</SessionContext>;
  const { result } = renderHook(() => useTeamChanges(TEAMS_PATH), { wrapper });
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
