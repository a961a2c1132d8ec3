/**
 * The refused entries, and the later ones that depend on them: an entry is held when one of its
 * `dependencyKeys` is among the `resourceKeys` of a held entry before it.
 */
export function listHeldEntries(entries, isRefused = (entry) => entry.status === 'refused') {
  const heldKeys = new Set();
  return entries.filter((entry) => {
    const isHeld =
      (entry.status === 'waiting' && entry.dependencyKeys.some((key) => heldKeys.has(key))) || isRefused(entry);
    if (isHeld) entry.resourceKeys.forEach((key) => heldKeys.add(key));
    return isHeld;
  });
}
