import { createObjectSchema } from '@cupside/domain';
import { removeMedia } from '../../media/mediaDecisions.js';
import { requireRegisteredUser } from '../authorization.js';

export const removeProfilePhoto = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireRegisteredUser,
  async executeCommand(context) {
    await removeMedia(context, { kind: 'profilePhoto', userId: context.userId });
  },
};
