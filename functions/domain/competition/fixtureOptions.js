import { DomainError } from '../DomainError.js';
import { LIMITS } from '../limits.js';
import { booleanSchema, createIntegerSchema, createObjectSchema } from '../schemas/index.js';

const MIN_GROUP_SIZE = 2;
const SEMI_FINALIST_COUNT = 4;

/** `qualifierCount` is per group, and 0 means no play-offs. Only `hasThirdPlaceMatch` applies to a knockout. */
export const DEFAULT_FIXTURE_OPTIONS = { legCount: 1, groupCount: 1, qualifierCount: 0, hasThirdPlaceMatch: false };

export const fixtureOptionsSchema = createObjectSchema({
  legCount: createIntegerSchema(1, 2).required(),
  groupCount: createIntegerSchema(1, LIMITS.groups).required(),
  qualifierCount: createIntegerSchema(0, LIMITS.playOffTeams).required(),
  hasThirdPlaceMatch: booleanSchema,
});

export const getMaxGroupCount = (teamCount) => Math.min(LIMITS.groups, Math.floor(teamCount / MIN_GROUP_SIZE));

/** The `{ min, max }` of `qualifierCount` when there are play-offs. */
export function getQualifierRange({ teamCount, groupCount }) {
  return {
    min: groupCount === 1 ? 2 : 1,
    max: Math.floor(Math.min(teamCount, LIMITS.playOffTeams) / groupCount),
  };
}

/** A third-place match needs two semi-finals. */
export function allowsThirdPlaceMatch({ format, teamCount, options }) {
  const entrantCount = format === 'knockout' ? teamCount : options.groupCount * options.qualifierCount;
  return entrantCount >= SEMI_FINALIST_COUNT;
}

function clampLeagueOptions(teamCount, options) {
  const groupCount = Math.min(options.groupCount, getMaxGroupCount(teamCount));
  const { min, max } = getQualifierRange({ teamCount, groupCount });
  const qualifierCount = options.qualifierCount === 0 ? 0 : Math.min(Math.max(options.qualifierCount, min), max);
  return { legCount: options.legCount, groupCount, qualifierCount };
}

/** The options nearest to `options` that `teamCount` teams can play in `format`. */
export function clampFixtureOptions({ format, teamCount, options }) {
  const clamped = format === 'league' ? clampLeagueOptions(teamCount, options) : DEFAULT_FIXTURE_OPTIONS;
  const isThirdPlaceAllowed = allowsThirdPlaceMatch({ format, teamCount, options: clamped });
  return { ...clamped, hasThirdPlaceMatch: options.hasThirdPlaceMatch && isThirdPlaceAllowed };
}

export function requireValidFixtureOptions({ format, teamCount, options }) {
  const clamped = clampFixtureOptions({ format, teamCount, options });
  const name = Object.keys(clamped).find((key) => clamped[key] !== options[key]);
  if (name) {
    const message = `${name}=${options[name]} is invalid for format=${format} and teamCount=${teamCount}`;
    throw new DomainError('invalid-fixture-options', message);
  }
}
