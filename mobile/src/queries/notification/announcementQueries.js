import { useDerivedQuery } from '../core/combineQueries.js';
import { createId } from '../core/createId.js';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useCollectionQuery } from '../tournament/tournamentQueries.js';

const sortNewestFirst = (announcements) =>
  [...announcements].sort((first, second) => second.createdAt - first.createdAt);

export const useAnnouncementsQuery = (tournamentId) =>
  useDerivedQuery(useCollectionQuery(tournamentId, 'announcements'), sortNewestFirst);

/** Queued edits. Each resolves once storage holds it. */
export function useAnnouncementEdits(tournamentId) {
  const { enqueueCommand } = useQueuedEdits();
  const getPath = (announcementId) => getTournamentPath(tournamentId, 'announcements', announcementId);

  function postAnnouncement({ text }) {
    const announcementId = createId();
    return enqueueCommand({
      commandName: 'postAnnouncement',
      params: { tournamentId, announcementId, text },
      label: { key: 'notification.queueLabels.postAnnouncement', values: { text } },
      optimisticDocuments: [{ path: getPath(announcementId), fields: { tournamentId, text, createdAt: Date.now() } }],
    });
  }

  function deleteAnnouncement(announcementId) {
    return enqueueCommand({
      commandName: 'deleteAnnouncement',
      params: { tournamentId, announcementId },
      label: { key: 'notification.queueLabels.deleteAnnouncement' },
      optimisticDocuments: [{ path: getPath(announcementId), fields: null }],
    });
  }

  return { postAnnouncement, deleteAnnouncement };
}
