export const PLAYER_STAT_NAMES = ['appearanceCount', 'goalCount', 'yellowCardCount', 'redCardCount'];

/** Adds up rows of `computePlayerStats`. Without rows, every total is 0. */
export function sumPlayerTotals(rows) {
  return Object.fromEntries(
    PLAYER_STAT_NAMES.map((statName) => [statName, rows.reduce((sum, row) => sum + row[statName], 0)]),
  );
}
