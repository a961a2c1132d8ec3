import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/react-query';
import { listHeldEntries } from '../src/offline/listHeldEntries.js';
import { getLiveQueryOptions } from '../src/queries/core/getLiveQueryOptions.js';
import { getTournamentPath } from '../src/queries/core/paths.js';
import { createQueuedEdits } from '../src/queries/queue/createQueuedEdits.js';
import { readLocalState } from '../src/queries/queue/readLocalState.js';
import { openUserData } from '../src/queries/session/openUserData.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { TOURNAMENT_ID, TOURNAMENT_PATH, USER_ID } from './factories.js';

const ORGANIZER_PATHS = [
  TOURNAMENT_PATH,
  ...['teams', 'roster', 'events'].map((name) => getTournamentPath(TOURNAMENT_ID, name)),
];

/** Runs every pending promise, and the fake timers that are due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const buildGoalEdit = (id, teamId = 'team-1') => ({ type: 'addEvent', event: { id, type: 'goal', teamId } });
export const START_EDIT = { type: 'start', startedAt: 0 };

/** An organizer's cache and queue, without screens. Passing the same `storage` again is a restart. */
export async function openOrganizerData({ api, network }, storage = createMemoryStorage()) {
  const onError = jest.fn();
  const userData = await openUserData({ api, storage, userId: USER_ID, onError });
  const { queryClient, queue } = userData;
  const edits = createQueuedEdits({ ...userData, createId: randomUUID });
  const unsubscribeCallbacks = ORGANIZER_PATHS.map((path) =>
    new QueryObserver(queryClient, getLiveQueryOptions(api, { path })).subscribe(() => {}),
  );
  const getEntries = () => queue.getState().entries;
  await Promise.all(ORGANIZER_PATHS.map((path) => queryClient.prefetchQuery(getLiveQueryOptions(api, { path }))));

  return {
    ...userData,
    ...edits,
    storage,
    onError,
    getEntries,
    listHeldCommandIds: () => listHeldEntries(getEntries()).map(({ commandId }) => commandId),
    getShownRecord: (matchId) =>
      readLocalState({ queryClient, tournamentId: TOURNAMENT_ID, entries: getEntries() }).recordsById.get(matchId),
    enqueueEdit: (matchId, edit) => edits.enqueueMatchEdit({ tournamentId: TOURNAMENT_ID, matchId, edit }),
    closeScreens: () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe()),
    /** Needs fake timers. */
    async reconnect() {
      network.setIsOnline(true);
      await api.reconnect();
      queue.retryNow();
      await advanceTime();
    },
  };
}
