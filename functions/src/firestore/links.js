import { isCaptain, isLinkActive } from '@cupside/domain';
import { getLinksRef, getTeamsRef } from './refs.js';

export const getActiveLinksQuery = ({ firestore, now }, scope) =>
  getLinksRef(firestore, scope).where('revoked', '==', false).where('expiresAt', '>', now);

async function listActiveLinksBy({ firestore, reader, now }, scope, field, value) {
  const links = await reader.listDocuments(getLinksRef(firestore, scope).where(field, '==', value));
  return links.filter((link) => isLinkActive(link, now));
}

/** The active team and captain links of `scope.teamId`. */
export const listTeamLinks = (context, scope) => listActiveLinksBy(context, scope, 'teamId', scope.teamId);

export function revokeLinks({ firestore, transaction }, links) {
  for (const link of links) transaction.update(getLinksRef(firestore, link).doc(link.id), { revoked: true });
}

/** The active links whose tokens the player of `entry` can read as the captain of `team`: none for any other player. */
export async function listCaptainedLinks(context, { entry, team }) {
  return isCaptain(entry, team) ? listTeamLinks(context, entry) : [];
}

async function listManagedLinks(context, { tournamentId, userId, role }) {
  const { firestore, reader } = context;
  const scope = { tournamentId };
  if (role === 'organizer') return reader.listDocuments(getActiveLinksQuery(context, scope));
  const teams = await reader.listDocuments(getTeamsRef(firestore, scope).where('captainId', '==', userId));
  const linkLists = await Promise.all([
    listActiveLinksBy(context, scope, 'createdBy', userId),
    ...teams.map((team) => listTeamLinks(context, { tournamentId, teamId: team.id })),
  ]);
  return linkLists.flat();
}

/**
 * Reads the active links whose tokens the user of `membership` could know: all for an organizer, and otherwise those
 * of the team they captain and those they created. Returns the function that revokes them, to be called after the
 * transaction's last read.
 */
export async function prepareLinkRevocation(context, membership) {
  const links = await listManagedLinks(context, membership);
  return () => revokeLinks(context, links);
}
