import { DomainError } from '../DomainError.js';
import { requireWithinLimit } from '../limits.js';
import { getNameKey } from '../schemas/index.js';

/** Throws a field error if a team other than `teamId` has `name`, ignoring case and spacing. */
export function requireUniqueTeamName({ teams, teamId, name }) {
  const conflictingTeam = teams.find((team) => team.id !== teamId && getNameKey(team.name) === getNameKey(name));
  if (conflictingTeam) {
    throw new DomainError('team-name-taken', `teamId=${conflictingTeam.id} has the same name key`, { field: 'name' });
  }
}

/** The team that joins `teams`, seeded last. */
export function createTeam({ tournament, teams, teamId, name }) {
  requireWithinLimit('teams', teams.length + 1, tournament.maxTeams);
  if (teams.some((team) => team.id === teamId))
    throw new DomainError('duplicate-id', `teamId=${teamId} already exists`);
  requireUniqueTeamName({ teams, teamId, name });
  return {
    id: teamId,
    tournamentId: tournament.id,
    name,
    seed: Math.max(0, ...teams.map((team) => team.seed)) + 1,
    captainId: null,
    isWithdrawn: false,
  };
}
