import { DomainError } from '../DomainError.js';
import { createObjectSchema, parseParams } from '../schemas/index.js';
import { tournamentFields } from './tournamentSchemas.js';
import { isTournamentOpen, requireOpenTournament } from './tournamentStatus.js';

export const STATUS_TRANSITIONS = ['finish', 'reopen', 'cancel'];

const tournamentSchema = createObjectSchema(tournamentFields);

export function getEditableFields(tournament) {
  return Object.fromEntries(Object.keys(tournamentFields).map((name) => [name, tournament[name]]));
}

/** The editable fields of `tournament` with `changes` applied. They are validated together, as `endDate` needs `startDate`. */
export function applyTournamentChanges(tournament, changes) {
  return parseParams(tournamentSchema, { ...getEditableFields(tournament), ...changes });
}

export function requireValidTournamentUpdate({ tournament, fields, teamCount, matchCount }) {
  requireOpenTournament(tournament);
  if (matchCount > 0 && fields.format !== tournament.format) {
    throw new DomainError('format-locked', `format=${tournament.format} is fixed by matchCount=${matchCount}`, {
      field: 'format',
    });
  }
  if (fields.maxTeams < teamCount) {
    throw new DomainError('max-teams-too-small', `maxTeams=${fields.maxTeams} is below teamCount=${teamCount}`, {
      field: 'maxTeams',
      count: teamCount,
    });
  }
}

/** Only the owner cancels a tournament, or undoes that. */
export function isOwnerTransition({ tournament, transition }) {
  return transition === 'cancel' || (transition === 'reopen' && tournament.status === 'cancelled');
}

function getNextStatus({ tournament, transition, matches }) {
  if (transition === 'reopen') return matches.length > 0 ? 'active' : 'draft';
  const nextStatus = transition === 'finish' ? 'finished' : 'cancelled';
  if (tournament.status === nextStatus) return nextStatus;

  requireOpenTournament(tournament);
  if (transition === 'finish' && matches.length === 0) {
    throw new DomainError('nothing-to-finish', `tournamentId=${tournament.id} has no matches`);
  }
  // A closed tournament refuses match edits, so a live match could never end.
  const liveCount = matches.filter((match) => match.status === 'live').length;
  if (liveCount > 0) {
    throw new DomainError('live-matches-remain', `tournamentId=${tournament.id} has liveCount=${liveCount}`, {
      count: liveCount,
    });
  }
  return nextStatus;
}

/** The `{ status, isListed }` that `transition` gives `tournament`. */
export function getStatusChanges({ tournament, transition, matches }) {
  const status = getNextStatus({ tournament, transition, matches });
  return { status, isListed: isTournamentOpen({ status }) && !tournament.isHidden };
}
