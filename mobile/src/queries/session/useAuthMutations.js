import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@cupside/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

/** Takes the address, and resolves to `{ resendAt }`, by this phone's clock, once a valid code is on its way. */
export function useSendSignInCodeMutation() {
  const { i18n } = useTranslation();
  const runSendSignInCode = useCommandRunner('sendSignInCode');
  return useMutation({
    async mutationFn(email) {
      try {
        await runSendSignInCode({ email, language: i18n.language });
        return { resendAt: Date.now() + SIGN_IN_CODE_RESEND_DELAY_MS };
      } catch (error) {
        // The code that was sent within the last minute still works.
        if (error.code === 'resend-too-soon') return { resendAt: Date.now() + error.values.retryDelayMs };
        throw error;
      }
    },
  });
}

/**
 * Every attempt has the same `commandId`. The server accepts a used code again only under the `commandId` that used
 * it, so the user can retry after a lost reply or a failed `signInWithToken`.
 */
export function useVerifySignInCodeMutation() {
  const { api } = useAdapters();
  const { signInToAccount } = useSession();
  const [commandId] = useState(createId);
  return useMutation({
    mutationFn: (params) =>
      signInToAccount(() => api.runCommand({ commandId, commandName: 'verifySignInCode', params })),
  });
}

export const useUpdateProfileMutation = () => useCommandMutation('updateProfile');
