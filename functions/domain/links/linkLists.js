import { isTeamManager } from '../teams/index.js';
import { isTournamentOpen } from '../tournaments/index.js';
import { getLinkStatus, isLinkActive, LINK_KINDS } from './linkRules.js';

/** `links` with their `status`, the active ones first. An otherwise active link of an ended tournament is `closed`. */
export function listLinksByStatus({ links, tournament, now }) {
  const activeStatus = isTournamentOpen(tournament) ? 'active' : 'closed';
  return links
    .map((link) => ({ ...link, status: isLinkActive(link, now) ? activeStatus : getLinkStatus(link, now) }))
    .sort((first, second) => isLinkActive(second, now) - isLinkActive(first, now));
}

/** The kinds of link that can be created for `teamId`, or with a `null` one for the whole tournament. */
export function listCreatableLinkKinds({ teamId, teamCount }) {
  return LINK_KINDS.filter((kind) => (kind === 'access' ? !teamId : teamCount > 0));
}

/** The link that `membership` joined by, while removing the member can still revoke it; otherwise `null`. */
export function findRevocableUsedLink({ membership, links, now }) {
  // Removing an organizer revokes every link anyway.
  if (membership.role === 'organizer') return null;
  return links.find((link) => link.id === membership.linkId && isLinkActive(link, now)) ?? null;
}

/** Whether `membership` could see the tokens of links, which their removal therefore revokes. `team` may be `null`. */
export const managesLinks = (membership, team) =>
  isTeamManager({ team, userId: membership.userId, isOrganizer: membership.role === 'organizer' });
