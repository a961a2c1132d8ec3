import { isVoidGoal } from '../match/index.js';

/**
 * The valid goals, cards and incidents of a match, oldest first. A goal carries the `score` that it made.
 * An event without a minute stays after the event recorded before it; those of an abandoned match come first.
 */
export function buildTimeline({ match, events }) {
  let lastMinute = 0;
  const sortedEvents = events
    .filter((event) => event.type !== 'appearance' && !isVoidGoal(match, event))
    .map((event) => {
      if (!event.isAbandoned) lastMinute = event.minute ?? lastMinute;
      return { event, sortKey: event.isAbandoned ? -1 : lastMinute };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ event }) => event);

  const score = { homeScore: 0, awayScore: 0 };
  return sortedEvents.map((event) => {
    const side = event.teamId && (event.teamId === match.homeTeamId ? 'home' : 'away');
    if (event.type !== 'goal') return { ...event, side };
    score[`${side}Score`] += 1;
    return { ...event, side, score: { ...score } };
  });
}

/** The goals of `side` in `timeline`, one item per scorer. Own goals and goals without a scorer are separate items. */
export function listScorers({ timeline, side }) {
  const scorersByKey = new Map();
  for (const { type, playerId, isOwnGoal, minute } of timeline.filter((event) => event.side === side)) {
    if (type !== 'goal') continue;
    const key = `${playerId}:${isOwnGoal}`;
    if (!scorersByKey.has(key)) scorersByKey.set(key, { key, playerId, isOwnGoal, minutes: [] });
    scorersByKey.get(key).minutes.push(minute);
  }
  return [...scorersByKey.values()];
}
