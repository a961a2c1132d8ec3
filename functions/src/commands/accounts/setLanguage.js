import { createObjectSchema, LANGUAGES } from '@cupside/domain';
import { string } from 'yup';
import { getUserRef } from '../../firestore/refs.js';
import { requireActiveUser } from '../authorization.js';

/** Sets the language of the user's push notifications. */
export const setLanguage = {
  paramsSchema: createObjectSchema({ language: string().strict().required().oneOf(LANGUAGES) }),
  authorizeCaller: requireActiveUser,
  isQueued: true,
  executeCommand({ firestore, transaction, user, params: { language } }) {
    transaction.update(getUserRef(firestore, user.id), { language });
  },
};
