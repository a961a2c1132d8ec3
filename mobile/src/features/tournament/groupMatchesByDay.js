import { getEffectiveKickoff } from '@cupside/domain';
import { startOfDay } from 'date-fns/startOfDay';

const getStartInstant = (match) => match.startedAt ?? getEffectiveKickoff(match);
const getSortKey = (match) => getStartInstant(match) ?? Number.MAX_SAFE_INTEGER;
const getLiveOrder = (match) => (match.status === 'live' ? 0 : 1);

/** `[{ day, matches }]` in time order, with live matches first in their day. `day` is `null` for matches without a time. */
export function groupMatchesByDay(matches) {
  const matchesByDay = new Map();
  for (const match of [...matches].sort((first, second) => getSortKey(first) - getSortKey(second))) {
    const instant = getStartInstant(match);
    const day = instant === null ? null : startOfDay(instant).getTime();
    matchesByDay.set(day, [...(matchesByDay.get(day) ?? []), match]);
  }
  return [...matchesByDay].map(([day, dayMatches]) => ({
    day,
    matches: dayMatches.sort((first, second) => getLiveOrder(first) - getLiveOrder(second)),
  }));
}
