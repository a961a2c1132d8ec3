import { DomainError } from '../DomainError.js';
import { requireWithinLimit } from '../limits.js';
import { hasStarted } from '../match/index.js';
import { isTournamentOpen } from '../tournaments/index.js';
import { DEFAULT_FIXTURE_OPTIONS, requireValidFixtureOptions } from './fixtureOptions.js';
import { addThirdPlaceFixture, generateKnockoutFixtures } from './generateKnockoutFixtures.js';
import { generateLeagueStage } from './generateLeagueStage.js';
import { generatePlayOffFixtures } from './generatePlayOffFixtures.js';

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

/** Every fixture of a competition, in round order, whatever their count. `teamIds` are in seed order. */
export function generateCompetitionFixtures({ format, teamIds, options = DEFAULT_FIXTURE_OPTIONS }) {
  requireValidFixtureOptions({ format, teamCount: teamIds.length, options });
  const completeBracket = (bracket) => (options.hasThirdPlaceMatch ? addThirdPlaceFixture(bracket) : bracket);
  if (format === 'knockout') return completeBracket(generateKnockoutFixtures({ teamIds }));
  const leagueFixtures = generateLeagueStage({ teamIds, ...options });
  if (options.qualifierCount === 0) return leagueFixtures;
  const playOffFixtures = generatePlayOffFixtures({ ...options, leagueRoundCount: leagueFixtures.at(-1).round });
  return [...leagueFixtures, ...completeBracket(playOffFixtures)];
}

/** The fixtures that would replace `matches`. One commit writes them all, which `LIMITS.matches` keeps possible. */
export function planFixtures({ tournament, teamIds, matches, options }) {
  const error = findGenerationError({ tournament, teamIds, matches });
  if (error) throw error;
  const fixtures = generateCompetitionFixtures({ format: tournament.format, teamIds, options });
  requireWithinLimit('matches', fixtures.length);
  return fixtures;
}
