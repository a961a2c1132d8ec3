import { isOwner } from '@cupside/domain';
import { formatDayAndTime } from '../../i18n/formatDates.js';

function formatStatus({ t, member, team }) {
  if (member.state === 'removed') return t('member.row.removed', { time: formatDayAndTime(member.decidedAt) });
  if (!team) return t(member.role === 'organizer' ? 'member.row.organizing' : 'member.row.following');
  return team.captainId === member.userId ? t('member.row.captain', { teamName: team.name }) : team.name;
}

function getBadge({ t, member, tournament }) {
  if (isOwner(tournament, member.userId)) return { label: t('member.badges.owner'), tone: 'brand' };
  if (member.role === 'organizer') return { label: t('member.badges.coOrganizer'), tone: 'accent' };
  return member.isGuest ? { label: t('member.badges.guest'), tone: 'neutral' } : null;
}

/** What a row or sheet shows of `member`, an item of `MemberList`. `directory` is the data of `useMemberDirectoryQuery`. */
export function describeMember({ t, member, directory: { tournament, rosterById, teamsById } }) {
  const entry = rosterById.get(member.playerId);
  const team = teamsById.get(entry?.teamId) ?? null;
  return {
    avatar: { id: member.playerId, name: member.displayName, photoUrl: member.photoUrl },
    team,
    status: formatStatus({ t, member, team }),
    badge: getBadge({ t, member, tournament }),
  };
}
