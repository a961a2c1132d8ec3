import { compareKickoffOrder, hasResult, hasTeam } from '../match/index.js';

/** The active teams that the generated `matches` omit, as after a late entry. Empty before generation. */
export function listTeamsWithoutFixtures({ teams, matches }) {
  if (matches.length === 0) return [];
  return teams.filter((team) => !team.isWithdrawn && !matches.some((match) => hasTeam(match, team.id)));
}

const STATUS_ORDER = ['live', 'scheduled', 'postponed'];

/** The live match of `teamId`, or else its earliest unplayed one; a postponed match comes last. */
export function findNextTeamMatch({ matches, teamId }) {
  const [nextMatch] = matches
    .filter((match) => hasTeam(match, teamId) && !hasResult(match))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) || compareKickoffOrder(first, second),
    );
  return nextMatch ?? null;
}
