import { setTimeout as delay } from 'node:timers/promises';
import { ApiError, NETWORK_ERROR_CODE } from '../../mobile/src/api/ApiError.js';

const FAULT_PROBABILITY = 0.25;
const MAX_DELAY_MS = 200;

/** Wraps `api` so that some commands and replies are dropped, duplicated or delayed. `onRequest` sees every envelope. */
export function createFaultyApi({ api, random, onRequest }) {
  const deliveries = [];
  const createNetworkError = () => new ApiError(NETWORK_ERROR_CODE, 'injected fault');

  function deliverRequest(envelope, delayMs = 0) {
    const reply = delay(delayMs).then(() => api.runCommand(envelope));
    deliveries.push(Promise.allSettled([reply]));
    return reply;
  }

  const faults = [
    async function dropRequest() {
      throw createNetworkError();
    },
    async function dropReply(envelope) {
      await Promise.allSettled([deliverRequest(envelope)]);
      throw createNetworkError();
    },
    function duplicateRequest(envelope, delayMs) {
      deliverRequest(envelope, delayMs);
      return deliverRequest(envelope);
    },
    function delayReply(envelope, delayMs) {
      return deliverRequest(envelope).finally(() => delay(delayMs));
    },
    async function deliverAfterTimeout(envelope, delayMs) {
      deliverRequest(envelope, delayMs);
      throw createNetworkError();
    },
  ];

  return {
    ...api,
    runCommand(envelope) {
      onRequest(envelope);
      if (!random.drawBoolean(FAULT_PROBABILITY)) return deliverRequest(envelope);
      return random.drawItem(faults)(envelope, random.drawInteger(MAX_DELAY_MS));
    },
    /** Waits for the requests that are still in flight, including those whose sender has given up. */
    waitForDeliveries: () => Promise.all(deliveries),
  };
}
