import { personNameFields, signInCodeSchema } from '@cupside/domain';
import { useState } from 'react';
import { object } from 'yup';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useVerifySignInCodeMutation } from '../../../queries/session/useAuthMutations.js';

const SCHEMAS_BY_STEP = {
  code: object({ code: signInCodeSchema }),
  names: object({ code: signInCodeSchema, ...personNameFields }),
  merge: object({ code: signInCodeSchema }),
};

/**
 * `step` is `code` until the server has accepted the code and asks for more: `names` for a new address that came
 * without them, or `merge` for a guest with a record who signs in to an existing account.
 */
export function useCodeForm({ email, names }) {
  const { user } = useSession();
  const [step, setStep] = useState('code');
  const [guestTournamentCount, setGuestTournamentCount] = useState(0);
  const verifyCode = useVerifySignInCodeMutation();
  const form = useSchemaForm(SCHEMAS_BY_STEP[step], {
    code: '',
    firstName: user?.firstName ?? '',
    lastName: user?.lastName ?? '',
  });

  async function submitCode({ code, ...enteredNames }, mergesGuest) {
    try {
      await verifyCode.mutateAsync({ email, code, names: step === 'names' ? enteredNames : names, mergesGuest });
    } catch (error) {
      if (error.code === 'names-required') {
        setStep('names');
        return;
      }
      if (error.code === 'merge-choice-required') {
        setGuestTournamentCount(error.values.tournamentCount);
        setStep('merge');
        return;
      }
      if (error.values?.field === 'code') setStep('code');
      throw error;
    }
  }

  // After a success the form stays busy until the new session replaces the screen.
  const isSubmitting = form.isSubmitting || verifyCode.isSuccess;
  return {
    ...form,
    step,
    guestTournamentCount,
    isSubmitting,
    submitForm: form.createSubmitHandler((values) => submitCode(values)),
    submitMergeChoice: (mergesGuest) => form.createSubmitHandler((values) => submitCode(values, mergesGuest))(),
    pendingMergeChoice: isSubmitting ? verifyCode.variables?.mergesGuest : undefined,
  };
}
