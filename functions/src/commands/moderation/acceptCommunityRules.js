import { createObjectSchema } from '@cupside/domain';
import { getUserRef } from '../../firestore/refs.js';
import { requireRegisteredUser } from '../authorization.js';

export const acceptCommunityRules = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireRegisteredUser,
  executeCommand({ firestore, transaction, user, now }) {
    if (!user.rulesAcceptedAt) transaction.update(getUserRef(firestore, user.id), { rulesAcceptedAt: now });
  },
};
