import { getPublicName } from '@cupside/domain';
import { getTournamentRef } from '../../firestore/refs.js';
import { requireOwner } from '../authorization.js';
import { promoteTargetMember, targetParamsSchema } from './targetMember.js';

/** The previous owner stays as a co-organizer. */
export const transferOwnership = {
  paramsSchema: targetParamsSchema,
  authorizeCaller: requireOwner,
  async executeCommand(context) {
    const { firestore, transaction, params } = context;
    const owner = await promoteTargetMember(context);
    transaction.update(getTournamentRef(firestore, params), {
      organizerId: owner.id,
      organizerName: getPublicName(owner),
    });
  },
};
