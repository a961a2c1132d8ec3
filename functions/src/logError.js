import { logger } from 'firebase-functions';

const STACK_FRAME_PATTERN = /^\s+at /;

/** An error's message can quote an e-mail address or a document's fields, so only its type and stack frames are kept. */
export function serializeError({ name, code, message = '', stack = '' }) {
  const stackFrames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .map((line) => line.trim());
  return { errorName: name, errorCode: code, stackFrames };
}

/** Writes a structured log entry. `fields` may hold ids and counts, and no personal data. */
export function logError(message, error, fields = {}) {
  logger.error(message, { ...fields, ...serializeError(error) });
}

/** Wraps a background handler. The runtime logs a thrown error in full, so it receives one without the original message. */
export function withErrorLogging(functionName, handleEvent) {
  return async (event) => {
    try {
      await handleEvent(event);
    } catch (error) {
      const causes = error instanceof AggregateError ? error.errors : [error];
      for (const cause of causes) logError('Function failed', cause, { functionName, ...event.params });
      throw new Error(`functionName=${functionName} failed`);
    }
  };
}
