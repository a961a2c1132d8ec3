import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 60_000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue}`);
}
