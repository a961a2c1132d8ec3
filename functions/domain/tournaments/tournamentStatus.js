import { DomainError } from '../DomainError.js';

export function isTournamentOpen(tournament) {
  return tournament.status === 'draft' || tournament.status === 'active';
}

export function requireOpenTournament(tournament) {
  if (!isTournamentOpen(tournament)) {
    throw new DomainError('tournament-closed', `tournamentId=${tournament.id} has status=${tournament.status}`);
  }
}
