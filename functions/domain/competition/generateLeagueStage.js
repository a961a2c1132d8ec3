import { generateLeagueFixtures } from './generateLeagueFixtures.js';
import { distributeTeams } from './groups.js';
import { listRounds } from './rounds.js';

/** The second leg repeats the rounds of the first, with home and away exchanged. */
function addSecondLeg(fixtures) {
  const roundCount = fixtures.at(-1).round;
  const returnFixtures = fixtures.map((fixture) => ({
    ...fixture,
    round: fixture.round + roundCount,
    homeTeamId: fixture.awayTeamId,
    awayTeamId: fixture.homeTeamId,
  }));
  return [...fixtures, ...returnFixtures];
}

/** A round-robin of `legCount` legs in each group. The groups share their round numbers. */
export function generateLeagueStage({ teamIds, legCount, groupCount }) {
  const fixtures = distributeTeams({ teamIds, groupCount }).flatMap((groupTeamIds, groupIndex) => {
    const firstLeg = generateLeagueFixtures({ teamIds: groupTeamIds });
    const groupFixtures = legCount === 2 ? addSecondLeg(firstLeg) : firstLeg;
    return groupCount === 1 ? groupFixtures : groupFixtures.map((fixture) => ({ ...fixture, groupIndex }));
  });
  return listRounds(fixtures).flatMap((round) =>
    fixtures
      .filter((fixture) => fixture.round === round)
      .map((fixture, index) => ({ ...fixture, id: `r${round}m${index + 1}`, position: index + 1 })),
  );
}
