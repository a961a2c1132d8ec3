import { hasTeam } from '../match/index.js';

/** The active teams that the generated `matches` omit, as after a late entry. Empty before generation. */
export function listTeamsWithoutFixtures({ teams, matches }) {
  if (matches.length === 0) return [];
  return teams.filter((team) => !team.isWithdrawn && !matches.some((match) => hasTeam(match, team.id)));
}

/** Groups planned `fixtures` as `[{ round, fixtures, byeTeamIds }]`. A knockout has byes in round 1 only. */
export function listPreviewRounds({ fixtures, teamIds }) {
  const rounds = [...new Set(fixtures.map((fixture) => fixture.round))];
  return rounds.map((round) => {
    const roundFixtures = fixtures.filter((fixture) => fixture.round === round);
    const canHaveByes = round === 1 || roundFixtures[0].stage !== 'knockout';
    const hasBye = (teamId) => canHaveByes && !roundFixtures.some((fixture) => hasTeam(fixture, teamId));
    return { round, fixtures: roundFixtures, byeTeamIds: teamIds.filter(hasBye) };
  });
}
