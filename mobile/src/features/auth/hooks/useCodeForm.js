import { personNameFields, signInCodeSchema } from '@cupside/domain';
import { useState } from 'react';
import { object } from 'yup';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useVerifySignInCodeMutation } from '../../../queries/session/useAuthMutations.js';

const SCHEMAS_BY_STEP = {
  code: object({ code: signInCodeSchema }),
  names: object({ code: signInCodeSchema, ...personNameFields }),
};

/** `step` is `code`, or `names` once the server has accepted the code of a new address that came without `names`. */
export function useCodeForm({ email, names }) {
  const { user } = useSession();
  const [step, setStep] = useState('code');
  const verifyCode = useVerifySignInCodeMutation();
  const form = useSchemaForm(SCHEMAS_BY_STEP[step], {
    code: '',
    firstName: user?.firstName ?? '',
    lastName: user?.lastName ?? '',
  });

  const submitForm = form.createSubmitHandler(async ({ code, ...enteredNames }) => {
    try {
      await verifyCode.mutateAsync({ email, code, names: step === 'names' ? enteredNames : names });
    } catch (error) {
      if (error.code === 'names-required') {
        setStep('names');
        return;
      }
      if (error.values?.field === 'code') setStep('code');
      throw error;
    }
  });

  // After a success the form stays busy until the new session replaces the screen.
  return { ...form, step, submitForm, isSubmitting: form.isSubmitting || verifyCode.isSuccess };
}
