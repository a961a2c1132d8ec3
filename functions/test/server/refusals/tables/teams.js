import { randomUUID } from 'node:crypto';
import { ORGANIZERS_ONLY, TEAM_MANAGERS_ONLY } from '../roles.js';

export const addTeam = {
  buildParams: ({ tournamentId }) => ({ tournamentId, teamId: randomUUID(), name: 'Dockside' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const addPlayer = {
  buildParams: ({ tournamentId, teamId }) => ({
    tournamentId,
    teamId,
    playerId: randomUUID(),
    name: 'Noor Patel',
    shirtNumber: 14,
  }),
  refusedRoles: TEAM_MANAGERS_ONLY,
};

export const setTeamWithdrawal = {
  buildParams: ({ tournamentId, teamId }) => ({ tournamentId, teamId, isWithdrawn: true }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const renameTeam = {
  buildParams: ({ tournamentId, teamId }) => ({ tournamentId, teamId, name: 'Dockside' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const deleteTeam = {
  buildParams: ({ tournamentId, teamId }) => ({ tournamentId, teamId }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const updatePlayer = {
  buildParams: ({ tournamentId, playerId }) => ({ tournamentId, playerId, name: 'Noor Patel', shirtNumber: 14 }),
  refusedRoles: TEAM_MANAGERS_ONLY,
};

export const removePlayer = {
  buildParams: ({ tournamentId, playerId }) => ({ tournamentId, playerId }),
  refusedRoles: TEAM_MANAGERS_ONLY,
};

export const transferPlayer = {
  buildParams: ({ tournamentId, playerId, teams }) => ({ tournamentId, playerId, teamId: teams[1].id }),
  refusedRoles: ORGANIZERS_ONLY,
};
