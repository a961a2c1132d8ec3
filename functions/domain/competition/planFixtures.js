import { DomainError } from '../DomainError.js';
import { hasStarted } from '../match/index.js';
import { isTournamentOpen } from '../tournaments/index.js';
import { generateKnockoutFixtures } from './generateKnockoutFixtures.js';
import { generateLeagueFixtures } from './generateLeagueFixtures.js';

/** The reason that fixtures for `teamIds` cannot replace `matches`, or `null`. */
export function findGenerationError({ tournament, teamIds, matches }) {
  if (!isTournamentOpen(tournament)) {
    return new DomainError('tournament-closed', `tournamentId=${tournament.id} has status=${tournament.status}`);
  }
  const startedMatch = matches.find(hasStarted);
  if (startedMatch) {
    return new DomainError('generation-blocked', `matchId=${startedMatch.id} has status=${startedMatch.status}`, {
      matchId: startedMatch.id,
    });
  }
  if (teamIds.length < 2) return new DomainError('too-few-teams', `teamCount=${teamIds.length} is below 2`);
  return null;
}

/** The fixtures that would replace `matches`, for the preview and for the server. `teamIds` are in seed order. */
export function planFixtures({ tournament, teamIds, matches }) {
  const error = findGenerationError({ tournament, teamIds, matches });
  if (error) throw error;
  return tournament.format === 'league' ? generateLeagueFixtures({ teamIds }) : generateKnockoutFixtures({ teamIds });
}
