import { DomainError } from '../../DomainError.js';
import { UNPLAYED_FIELDS } from '../matchRecord.js';
import { getForfeitWinnerId } from '../matchScore.js';
import { requireBothTeams, requireStatus, requireTeamInMatch } from '../matchStatus.js';
import { isWalkover } from '../walkover.js';
import { createEvent } from './createEvent.js';

function requireNoWalkover(match) {
  if (isWalkover(match)) throw new DomainError('match-is-walkover', `matchId=${match.id} was awarded automatically`);
}

export function startMatch({ match, edit: { startedAt } }) {
  requireStatus(match, ['scheduled']);
  requireBothTeams(match);
  return { matchChanges: { status: 'live', startedAt, clockStartedAt: startedAt } };
}

export function setClock({ match, edit: { clockStartedAt, clockPausedAt } }) {
  requireStatus(match, ['live']);
  return { matchChanges: { clockStartedAt, clockPausedAt } };
}

/** On a finished match, this corrects the shoot-out score. */
export function finishMatch({ match }) {
  requireStatus(match, ['live', 'finished']);
  return { matchChanges: { status: 'finished' } };
}

export function resumeMatch({ match }) {
  requireStatus(match, ['finished']);
  return { matchChanges: { status: 'live' } };
}

/** The ids do not depend on `version`, so a queued edit of such a goal still finds it when it is applied again. */
function listUnusedGoalIds(events, side, count) {
  const usedIds = new Set(events.map(({ id }) => id));
  return Array.from({ length: events.length + count }, (_, index) => `goal-${side}-${index + 1}`)
    .filter((id) => !usedIds.has(id))
    .slice(0, count);
}

/** Adds or removes goals without a scorer until `teamId` has `score`. A goal with a scorer is never removed. */
function setGoalCount(match, events, teamId, score) {
  const goals = events.filter((event) => event.type === 'goal' && event.teamId === teamId);
  if (score >= goals.length) {
    const addedGoalIds = listUnusedGoalIds(events, teamId === match.homeTeamId ? 'home' : 'away', score - goals.length);
    return [...events, ...addedGoalIds.map((id) => createEvent(match, { id, type: 'goal', teamId }))];
  }
  const surplusCount = goals.length - score;
  const removedGoals = goals.filter((goal) => !goal.playerId).slice(-surplusCount);
  if (removedGoals.length < surplusCount) {
    throw new DomainError('score-below-scorers', `score=${score} is below the goals with a scorer of teamId=${teamId}`);
  }
  return events.filter((event) => !removedGoals.includes(event));
}

export function enterFinalScore({ match, events, edit }) {
  requireStatus(match, ['scheduled', 'postponed', 'live', 'finished']);
  requireBothTeams(match);
  const eventsWithHomeGoals = setGoalCount(match, events, match.homeTeamId, edit.homeScore);
  return {
    matchChanges: { status: 'finished' },
    events: setGoalCount(match, eventsWithHomeGoals, match.awayTeamId, edit.awayScore),
  };
}

export function recordForfeit({ match, edit: { status, absentTeamIds } }) {
  requireNoWalkover(match);
  requireBothTeams(match);
  absentTeamIds.forEach((teamId) => requireTeamInMatch(match, teamId));
  const forfeitWinnerId = getForfeitWinnerId(match, absentTeamIds);
  return { matchChanges: { status, forfeitWinnerId, absentTeamIds: [...new Set(absentTeamIds)] } };
}

export function resetMatch({ match, events }) {
  requireNoWalkover(match);
  requireStatus(match, ['live', 'finished', 'forfeit', 'noshow']);
  return { matchChanges: UNPLAYED_FIELDS, events: events.filter((event) => event.isAbandoned) };
}
