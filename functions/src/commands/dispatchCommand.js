import { createObjectSchema, DomainError, idSchema, parseParams } from '@cupside/domain';
import { mixed } from 'yup';
import { createReader } from '../firestore/createReader.js';
import { getMembershipsRef, getTournamentRef, getUserRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { logError } from '../logError.js';
import { buildReceipt, getReceiptRef, recordRefusal, replayReceipt } from './commandReceipts.js';
import { commandsByName } from './index.js';

const envelopeSchema = createObjectSchema({
  commandId: idSchema,
  commandName: idSchema,
  params: mixed().required(),
  senderId: idSchema.optional(),
});

function getContextRefs({ firestore, userId, params }) {
  const isScoped = Boolean(userId && params.tournamentId);
  return {
    userRef: userId && getUserRef(firestore, userId),
    tournamentRef: isScoped && getTournamentRef(firestore, params),
    membershipRef: isScoped && getMembershipsRef(firestore, params).doc(userId),
  };
}

/** Loads the caller, the tournament and the membership, with the command's own documents in the same round trip. */
async function loadContext(command, request, extraRefs = []) {
  const { reader } = request;
  const { userRef, tournamentRef, membershipRef } = getContextRefs(request);
  const commandRefs = command.listPrefetchRefs?.(request) ?? [];
  await reader.prefetchDocuments([userRef, tournamentRef, membershipRef, ...commandRefs, ...extraRefs].filter(Boolean));
  const findOptional = (ref) => (ref ? reader.findDocument(ref) : null);
  return {
    ...request,
    user: await findOptional(userRef),
    tournament: await findOptional(tournamentRef),
    membership: await findOptional(membershipRef),
  };
}

async function executeWithoutTransaction(command, request) {
  const context = await loadContext(command, { ...request, reader: createReader(request.firestore) });
  await command.authorizeCaller(context);
  return (await command.executeCommand(context)) ?? null;
}

async function executeInTransaction(command, request) {
  if (!request.userId) throw new DomainError('sign-in-required', 'the request has no ID token');
  const receiptRef = getReceiptRef(request);
  let hasExecuted = false;
  let afterCommitTask;

  /** `task` only gets ahead of a job that the command wrote, so its failure does not fail the command. */
  function runAfterCommit(task) {
    afterCommitTask = task;
  }

  async function executeAttempt(transactionRequest) {
    afterCommitTask = null;
    const context = await loadContext(command, transactionRequest, [receiptRef]);
    const receipt = await context.reader.findDocument(receiptRef);
    if (receipt) return replayReceipt(receipt);
    await command.authorizeCaller(context);
    hasExecuted = true;
    const result = (await command.executeCommand({ ...context, runAfterCommit })) ?? null;
    context.transaction.create(receiptRef, buildReceipt(request, { result }));
    return result;
  }

  try {
    const result = await runInTransaction(request, executeAttempt);
    await afterCommitTask?.().catch((error) => logError('After-commit task failed', error));
    return result;
  } catch (error) {
    if (hasExecuted && command.isQueued && error instanceof DomainError) return recordRefusal(request, error);
    throw error;
  }
}

/** Validates, authorizes and executes one command. docs/architecture.md describes a command's fields. */
export async function dispatchCommand(services, { envelope, ...caller }) {
  const { commandId, commandName, params, senderId = caller.userId } = parseParams(envelopeSchema, envelope);
  // A queued edit must not run under an account that signed in while the request was being prepared.
  if (senderId !== caller.userId) throw new DomainError('sign-in-required', `senderId=${senderId} is not the caller`);
  const command = commandsByName.get(commandName);
  if (!command) throw new DomainError('unknown-command', `commandName=${commandName} does not exist`);

  const request = { ...services, ...caller, commandId, params: parseParams(command.paramsSchema, params) };
  return command.runsWithoutTransaction
    ? executeWithoutTransaction(command, request)
    : executeInTransaction(command, request);
}
