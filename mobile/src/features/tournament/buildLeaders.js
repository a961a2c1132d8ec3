import { i18n } from '../../i18n/i18n.js';
import { formatPlayerName } from '../../i18n/matchNames.js';

const COUNT_FIELDS = { goals: 'goalCount', appearances: 'appearanceCount' };

/** What the podium and the list display of `rows`, from `useLeaderboardQuery`. A row is omitted until its entry loads. */
export function buildLeaders({ category, rows, teamsById }) {
  const loadedRows = rows.filter(({ entry }) => entry !== undefined);
  return loadedRows.map(({ entry, photoUrl, ...row }) => {
    const hasPlayerCard = Boolean(entry) && !entry.isDeleted;
    const name = formatPlayerName(entry);
    const count = row[COUNT_FIELDS[category]];
    return {
      ...row,
      name,
      count,
      hasPlayerCard,
      team: teamsById.get(entry?.teamId),
      avatar: hasPlayerCard ? { id: row.playerId, name, photoUrl } : {},
      summary: i18n.t(`tournament.stats.${category}.summary`, { ...row, name, count }),
    };
  });
}
