import { useCommandMutation } from '../core/useCommandMutation.js';
import { useCommandQuery } from '../core/useCommandQuery.js';

/** A preview is valid only for the matches that it was computed from, so it is never kept. */
export function useSchedulePreviewQuery({ tournamentId, options }) {
  return useCommandQuery('previewSchedule', { tournamentId, options }, { isPersisted: false, staleTime: 0, gcTime: 0 });
}

export const useSaveScheduleMutation = () => useCommandMutation('saveSchedule');
