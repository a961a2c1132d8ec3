import { useMutation } from '@tanstack/react-query';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';

/** Queues `{ shift, matches }`, where `shift` is `{ type: 'postpone' }` or `{ type: 'delay', minutes }`. */
export function useShiftMutation(tournamentId) {
  const { enqueueShift } = useQueuedEdits();
  return useMutation({
    mutationFn: ({ shift, matches }) =>
      enqueueShift({ tournamentId, shift, targets: matches.map(({ id }) => ({ matchId: id })) }),
  });
}
