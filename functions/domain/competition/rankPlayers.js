const RANKING_KEYS = {
  goals: (row) => [row.goalCount],
  appearances: (row) => [row.appearanceCount],
  cards: (row) => [row.redCardCount, row.yellowCardCount],
};

function compareKeys(firstKey, secondKey) {
  const index = firstKey.findIndex((value, keyIndex) => value !== secondKey[keyIndex]);
  return index === -1 ? 0 : secondKey[index] - firstKey[index];
}

/**
 * The player stats `rows` that count in `category` (`goals`, `appearances` or `cards`), best first, each with a `rank`.
 * Level players share a rank and are listed by fewest appearances. A red card outranks any number of yellows.
 */
export function rankPlayers({ rows, category }) {
  const getKey = RANKING_KEYS[category];
  const compareRows = (first, second) => compareKeys(getKey(first), getKey(second));
  const sortedRows = rows
    .filter((row) => getKey(row).some((count) => count > 0))
    .sort((first, second) => compareRows(first, second) || first.appearanceCount - second.appearanceCount);
  let rank = 1;
  return sortedRows.map((row, index) => {
    if (index > 0 && compareRows(sortedRows[index - 1], row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}
