import { i18n } from '../../../i18n/i18n.js';

const sumField = (results, field) => results.reduce((sum, result) => sum + result[field], 0);

/** A league team shows its position and points; a knockout has no table, so it shows matches played and won. */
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
  return Object.entries(values).map(([name, value]) => ({ label: i18n.t(`team.summary.${name}`), value }));
}
