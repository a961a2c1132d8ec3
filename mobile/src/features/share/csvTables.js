import { getEffectiveKickoff, getGroupIndex, hasStarted, rankPlayers } from '@cupside/domain';
import { format } from 'date-fns/format';
import { formatMatchStatus } from '../../components/football/describeMatch.js';
import { i18n } from '../../i18n/i18n.js';
import { formatGroupName, formatMatchName, formatPlayerName, getMatchSides } from '../../i18n/matchNames.js';

/** A header row and one row per record, whose keys name the columns. */
function buildTable(records) {
  const columnNames = Object.keys(records[0]);
  return [columnNames.map((columnName) => i18n.t(`share.columns.${columnName}`)), ...records.map(Object.values)];
}

export function buildFixturesTable({ matches, teamsById, venuesById }) {
  return buildTable(
    matches.map((match) => {
      const { homeName, awayName } = getMatchSides(match, { matches, teamsById });
      const kickoff = getEffectiveKickoff(match);
      return {
        round: formatMatchName(match, matches),
        date: kickoff && format(kickoff, 'yyyy-MM-dd'),
        time: kickoff && format(kickoff, 'HH:mm'),
        venue: venuesById.get(match.venueId)?.name,
        homeTeam: homeName,
        awayTeam: awayName,
        homeScore: hasStarted(match) ? match.homeScore : null,
        awayScore: hasStarted(match) ? match.awayScore : null,
        homeShootoutScore: match.homeShootoutScore,
        awayShootoutScore: match.awayShootoutScore,
        status: formatMatchStatus(match),
      };
    }),
  );
}

export function buildStandingsTable({ standingsRows, teamsById }) {
  const getAdjustment = (row) => teamsById.get(row.teamId)?.pointsAdjustment;
  const hasAdjustments = standingsRows.some(getAdjustment);
  return buildTable(
    standingsRows.map((row) => ({
      ...(getGroupIndex(row) !== null && { group: formatGroupName(row.groupIndex) }),
      rank: row.rank,
      team: teamsById.get(row.teamId)?.name,
      matchCount: row.matchCount,
      winCount: row.winCount,
      drawCount: row.drawCount,
      lossCount: row.lossCount,
      goalsFor: row.goalsFor,
      goalsAgainst: row.goalsAgainst,
      goalDifference: row.goalDifference,
      points: row.points,
      ...(hasAdjustments && {
        pointsAdjustment: getAdjustment(row)?.points,
        adjustmentReason: getAdjustment(row)?.reason,
      }),
    })),
  );
}

export function buildScorersTable({ playerRows, rosterById, teamsById }) {
  return buildTable(
    rankPlayers({ rows: playerRows, category: 'goals' }).map((row) => ({
      rank: row.rank,
      player: formatPlayerName(rosterById.get(row.playerId)),
      team: teamsById.get(rosterById.get(row.playerId)?.teamId)?.name,
      goalCount: row.goalCount,
      appearanceCount: row.appearanceCount,
      yellowCardCount: row.yellowCardCount,
      redCardCount: row.redCardCount,
    })),
  );
}
