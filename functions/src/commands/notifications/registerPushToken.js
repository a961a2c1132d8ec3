import { FieldValue } from 'firebase-admin/firestore';
import { getUserRef } from '../../firestore/refs.js';
import { requireActiveUser } from '../authorization.js';
import { pushTokenParamsSchema } from './pushTokenParamsSchema.js';

const MAX_TOKEN_COUNT = 10;

/** A token belongs to one user, so this also completes a sign-out that the phone made offline. */
export const registerPushToken = {
  paramsSchema: pushTokenParamsSchema,
  authorizeCaller: requireActiveUser,
  async executeCommand({ firestore, transaction, reader, user, params: { token } }) {
    const holders = await reader.listDocuments(
      firestore.collection('users').where('pushTokens', 'array-contains', token),
    );
    for (const holder of holders.filter(({ id }) => id !== user.id))
      transaction.update(getUserRef(firestore, holder.id), { pushTokens: FieldValue.arrayRemove(token) });
    const pushTokens = [...new Set([token, ...(user.pushTokens ?? [])])].slice(0, MAX_TOKEN_COUNT);
    transaction.update(getUserRef(firestore, user.id), { pushTokens });
  },
};
