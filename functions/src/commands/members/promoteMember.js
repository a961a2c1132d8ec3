import { requireOwner } from '../authorization.js';
import { promoteTargetMember, targetParamsSchema } from './targetMember.js';

export const promoteMember = {
  paramsSchema: targetParamsSchema,
  authorizeCaller: requireOwner,
  async executeCommand(context) {
    await promoteTargetMember(context);
  },
};
