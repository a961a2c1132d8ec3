import { getGroupIndex } from '@cupside/domain';
import { i18n } from '../../../i18n/i18n.js';
import { formatGroupName } from '../../../i18n/matchNames.js';

const sumField = (results, field) => results.reduce((sum, result) => sum + result[field], 0);

/** A league team shows its position, in its group if it has one, and its points; a knockout has no table, so it shows matches played and won. */
export function buildSummaryTiles({ tournament, standingsRow, results }) {
  const hasRank = standingsRow?.matchCount > 0;
  const leadingValues =
    tournament.format === 'knockout'
      ? { played: results.length, won: results.filter((result) => result.outcome === 'win').length }
      : {
          position: hasRank ? i18n.t('team.summary.rank', { count: standingsRow.rank, ordinal: true }) : '–',
          points: standingsRow?.points ?? 0,
        };
  const values = {
    ...leadingValues,
    scored: sumField(results, 'goalsFor'),
    conceded: sumField(results, 'goalsAgainst'),
  };
  const groupIndex = standingsRow ? getGroupIndex(standingsRow) : null;
  const getLabel = (name) =>
    name === 'position' && groupIndex !== null ? formatGroupName(groupIndex) : i18n.t(`team.summary.${name}`);
  return Object.entries(values).map(([name, value]) => ({ label: getLabel(name), value }));
}
