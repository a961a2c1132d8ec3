import { useCommandMutation } from '../core/useCommandMutation.js';
import { useCommandQuery } from '../core/useCommandQuery.js';

export const useTournamentPreviewQuery = (tournamentId) => useCommandQuery('getTournamentPreview', { tournamentId });
export const useRequestAccessMutation = () => useCommandMutation('requestAccess');
