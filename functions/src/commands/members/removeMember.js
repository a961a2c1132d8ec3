import { booleanSchema, createObjectSchema } from '@cupside/domain';
import { prepareMembershipEnd } from '../../firestore/endMembership.js';
import { prepareLinkRevocation, revokeLinks } from '../../firestore/links.js';
import { getLinksRef } from '../../firestore/refs.js';
import { requireOrganizer, requireOwner } from '../authorization.js';
import { getTargetMembershipRef, requireNonOwnerMembership, targetFields } from './targetMember.js';

async function listUsedLinks({ firestore, reader }, membership) {
  if (!membership.linkId) return [];
  const link = await reader.findDocument(getLinksRef(firestore, membership).doc(membership.linkId));
  return link ? [link] : [];
}

/** Always revokes the links that the member could manage, and with `revokesUsedLink` also the one they joined by. */
export const removeMember = {
  paramsSchema: createObjectSchema({ ...targetFields, revokesUsedLink: booleanSchema }),
  async authorizeCaller(context) {
    requireOrganizer(context);
    // Removing a co-organizer also demotes them.
    const membership = await context.reader.findDocument(getTargetMembershipRef(context));
    if (membership?.role === 'organizer') requireOwner(context);
  },
  async executeCommand(context) {
    const { transaction, params, now } = context;
    const membership = await requireNonOwnerMembership(context);
    const usedLinks = params.revokesUsedLink ? await listUsedLinks(context, membership) : [];
    const revokeManagedLinks = await prepareLinkRevocation(context, membership);
    const endMembership = await prepareMembershipEnd(context, membership);

    revokeLinks(context, usedLinks);
    revokeManagedLinks();
    endMembership();
    transaction.update(getTargetMembershipRef(context), { state: 'removed', role: 'follower', decidedAt: now });
  },
};
