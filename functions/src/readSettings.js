/** The values of Firebase params, under the same keys. A param that is unset reads as '', so each one is checked. */
export function readSettings(paramsByKey) {
  const missingNames = Object.values(paramsByKey)
    .filter((param) => !param.value())
    .map((param) => param.name);
  if (missingNames.length > 0) {
    throw new Error(`Missing server settings: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  return Object.fromEntries(Object.entries(paramsByKey).map(([key, param]) => [key, param.value()]));
}
