import { FieldValue } from 'firebase-admin/firestore';
import { getUserRef } from '../../firestore/refs.js';
import { requireExistingUser } from '../authorization.js';
import { pushTokenParamsSchema } from './pushTokenParamsSchema.js';

/** Open to a suspended user, whose signed-out phone would otherwise get pushes once the suspension is lifted. */
export const unregisterPushToken = {
  paramsSchema: pushTokenParamsSchema,
  authorizeCaller: requireExistingUser,
  executeCommand({ firestore, transaction, user, params }) {
    transaction.update(getUserRef(firestore, user.id), { pushTokens: FieldValue.arrayRemove(params.token) });
  },
};
