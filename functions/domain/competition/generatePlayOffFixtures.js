import { generateKnockoutFixtures, listBracketSeeds } from './generateKnockoutFixtures.js';

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

/** The round in which two positions of a bracket, counted from its top, can meet. */
function getMeetingRound(firstPosition, secondPosition) {
  if (firstPosition === secondPosition) return 0;
  return 1 + getMeetingRound(Math.floor(firstPosition / 2), Math.floor(secondPosition / 2));
}

/** Grows with the pairs of `qualifiers` from one group, and tenfold for each round earlier that a pair can meet. */
function computeRematchCost(qualifiers, bracketSeeds) {
  const getPosition = (index) => bracketSeeds.indexOf(index + 1);
  let cost = 0;
  qualifiers.forEach(({ groupIndex }, index) => {
    for (const earlierIndex of listIndexes(index)) {
      if (qualifiers[earlierIndex].groupIndex !== groupIndex) continue;
      cost += 10 ** -getMeetingRound(getPosition(index), getPosition(earlierIndex));
    }
  });
  return cost;
}

/** Every rotation of `items`, forwards and backwards. */
function listRotations(items) {
  const rotations = items.map((_item, index) => [...items.slice(index), ...items.slice(0, index)]);
  return [...rotations, ...rotations.map((rotation) => [...rotation].reverse())];
}

/** `{ groupIndex, rank }` in seed order: the group winners, then each lower rank in the order that delays rematches most. */
function seedQualifiers({ groupCount, qualifierCount }) {
  const bracketSeeds = listBracketSeeds(2 ** Math.ceil(Math.log2(groupCount * qualifierCount)));
  const groupIndexes = groupCount === 1 ? [null] : listIndexes(groupCount);
  let qualifiers = [];
  for (let rank = 1; rank <= qualifierCount; rank += 1) {
    const tier = groupIndexes.map((groupIndex) => ({ groupIndex, rank }));
    const candidates = listRotations(tier).map((rotation) => [...qualifiers, ...rotation]);
    const costs = candidates.map((candidate) => computeRematchCost(candidate, bracketSeeds));
    qualifiers = candidates[costs.indexOf(Math.min(...costs))];
  }
  return qualifiers;
}

/**
 * A bracket that follows `leagueRoundCount` rounds. Its teams are undecided: a side that the table fills has a
 * `homeQualifier` or `awayQualifier` of `{ groupIndex, rank }`.
 */
export function generatePlayOffFixtures({ groupCount, qualifierCount, leagueRoundCount }) {
  const qualifiers = seedQualifiers({ groupCount, qualifierCount });
  const qualifiersBySeed = new Map(qualifiers.map((qualifier, index) => [index + 1, qualifier]));
  return generateKnockoutFixtures({ teamIds: [...qualifiersBySeed.keys()] }).map((fixture) => ({
    ...fixture,
    round: fixture.round + leagueRoundCount,
    homeTeamId: null,
    awayTeamId: null,
    homeQualifier: qualifiersBySeed.get(fixture.homeTeamId) ?? null,
    awayQualifier: qualifiersBySeed.get(fixture.awayTeamId) ?? null,
  }));
}
