import { isCaptain } from '@cupside/domain';
import { getLinksRef, getTeamsRef } from './refs.js';

export async function listActiveLinks({ firestore, reader, now }, scope) {
  const links = await reader.listDocuments(getLinksRef(firestore, scope).where('expiresAt', '>', now));
  return links.filter((link) => !link.revoked);
}

export function revokeLinks({ firestore, transaction }, links) {
  for (const link of links) transaction.update(getLinksRef(firestore, link).doc(link.id), { revoked: true });
}

/** The active captain links of `team` if `entry` is its captain, who could take the vacant captaincy back with one. */
export async function listCaptainLinks(context, { entry, team }) {
  if (!isCaptain(entry, team)) return [];
  const links = await listActiveLinks(context, entry);
  return links.filter((link) => link.kind === 'captain' && link.teamId === team.id);
}

/**
 * Reads the active links whose tokens the user of `membership` could know: all for an organizer, and otherwise those
 * of the team they captain and those they created. Returns the function that revokes them, to be called after the
 * transaction's last read.
 */
export async function prepareLinkRevocation(context, membership) {
  const { firestore, reader } = context;
  const { userId, role } = membership;
  const links = await listActiveLinks(context, membership);
  const teams = await reader.listDocuments(getTeamsRef(firestore, membership).where('captainId', '==', userId));
  const managedLinks = links.filter(
    (link) => role === 'organizer' || link.createdBy === userId || teams.some((team) => team.id === link.teamId),
  );
  return () => revokeLinks(context, managedLinks);
}
