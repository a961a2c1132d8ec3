import { DomainError } from '../DomainError.js';
import { LIMITS } from '../limits.js';
import { fillQualifierSlots, hasResult, listQualifierSlots, listWithdrawnTeamIds } from '../match/index.js';
import { createIntegerSchema, createListSchema, createObjectSchema, idSchema } from '../schemas/index.js';
import { getGroupIndex, listMatchTeamIds } from './groups.js';
import { listLeagueMatches } from './rounds.js';

/** `teamIds` follow `listQualifierSlots`, and `expectedRanks` are the table that the organizer saw. */
export const confirmQualifiersParamsSchema = createObjectSchema({
  tournamentId: idSchema,
  teamIds: createListSchema(idSchema.nullable(), LIMITS.playOffTeams),
  expectedRanks: createListSchema(
    createObjectSchema({ teamId: idSchema, rank: createIntegerSchema(1, LIMITS.teams).required() }),
    LIMITS.teams,
  ),
});

export const listRanks = (standingsRows) => standingsRows.map(({ teamId, rank }) => ({ teamId, rank }));

/** A withdrawn team is passed over, unless it was confirmed before it withdrew: then it forfeits its play-off match. */
function listEligibleRows({ matches, standingsRows, slots }) {
  const leagueTeamIds = listMatchTeamIds(listLeagueMatches(matches));
  const withdrawnTeamIds = listWithdrawnTeamIds(matches);
  const hasSlot = (teamId) => slots.some((slot) => slot.teamId === teamId);
  return standingsRows.filter(
    ({ teamId }) => leagueTeamIds.includes(teamId) && (!withdrawnTeamIds.includes(teamId) || hasSlot(teamId)),
  );
}

/** The qualifier slots, each with the `candidateTeamIds` that the table allows there: several in a tie, none if vacant. */
export function listSlotCandidates({ matches, standingsRows }) {
  const slots = listQualifierSlots(matches);
  const eligibleRows = listEligibleRows({ matches, standingsRows, slots });
  return slots.map((slot) => {
    const groupRows = eligibleRows.filter((row) => getGroupIndex(row) === slot.groupIndex);
    const tableRank = groupRows[slot.rank - 1]?.rank;
    return { ...slot, candidateTeamIds: groupRows.filter((row) => row.rank === tableRank).map((row) => row.teamId) };
  });
}

const allowsTeam = ({ candidateTeamIds }, teamId) =>
  teamId === null ? candidateTeamIds.length === 0 : candidateTeamIds.includes(teamId);

/**
 * One team id for each of `slots`: the table's, or in a tie the organizer's, from `pickedTeamIds` by slot index or from
 * the last confirmation. It is `null` for a vacant slot, and `undefined` for a tie that is still open.
 */
export function resolveQualifiers(slots, pickedTeamIds = {}) {
  const teamIds = [];
  slots.forEach((slot, index) => {
    const remainingTeamIds = slot.candidateTeamIds.filter((teamId) => !teamIds.includes(teamId));
    const chosenTeamId = [pickedTeamIds[index], slot.teamId].find((teamId) => remainingTeamIds.includes(teamId));
    teamIds.push(remainingTeamIds.length > 1 ? chosenTeamId : (remainingTeamIds[0] ?? null));
  });
  return teamIds;
}

/**
 * The teams that can take `slots[index]`, given the `teamIds` of `resolveQualifiers`. A tie is decided from the top, so
 * the list is empty while an earlier slot of the same tie is open.
 */
export function listSlotChoices({ slots, teamIds, index }) {
  const { candidateTeamIds } = slots[index];
  const earlierTeamIds = teamIds.slice(0, index);
  const followsOpenTie = earlierTeamIds.some(
    (teamId, earlierIndex) => !teamId && slots[earlierIndex].candidateTeamIds[0] === candidateTeamIds[0],
  );
  return followsOpenTie ? [] : candidateTeamIds.filter((teamId) => !earlierTeamIds.includes(teamId));
}

/** Whether the play-offs can follow the table. An open tie keeps the confirmed team, or else takes any candidate. */
function canRefillSlots(matches, slots) {
  const teamIds = resolveQualifiers(slots).map((teamId, index) =>
    teamId === undefined ? slots[index].candidateTeamIds[0] : teamId,
  );
  try {
    fillQualifierSlots({ matches, teamIds });
    return true;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return false;
  }
}

/**
 * `none` without play-offs; `pending` until every league match has a result; then `ready` until the qualifiers are
 * `confirmed`. If the table later disagrees with them, `outdated`, or `locked` once a match that would change has started.
 */
export function getQualificationStatus({ matches, standingsRows }) {
  const slots = listSlotCandidates({ matches, standingsRows });
  if (slots.length === 0) return 'none';
  if (!listLeagueMatches(matches).every(hasResult)) return 'pending';
  if (!slots.every((slot) => slot.isFilled)) return 'ready';
  if (slots.every((slot) => allowsTeam(slot, slot.teamId))) return 'confirmed';
  return canRefillSlots(matches, slots) ? 'outdated' : 'locked';
}

/** The teams to mark in the table: the confirmed qualifiers, or until then those that are in or tied for a slot. */
export function listQualifyingTeamIds({ matches, standingsRows }) {
  const slots = listSlotCandidates({ matches, standingsRows });
  if (slots.every((slot) => slot.isFilled)) return slots.map((slot) => slot.teamId).filter(Boolean);
  const hasPlayed = (teamId) => standingsRows.some((row) => row.teamId === teamId && row.matchCount > 0);
  return [...new Set(slots.flatMap((slot) => slot.candidateTeamIds))].filter(hasPlayed);
}

/** Throws unless the league is complete, its ranks are `expectedRanks`, and they allow `teamIds`. */
export function requireValidQualifiers({ matches, standingsRows, params: { teamIds, expectedRanks } }) {
  const openMatch = listLeagueMatches(matches).find((match) => !hasResult(match));
  if (openMatch) throw new DomainError('league-incomplete', `matchId=${openMatch.id} has status=${openMatch.status}`);

  const changedRow = standingsRows.find(
    (row) => expectedRanks.find(({ teamId }) => teamId === row.teamId)?.rank !== row.rank,
  );
  if (changedRow) {
    throw new DomainError('table-changed', `teamId=${changedRow.teamId} has the unexpected rank=${changedRow.rank}`);
  }
  const isRepeated = (teamId, index) => teamId !== null && teamIds.indexOf(teamId) !== index;
  const invalidIndex = listSlotCandidates({ matches, standingsRows }).findIndex(
    (slot, index) => !allowsTeam(slot, teamIds[index]) || isRepeated(teamIds[index], index),
  );
  if (invalidIndex !== -1) {
    throw new DomainError('table-changed', `teamIds[${invalidIndex}]=${teamIds[invalidIndex]} does not qualify there`);
  }
}
