import {
  computeStandings,
  listLeagueMatches,
  listRanks,
  listSlotCandidates,
  resolveQualifiers,
  splitMatchRecords,
} from '@cupside/domain';
import { buildEditParams } from './tournaments.js';

/** The score by which the earlier of `teams` wins `match`, so that the table follows the seeds. */
export function getSeededScore(match, teams) {
  const [homeIndex, awayIndex] = [match.homeTeamId, match.awayTeamId].map((id) =>
    teams.findIndex((team) => team.id === id),
  );
  const [winnerScore, loserScore] = [2 + (homeIndex % 3), awayIndex % 2];
  return homeIndex < awayIndex
    ? { homeScore: winnerScore, awayScore: loserScore }
    : { homeScore: loserScore, awayScore: winnerScore };
}

/** Gives each league match of `matches`, as last read, its `getSeededScore`. */
export async function enterSeededResults(organizer, { teams, matches }) {
  for (const match of listLeagueMatches(matches)) {
    const edit = { type: 'enterFinalScore', ...getSeededScore(match, teams) };
    await organizer.runCommand('editMatch', buildEditParams(match, edit));
  }
}

/** The params of `confirmQualifiers` for the current table, which must have no open tie. */
export async function buildQualifiersParams(organizer, tournamentId) {
  const readCollection = (name) => organizer.api.readSource({ path: `tournaments/${tournamentId}/${name}` });
  const { matches, events } = splitMatchRecords(await readCollection('events'));
  const standingsRows = computeStandings({ teams: await readCollection('teams'), matches, events });
  const teamIds = resolveQualifiers(listSlotCandidates({ matches, standingsRows }));
  return { tournamentId, teamIds, expectedRanks: listRanks(standingsRows) };
}
