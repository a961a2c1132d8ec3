import { rankPlayers } from '@cupside/domain';
import { i18n } from '../../i18n/i18n.js';
import { formatPlayerName } from '../../i18n/matchNames.js';

const COUNT_FIELDS = { goals: 'goalCount', appearances: 'appearanceCount' };

/** The ranked player stats of `category`, each with what the podium and the rows display. */
export function buildLeaders({ category, playerRows, rosterById, teamsById }) {
  return rankPlayers({ rows: playerRows, category }).map((row) => {
    const entry = rosterById.get(row.playerId);
    const hasPlayerCard = Boolean(entry) && !entry.isDeleted;
    const name = formatPlayerName(entry);
    const count = row[COUNT_FIELDS[category]];
    return {
      ...row,
      name,
      count,
      hasPlayerCard,
      team: teamsById.get(entry?.teamId),
      avatar: hasPlayerCard ? { id: row.playerId, name, photoUrl: entry.photoUrl } : {},
      summary: i18n.t(`tournament.stats.${category}.summary`, { ...row, name, count }),
    };
  });
}
