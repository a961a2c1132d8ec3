import { DomainError, requireOpenTournament } from '@cupside/domain';

export function requireNoHeldDependency(heldEntries, { commandName, dependencyKeys }) {
  const heldEntry = heldEntries.find(({ resourceKeys }) => resourceKeys.some((key) => dependencyKeys.includes(key)));
  if (heldEntry) {
    throw new DomainError('edits-held', `commandName=${commandName} depends on held commandId=${heldEntry.commandId}`);
  }
}

/** Throws unless `entry` can follow the queued entries. Without a cached `tournament`, only the server checks its status. */
export function requireQueueableEntry({ tournament, heldEntries }, entry) {
  requireNoHeldDependency(heldEntries, entry);
  if (tournament) requireOpenTournament(tournament);
}
