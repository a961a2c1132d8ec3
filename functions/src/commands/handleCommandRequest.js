import { DomainError } from '@cupside/domain';
import { HttpsError } from 'firebase-functions/https';
import { AdapterError } from '../adapters/AdapterError.js';
import { isTransientError } from '../firestore/grpcStatus.js';
import { getClientAddress } from '../getClientAddress.js';
import { logError } from '../logError.js';
import { dispatchCommand } from './dispatchCommand.js';

function convertToHttpsError(error, commandName) {
  if (error instanceof DomainError) {
    return new HttpsError('failed-precondition', error.message, { code: error.code, values: error.values });
  }
  logError('Command failed', error, { commandName });
  const code = error instanceof AdapterError || isTransientError(error) ? 'unavailable' : 'internal';
  return new HttpsError(code, `commandName=${commandName} failed`, { code, values: {} });
}

/** Every error carries `details.code`, which is how the app tells it from a network failure. */
export async function handleCommandRequest(services, { data, auth, rawRequest }) {
  try {
    return await dispatchCommand(services, {
      envelope: data,
      userId: auth?.uid ?? null,
      ipAddress: getClientAddress(rawRequest),
      now: Date.now(),
    });
  } catch (error) {
    throw convertToHttpsError(error, data?.commandName);
  }
}
