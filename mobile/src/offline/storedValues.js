const STORAGE_SCHEMA_VERSION = 1;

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

/** The fields of a stored `value` that pass their schema in `schemasByName`. A corrupt one would crash every start. */
export function pickValidFields(value, schemasByName) {
  const validEntries = Object.entries(schemasByName)
    .filter(([name, schema]) => value?.[name] !== undefined && schema.isValidSync(value[name], { strict: true }))
    .map(([name]) => [name, value[name]]);
  return Object.fromEntries(validEntries);
}

/** Returns `[{ key, value }]`; `value` is `null` where the stored text is corrupt or has another `schemaVersion`. */
export async function readStoredValues(storage, keyPrefix) {
  const keys = await listStorageKeys(storage, keyPrefix);
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return pairs.map(([key, text]) => ({ key, value: parseValue(text) }));
}
