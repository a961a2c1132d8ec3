import { DomainError } from '../DomainError.js';
import { hasStarted, hasTeam } from '../match/index.js';

/**
 * The matches that are deleted with `teamId`: none if it has no match, otherwise all of them, because the
 * fixtures must be regenerated. Regeneration is blocked after the first match starts, so deletion is too.
 */
export function planTeamDeletion({ teamId, matches }) {
  const teamMatches = matches.filter((match) => hasTeam(match, teamId));
  if (teamMatches.length === 0) return { deletedMatches: [] };
  if (teamMatches.some(hasStarted)) {
    throw new DomainError('team-has-result', `teamId=${teamId} has a live match or a result`);
  }
  if (matches.some(hasStarted)) {
    throw new DomainError('team-in-started-fixtures', `teamId=${teamId} is in fixtures that cannot be regenerated`);
  }
  return { deletedMatches: matches };
}
