import { useMutation } from '@tanstack/react-query';
import { useCommandRunner } from '../core/useCommandMutation.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { useSession } from './SessionContext.js';

/** The user decides on this answer, so it is never taken from an earlier visit. */
export function useDeletionPreviewQuery() {
  return useCommandQuery('getDeletionPreview', {}, { isPersisted: false, gcTime: 0 });
}

export function useDeleteAccountMutation() {
  const { deleteAccount } = useSession();
  const runDeleteCommand = useCommandRunner('deleteAccount');
  return useMutation({ mutationFn: () => deleteAccount(() => runDeleteCommand({})) });
}
