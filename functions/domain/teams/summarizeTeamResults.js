/** The totals of `results`, from `listTeamResults`. Unlike a standings row, they include knockout matches. */
export function summarizeTeamResults(results) {
  const sumField = (field) => results.reduce((sum, result) => sum + result[field], 0);
  return {
    matchCount: results.length,
    winCount: results.filter(({ outcome }) => outcome === 'win').length,
    goalsFor: sumField('goalsFor'),
    goalsAgainst: sumField('goalsAgainst'),
  };
}
