import { applyWithdrawal, compareMatchOrder, hasResult, hasTeam } from '../match/index.js';

/** How many results of `teamId` a withdrawal keeps, and its unplayed matches as they would be afterwards. */
export function previewWithdrawal({ records, teamId }) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const changedRecords = applyWithdrawal({ recordsById, commandId: null, params: { teamId, isWithdrawn: true } });
  const wasUnplayed = ({ id }) => !hasResult(recordsById.get(id).match);
  return {
    keptResultCount: records.filter(({ match }) => hasTeam(match, teamId) && hasResult(match)).length,
    forfeitedMatches: changedRecords
      .map((record) => record.match)
      .filter((match) => hasTeam(match, teamId) && wasUnplayed(match))
      .sort(compareMatchOrder),
  };
}
