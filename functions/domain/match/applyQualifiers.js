import { DomainError } from '../DomainError.js';
import { hasEntrant, hasLockedTeams, propagateResult, setEntrant } from './advancement.js';
import { replaceRecordMatch } from './applyEditCommand.js';
import { compareMatchOrder } from './matchRecord.js';
import { settleMatch } from './walkover.js';

const SIDES = ['home', 'away'];

/**
 * The play-off sides that the table fills, by group and rank: `{ groupIndex, rank, matchId, side, teamId, isFilled }`.
 * A filled slot without a team is vacant, because too many teams of its group withdrew.
 */
export function listQualifierSlots(matches) {
  const buildSlot = (match, side) => ({
    ...match[`${side}Qualifier`],
    matchId: match.id,
    side,
    teamId: match[`${side}TeamId`],
    isFilled: Boolean(match[`${side}TeamId`]) || match.vacantSides.includes(side),
  });
  return matches
    .flatMap((match) => SIDES.filter((side) => match[`${side}Qualifier`]).map((side) => buildSlot(match, side)))
    .sort((first, second) => first.groupIndex - second.groupIndex || first.rank - second.rank);
}

export const listWithdrawnTeamIds = (matches) => [...new Set(matches.flatMap((match) => match.withdrawnTeamIds))];

/** The matches that change when `teamIds` fill the qualifier slots, in order. Throws if a started match would change teams. */
export function fillQualifierSlots({ matches, teamIds }) {
  const slots = listQualifierSlots(matches);
  if (slots.length === 0 || slots.length !== teamIds.length) {
    throw new DomainError('table-changed', `teamIds has ${teamIds.length} items, expected slotCount=${slots.length}`);
  }
  const withdrawnTeamIds = listWithdrawnTeamIds(matches);
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const listChangedMatches = () =>
    [...matchesById.values()].filter((match, index) => match !== matches[index]).sort(compareMatchOrder);

  slots.forEach(({ matchId, side }, index) => {
    const [match, teamId] = [matchesById.get(matchId), teamIds[index]];
    const entrant = { side, teamId, isVacant: teamId === null, isWithdrawn: withdrawnTeamIds.includes(teamId) };
    if (hasEntrant(match, entrant)) return;
    if (hasLockedTeams(match)) {
      throw new DomainError('play-off-started', `matchId=${matchId} has status=${match.status}`, { matchId });
    }
    matchesById.set(matchId, setEntrant(match, entrant));
  });
  for (const { id } of listChangedMatches()) {
    const match = settleMatch(matchesById.get(id), []);
    matchesById.set(id, match);
    for (const advancedMatch of propagateResult(match, matchesById)) matchesById.set(advancedMatch.id, advancedMatch);
  }
  return listChangedMatches();
}

/**
 * Applies the params of a `confirmQualifiers` command and returns the changed records. Every match with a slot lists
 * `commandId`, so the sender can see the command's effect even if it changed no team.
 */
export function applyQualifiers({ recordsById, commandId, params: { teamIds } }) {
  const matches = [...recordsById.values()].map((record) => record.match);
  const slotMatches = listQualifierSlots(matches).map(({ matchId }) => recordsById.get(matchId).match);
  const matchesById = new Map(
    [...slotMatches, ...fillQualifierSlots({ matches, teamIds })].map((match) => [match.id, match]),
  );
  return [...matchesById.values()].map((match) => {
    const record = recordsById.get(match.id);
    return { ...replaceRecordMatch(record, match), appliedCommandIds: [...record.appliedCommandIds, commandId] };
  });
}
