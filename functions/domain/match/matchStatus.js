import { DomainError } from '../DomainError.js';

/** The result was awarded, not played. */
export const isAwarded = (match) => match.status === 'forfeit' || match.status === 'noshow';
export const hasResult = (match) => match.status === 'finished' || isAwarded(match);
export const isPlayed = (match) => match.status === 'live' || match.status === 'finished';
export const hasStarted = (match) => match.status === 'live' || hasResult(match);
export const hasBothTeams = (match) => Boolean(match.homeTeamId && match.awayTeamId);
export const hasTeam = (match, teamId) => match.homeTeamId === teamId || match.awayTeamId === teamId;
export const getOpponentId = (match, teamId) => (match.homeTeamId === teamId ? match.awayTeamId : match.homeTeamId);

export function requireStatus(match, allowedStatuses) {
  if (!allowedStatuses.includes(match.status)) {
    const message = `matchId=${match.id} has status=${match.status}, expected one of ${allowedStatuses}`;
    throw new DomainError('wrong-match-status', message, { status: match.status });
  }
}

export function requireBothTeams(match) {
  if (!hasBothTeams(match)) throw new DomainError('teams-undecided', `matchId=${match.id} has an undecided team`);
}

export function requireTeamInMatch(match, teamId) {
  if (!teamId || !hasTeam(match, teamId)) {
    throw new DomainError('team-not-in-match', `teamId=${teamId} does not play in matchId=${match.id}`);
  }
}
