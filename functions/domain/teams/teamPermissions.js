import { hasTeam } from '../match/index.js';
import { isTournamentOpen } from '../tournaments/index.js';

/** Organizers manage every team; a captain manages `team` only if it is their own. `team` may be `null`. */
export const isTeamManager = ({ team, userId, isOrganizer }) => isOrganizer || team?.captainId === userId;

/** What the member `userId` may change on `team`. Nothing changes once the tournament has ended. */
export function getTeamPermissions({ tournament, team, userId, isOrganizer }) {
  const isOpen = isTournamentOpen(tournament);
  const canEditRoster = isOpen && isTeamManager({ team, userId, isOrganizer });
  return { canEditTeam: isOpen && isOrganizer, canEditRoster, canInvite: canEditRoster && !team.isWithdrawn };
}

export const canWithdrawTeam = (team, matches) => !team.isWithdrawn && matches.some((match) => hasTeam(match, team.id));

/** The teams that a player of `teamId` can be transferred to, by name. */
export function listTransferTeams(teams, teamId) {
  return teams
    .filter((team) => team.id !== teamId && !team.isWithdrawn)
    .sort((first, second) => first.name.localeCompare(second.name));
}
