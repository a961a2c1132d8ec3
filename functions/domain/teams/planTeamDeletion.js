import { DomainError } from '../DomainError.js';
import { hasStarted, hasTeam } from '../match/index.js';

/** The reason that `teamId` cannot be deleted, or `null`. Fixtures cannot be regenerated once any match has started. */
export function findTeamDeletionError({ teamId, matches }) {
  const teamMatches = matches.filter((match) => hasTeam(match, teamId));
  if (teamMatches.some(hasStarted)) {
    return new DomainError('team-has-result', `teamId=${teamId} has a live match or a result`);
  }
  if (teamMatches.length > 0 && matches.some(hasStarted)) {
    return new DomainError('team-in-started-fixtures', `teamId=${teamId} is in fixtures that cannot be regenerated`);
  }
  return null;
}

/** The matches deleted with `teamId`: none if it has no match, and otherwise all, since the fixtures need regeneration. */
export function planTeamDeletion({ teamId, matches }) {
  const error = findTeamDeletionError({ teamId, matches });
  if (error) throw error;
  return { deletedMatches: matches.some((match) => hasTeam(match, teamId)) ? matches : [] };
}
