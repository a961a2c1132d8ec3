import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/react-query';
import { listHeldEntries } from '../../mobile/src/offline/listHeldEntries.js';
import { getLiveQueryOptions } from '../../mobile/src/queries/core/getLiveQueryOptions.js';
import { getTournamentPath } from '../../mobile/src/queries/core/paths.js';
import { createQueuedEdits } from '../../mobile/src/queries/queue/createQueuedEdits.js';
import { planReapplication } from '../../mobile/src/queries/queue/heldEntryResolution.js';
import { openUserData } from '../../mobile/src/queries/session/openUserData.js';
import { createMemoryStorage } from '../../mobile/test/createMemoryStorage.js';

const RETRY_DELAY_MS = 10;

/** The app's cache and edit queue for one tournament, without screens. `storedPairs` is the initial storage. */
export async function openOrganizerPhone(options, storedPairs = []) {
  const { api, userId, tournamentId, onError } = options;
  const storage = createMemoryStorage();
  await storage.multiSet(storedPairs);
  const userData = await openUserData({ api, storage, userId, onError, getRetryDelayMs: () => RETRY_DELAY_MS });
  const { queryClient, queue } = userData;
  const edits = createQueuedEdits({ ...userData, createId: randomUUID });
  for (const segments of [[], ['teams'], ['roster'], ['events']]) {
    const queryOptions = getLiveQueryOptions(api, { path: getTournamentPath(tournamentId, ...segments) });
    await queryClient.ensureQueryData(queryOptions);
    new QueryObserver(queryClient, queryOptions).subscribe(() => {});
  }
  const getEntries = () => queue.getState().entries;

  return {
    close: userData.close,
    listHeldEntries: () => listHeldEntries(getEntries()),
    countSendableEntries() {
      const heldEntries = listHeldEntries(getEntries());
      return getEntries().filter((entry) => entry.status === 'waiting' && !heldEntries.includes(entry)).length;
    },
    enqueueEdit: (matchId, edit) => edits.enqueueMatchEdit({ tournamentId, matchId, edit }),
    /** As "Apply again" on the sync screen. */
    reapplyHeldEdits() {
      const commandIds = listHeldEntries(getEntries()).map(({ commandId }) => commandId);
      const { impossible } = planReapplication(
        { queryClient, entries: getEntries(), createId: randomUUID },
        commandIds,
      );
      return edits.reapplyEdits({ commandIds, droppedCommandIds: impossible.map(({ entry }) => entry.commandId) });
    },
    /** The new process starts from a copy taken before `close`, as after a kill that leaves no time to flush. */
    async restart() {
      const pairsAtKill = [...storage.values];
      await userData.close();
      return openOrganizerPhone(options, pairsAtKill);
    },
  };
}
