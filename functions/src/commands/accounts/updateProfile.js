import { createObjectSchema, guestNameFields, parseParams, personNameFields } from '@cupside/domain';
import { updateUserProfile } from '../../firestore/updateUserProfile.js';
import { requireActiveUser } from '../authorization.js';

const registeredNamesSchema = createObjectSchema(personNameFields);

/** Only a guest may leave `lastName` empty. */
export const updateProfile = {
  paramsSchema: createObjectSchema(guestNameFields),
  authorizeCaller: requireActiveUser,
  executeCommand(context) {
    const { user, params } = context;
    updateUserProfile(context, user.id, user.isGuest ? params : parseParams(registeredNamesSchema, params));
  },
};
