import { DomainError } from '../DomainError.js';
import { hasStarted } from '../match/index.js';
import { generateKnockoutFixtures } from './generateKnockoutFixtures.js';
import { generateLeagueFixtures } from './generateLeagueFixtures.js';

/** The fixtures that would replace `matches`, for the preview and for the server. `teamIds` are in seed order. */
export function planFixtures({ tournament, teamIds, matches }) {
  const startedMatch = matches.find(hasStarted);
  if (startedMatch) {
    throw new DomainError('generation-blocked', `matchId=${startedMatch.id} has status=${startedMatch.status}`, {
      matchId: startedMatch.id,
    });
  }
  if (teamIds.length < 2) throw new DomainError('too-few-teams', `teamCount=${teamIds.length} is below 2`);
  return tournament.format === 'league' ? generateLeagueFixtures({ teamIds }) : generateKnockoutFixtures({ teamIds });
}
