import { randomUUID } from 'node:crypto';
import {
  booleanSchema,
  createObjectSchema,
  DomainError,
  emailSchema,
  makeNullable,
  personNameFields,
  signInCodeSchema,
} from '@cupside/domain';
import { getUserRef } from '../../firestore/refs.js';
import { runInTransaction } from '../../firestore/runInTransaction.js';
import { updateUserProfile } from '../../firestore/updateUserProfile.js';
import { buildUser, createUser } from '../../firestore/users.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { checkSignInCode, consumeSignInCode } from '../../signIn/signInCodes.js';
import { allowAnyCaller, requireActiveUser } from '../authorization.js';
import { mergeCallingGuest } from './mergeCallingGuest.js';

/** A guest registers in place, keeping the uid and the player ID. */
async function registerUser(context) {
  const { firestore, reader, userId, params, now } = context;
  const account = { ...params.names, email: params.email, isGuest: false };
  const caller = userId && (await reader.findDocument(getUserRef(firestore, userId)));
  if (caller?.isGuest) {
    requireActiveUser({ userId, user: caller });
    updateUserProfile(context, userId, account);
    enqueueJob(context, 'activateCaptaincyClaims', { userId });
    return { ...caller, ...account };
  }
  const user = buildUser({ id: randomUUID(), playerId: randomUUID(), now, ...account });
  createUser(context, user);
  return user;
}

async function resolveAccount(context) {
  const { firestore, reader, params } = context;
  const refusal = await checkSignInCode(context, params);
  if (refusal) return { refusal };

  const [existingUser] = await reader.listDocuments(
    firestore.collection('users').where('email', '==', params.email).limit(1),
  );
  if (!existingUser && !params.names)
    return { refusal: new DomainError('names-required', 'a new address needs params.names') };
  const mergeRefusal = existingUser && (await mergeCallingGuest(context, existingUser));
  if (mergeRefusal) return { refusal: mergeRefusal };
  const user = existingUser ?? (await registerUser(context));
  consumeSignInCode(context, params.email);
  return { user };
}

export const verifySignInCode = {
  paramsSchema: createObjectSchema({
    email: emailSchema,
    code: signInCodeSchema,
    names: makeNullable(createObjectSchema(personNameFields)),
    mergesGuest: booleanSchema.optional(),
  }),
  authorizeCaller: allowAnyCaller,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { refusal, user } = await runInTransaction(context, resolveAccount);
    if (refusal) throw refusal;
    return { userId: user.id, customToken: await context.auth.createCustomToken(user.id) };
  },
};
