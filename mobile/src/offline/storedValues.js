export const STORAGE_SCHEMA_VERSION = 1;

export const getUserKeyPrefix = (userId) => `cupside/users/${userId}/`;

export async function listStorageKeys(storage, keyPrefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function removeStoredValues(storage, keyPrefix) {
  const keys = await listStorageKeys(storage, keyPrefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export const serializeValue = (value) => JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, value });

function parseValue(text) {
  try {
    const { schemaVersion, value = null } = JSON.parse(text);
    return schemaVersion === STORAGE_SCHEMA_VERSION ? value : null;
  } catch {
    return null;
  }
}

/** Returns `[{ key, value }]`; `value` is `null` where the stored text is corrupt or has another `schemaVersion`. */
export async function readStoredValues(storage, keyPrefix) {
  const keys = await listStorageKeys(storage, keyPrefix);
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return pairs.map(([key, text]) => ({ key, value: parseValue(text) }));
}
