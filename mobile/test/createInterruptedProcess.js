/**
 * Wraps `storage` and `api` for a process that is killed at the `stepLimit`th step. Each call has a step before and a
 * step after its effect, and calls with several keys are not atomic, as on iOS.
 */
export function createInterruptedProcess({ storage, api, stepLimit }) {
  let stepCount = 0;
  const getIsKilled = () => stepCount >= stepLimit;

  function takeStep() {
    stepCount += 1;
    return getIsKilled() ? new Promise(() => {}) : undefined;
  }

  function wrapCall(call) {
    return async (...args) => {
      await takeStep();
      const result = await call(...args);
      await takeStep();
      return result;
    };
  }

  const [setItem, removeItem] = [wrapCall(storage.setItem), wrapCall(storage.removeItem)];
  return {
    getIsKilled,
    api: { ...api, runCommand: wrapCall(api.runCommand) },
    storage: {
      ...storage,
      setItem,
      removeItem,
      async multiSet(pairs) {
        for (const [key, value] of pairs) await setItem(key, value);
      },
      async multiRemove(keys) {
        for (const key of keys) await removeItem(key);
      },
    },
  };
}
