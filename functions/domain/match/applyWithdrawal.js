import { DomainError } from '../DomainError.js';
import { propagateResult } from './advancement.js';
import { replaceRecordMatch } from './applyEditCommand.js';
import { compareMatchOrder } from './matchRecord.js';
import { hasTeam } from './matchStatus.js';
import { settleMatch } from './walkover.js';

/**
 * `expectedVersions` lists the matches whose version the withdrawal raised on the phone. If one has changed, a later
 * queued edit of that match could expect, by coincidence, the version that another phone produced.
 */
function requireExpectedVersions(recordsById, expectedVersions) {
  for (const { matchId, version } of expectedVersions) {
    const match = recordsById.get(matchId)?.match;
    if (match && match.version !== version) {
      throw new DomainError(
        'team-matches-changed',
        `matchId=${matchId} has version=${match.version}, expected ${version}`,
      );
    }
  }
}

/**
 * Withdraws a team, or undoes that, and returns the changed records. Played results stay. The rest become
 * walkovers, a knockout match as soon as its opponent is known.
 */
export function applyWithdrawal({ recordsById, commandId, params: { teamId, isWithdrawn, expectedVersions = [] } }) {
  requireExpectedVersions(recordsById, expectedVersions);
  const matchesById = new Map([...recordsById].map(([matchId, record]) => [matchId, record.match]));
  const teamMatches = [...matchesById.values()].filter((match) => hasTeam(match, teamId)).sort(compareMatchOrder);

  for (const { id } of teamMatches) {
    const previousMatch = matchesById.get(id);
    if (!hasTeam(previousMatch, teamId)) continue;
    const otherTeamIds = previousMatch.withdrawnTeamIds.filter((withdrawnId) => withdrawnId !== teamId);
    const withdrawnTeamIds = isWithdrawn ? [...otherTeamIds, teamId] : otherTeamIds;
    const match = settleMatch({ ...previousMatch, withdrawnTeamIds }, recordsById.get(id).events);
    const isResultChanged =
      match.status !== previousMatch.status || match.forfeitWinnerId !== previousMatch.forfeitWinnerId;
    matchesById.set(id, { ...match, version: match.version + (isResultChanged ? 1 : 0) });
    for (const advancedMatch of propagateResult(match, matchesById)) matchesById.set(advancedMatch.id, advancedMatch);
  }

  return [...recordsById.values()]
    .filter((record) => record.match !== matchesById.get(record.id))
    .map((record) => ({
      ...replaceRecordMatch(record, matchesById.get(record.id)),
      appliedCommandIds: [...record.appliedCommandIds, commandId],
    }));
}
