import { FieldValue } from 'firebase-admin/firestore';
import { getUserRef } from '../../firestore/refs.js';
import { requireActiveUser } from '../authorization.js';
import { pushTokenParamsSchema } from './pushTokenParamsSchema.js';

export const unregisterPushToken = {
  paramsSchema: pushTokenParamsSchema,
  authorizeCaller: requireActiveUser,
  executeCommand({ firestore, transaction, user, params }) {
    transaction.update(getUserRef(firestore, user.id), { pushTokens: FieldValue.arrayRemove(params.token) });
  },
};
