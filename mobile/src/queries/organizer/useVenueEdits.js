import { requireDeletableVenue, requireSavableVenue } from '@cupside/domain';
import { createId } from '../core/createId.js';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useUnsentEdits } from '../queue/useUnsentEdits.js';

/** Queued venue edits. Each resolves once storage holds it, and rejects with the code that the server would give. */
export function useVenueEdits({ tournament, venuesById, matches }) {
  const tournamentId = tournament.id;
  const { enqueueCommand } = useQueuedEdits();
  const { waitingEntries } = useUnsentEdits({ tournamentId });
  const getVenuePath = (venueId) => getTournamentPath(tournamentId, 'venues', venueId);

  /** Without an `id`, adds a venue. */
  async function saveVenue({ id: venueId = createId(), name, lat, lng }) {
    requireSavableVenue({ tournament, venueId, venues: [...venuesById.values()] });
    await enqueueCommand({
      commandName: 'saveVenue',
      params: { tournamentId, venueId, name, lat, lng },
      label: { key: 'organizer.queueLabels.saveVenue', values: { name } },
      optimisticDocuments: [
        { path: getVenuePath(venueId), fields: { tournamentId, name, lat, lng, isDeleted: false } },
      ],
    });
  }

  async function deleteVenue({ id: venueId, name }) {
    requireDeletableVenue({ tournament, venueId, matches });
    // The venue may be unused only because of match edits that are still queued.
    const matchEntries = waitingEntries.filter((entry) => entry.commandName === 'editMatch');
    await enqueueCommand({
      commandName: 'deleteVenue',
      params: { tournamentId, venueId },
      label: { key: 'organizer.queueLabels.deleteVenue', values: { name } },
      optimisticDocuments: [{ path: getVenuePath(venueId), fields: { isDeleted: true } }],
      dependencyKeys: [...new Set(matchEntries.flatMap((entry) => entry.resourceKeys))],
    });
  }

  return { saveVenue, deleteVenue };
}
