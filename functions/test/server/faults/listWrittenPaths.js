// A refusal may store its receipt and count towards a rate limit.
const IGNORED_PATH_PATTERN = /^(commandReceipts|rateLimits)\//;

/** Runs `action` on an isolated backend, and returns the paths that it created, changed or deleted. */
export async function listWrittenPaths(backend, action) {
  const readUpdateTimes = async () =>
    new Map((await backend.listDocuments()).map(({ path, updateTime }) => [path, updateTime]));
  const before = await readUpdateTimes();
  await action();
  const after = await readUpdateTimes();
  return [...new Set([...before.keys(), ...after.keys()])].filter(
    (path) => before.get(path) !== after.get(path) && !IGNORED_PATH_PATTERN.test(path),
  );
}
