import {
  compareKickoffOrder,
  compareMatchOrder,
  groupEventsByMatchId,
  hasStarted,
  hasTeam,
  isPlayed,
} from '../match/index.js';
import { hasBans } from './discipline.js';
import { sortByPlayingOrder } from './listTeamResults.js';

const isCard = (event) => Boolean(event.playerId) && (event.type === 'yellow' || event.type === 'red');

function compareUnplayedMatches(first, second) {
  return (first.status === 'postponed') - (second.status === 'postponed') || compareKickoffOrder(first, second);
}

/** The matches of `teamIds` in which a ban can be served, in playing order. An awarded match is not one. */
function listServingMatches(matches, teamIds) {
  const teamMatches = matches.filter((match) => teamIds.some((teamId) => hasTeam(match, teamId)));
  return [
    ...sortByPlayingOrder(teamMatches.filter(isPlayed)),
    ...teamMatches.filter((match) => !hasStarted(match)).sort(compareUnplayedMatches),
  ];
}

/** The index in `servingMatches` of the first match after `card`. A match that was abandoned or awarded counts by its round. */
function getStartIndex(card, match, servingMatches) {
  if (isPlayed(match) && !card.isAbandoned) return servingMatches.indexOf(match) + 1;
  const index = servingMatches.findIndex((other) => !isPlayed(other) || compareMatchOrder(other, match) >= 0);
  return index === -1 ? servingMatches.length : index;
}

/** One `{ reason, startIndex }` for each match that `cards`, in playing order, cost their player. */
function listPenalties(cards, { redCardBanLength, yellowCardLimit }) {
  const listAttemptCards = (card) =>
    cards.filter((other) => other.matchId === card.matchId && other.isAbandoned === card.isAbandoned);
  const isPartOfDismissal = (card) => {
    const types = listAttemptCards(card).map(({ type }) => type);
    return redCardBanLength > 0 && types.includes('red') && types.filter((type) => type === 'yellow').length > 1;
  };
  let yellowCardCount = 0;
  return cards.flatMap((card) => {
    const penalty = { reason: card.type, startIndex: card.startIndex };
    if (card.type === 'red') return Array(redCardBanLength).fill(penalty);
    if (yellowCardLimit === 0 || isPartOfDismissal(card)) return [];
    yellowCardCount += 1;
    return yellowCardCount % yellowCardLimit === 0 ? [penalty] : [];
  });
}

function computePlayerBan({ playerId, cards, matchesById, eventsByMatchId, rules }) {
  const servingMatches = listServingMatches(
    [...matchesById.values()],
    cards.map((card) => card.teamId),
  );
  const orderedCards = cards
    .map((card) => ({ ...card, startIndex: getStartIndex(card, matchesById.get(card.matchId), servingMatches) }))
    .sort((first, second) => first.startIndex - second.startIndex);
  const penalties = listPenalties(orderedCards, rules);
  const hasAppeared = (match) =>
    (eventsByMatchId.get(match.id) ?? []).some(
      (event) => event.playerId === playerId && event.type !== 'incident' && !event.isAbandoned,
    );

  const matchIds = [];
  let assignedCount = 0;
  let servedCount = 0;
  servingMatches.forEach((match, index) => {
    if (assignedCount === penalties.length || penalties[assignedCount].startIndex > index) return;
    matchIds.push(match.id);
    if (isPlayed(match) && hasAppeared(match)) return;
    assignedCount += 1;
    if (match.status === 'finished') servedCount += 1;
  });
  return {
    playerId,
    matchIds,
    remainingMatchCount: penalties.length - servedCount,
    reason: penalties[servedCount]?.reason ?? null,
  };
}

/**
 * `{ playerId, matchIds, remainingMatchCount, reason }` for each player whose cards have earned a ban under `rules`.
 * `matchIds` are the past and coming matches that the player must miss; one that they played in anyway serves nothing.
 * `reason` is `red` or `yellow` while a ban remains.
 */
export function computeBans({ matches, events, rules }) {
  if (!hasBans(rules)) return [];
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const eventsByMatchId = groupEventsByMatchId(events);
  const cards = events.filter(isCard);
  return [...new Set(cards.map((card) => card.playerId))]
    .map((playerId) => {
      const playerCards = cards.filter((card) => card.playerId === playerId);
      return computePlayerBan({ playerId, cards: playerCards, matchesById, eventsByMatchId, rules });
    })
    .filter((ban) => ban.remainingMatchCount > 0 || ban.matchIds.length > 0);
}

/** The players who must miss `matchId`. `bans` come from `computeBans`. */
export function listBannedPlayerIds(bans, matchId) {
  return bans.filter((ban) => ban.matchIds.includes(matchId)).map((ban) => ban.playerId);
}
