import { getGroupIndex, summarizeTeamResults } from '@cupside/domain';
import { i18n } from '../../../i18n/i18n.js';
import { formatGroupName } from '../../../i18n/matchNames.js';

/** A league team shows its position, in its group if it has one, and its points; a knockout has no table, so it shows matches played and won. */
export function buildSummaryTiles({ tournament, standingsRow, results }) {
  const { matchCount, winCount, goalsFor, goalsAgainst } = summarizeTeamResults(results);
  const hasRank = standingsRow?.matchCount > 0;
  const leadingValues =
    tournament.format === 'knockout'
      ? { played: matchCount, won: winCount }
      : {
          position: hasRank ? i18n.t('team.summary.rank', { count: standingsRow.rank, ordinal: true }) : '–',
          points: standingsRow?.points ?? 0,
        };
  const values = { ...leadingValues, scored: goalsFor, conceded: goalsAgainst };
  const groupIndex = standingsRow ? getGroupIndex(standingsRow) : null;
  const getLabel = (name) =>
    name === 'position' && groupIndex !== null ? formatGroupName(groupIndex) : i18n.t(`team.summary.${name}`);
  return Object.entries(values).map(([name, value]) => ({ label: getLabel(name), value }));
}
