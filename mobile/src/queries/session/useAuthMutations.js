import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { createId } from '../core/createId.js';
import { useCommandMutation, useCommandRunner } from '../core/useCommandMutation.js';
import { useSession } from './SessionContext.js';

export function useGuestEntryMutation() {
  const { api } = useAdapters();
  const runCreateGuest = useCommandRunner('createGuest');
  const { deferUserSwitch } = useSession();

  async function enterAsGuest() {
    await api.signInAsGuest();
    await runCreateGuest({ playerId: createId() });
  }

  return useMutation({ mutationFn: () => deferUserSwitch(enterAsGuest) });
}

export const useSendSignInCodeMutation = () => useCommandMutation('sendSignInCode');

export function useVerifySignInCodeMutation() {
  const { api } = useAdapters();
  const runVerifySignInCode = useCommandRunner('verifySignInCode');
  return useMutation({
    async mutationFn(params) {
      const { customToken } = await runVerifySignInCode(params);
      await api.signInWithToken(customToken);
    },
  });
}

export const useUpdateProfileMutation = () => useCommandMutation('updateProfile');
