import { createObjectSchema, DomainError, idSchema } from '@cupside/domain';
import { getPlayerRef } from '../../firestore/refs.js';
import { buildUser, createUser } from '../../firestore/users.js';
import { requireActiveUser, requireIdToken } from '../authorization.js';

export const createGuest = {
  paramsSchema: createObjectSchema({ playerId: idSchema }),
  authorizeCaller: (context) => (context.user ? requireActiveUser(context) : requireIdToken(context)),
  async executeCommand(context) {
    const { firestore, reader, user, userId, params, now } = context;
    if (user) return;
    if (await reader.findDocument(getPlayerRef(firestore, params.playerId))) {
      throw new DomainError('duplicate-id', `playerId=${params.playerId} is already in use`);
    }
    createUser(context, buildUser({ id: userId, playerId: params.playerId, now }));
  },
};
