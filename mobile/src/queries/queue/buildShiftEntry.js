import { DomainError, getExpectedState, isShiftable, parseParams, shiftMatchesParamsSchema } from '@cupside/domain';
import { requireQueueableEntry } from './entryGuards.js';
import { getContentKey, getMatchKey, getReopeningKey } from './entryKeys.js';
import { applyEntry } from './matchOverlay.js';

/** `targets` is `[{ matchId }]`. Those that have started or lost their time are left out, as when it is applied again. */
export function buildShiftEntry(localState, { commandId, tournamentId, shift, targets }) {
  const { tournament, recordsById } = localState;
  const matches = targets
    .map(({ matchId }) => recordsById.get(matchId)?.match)
    .filter((match) => match && isShiftable(match));
  if (matches.length === 0) throw new DomainError('nothing-to-shift', `none of ${targets.length} targets is scheduled`);
  const matchKeys = matches.map(({ id }) => getMatchKey(tournamentId, id));
  const entry = {
    commandId,
    commandName: 'shiftMatches',
    tournamentId,
    params: parseParams(shiftMatchesParamsSchema, {
      tournamentId,
      shift,
      targets: matches.map((match) => ({ matchId: match.id, expected: getExpectedState(match) })),
    }),
    label: {
      key: `schedule.shift.${shift.type}.queueLabel`,
      values: { count: matches.length, minutes: shift.minutes },
    },
    names: { tournamentName: tournament?.name },
    resourceKeys: [getContentKey(tournamentId), ...matchKeys],
    dependencyKeys: [getReopeningKey(tournamentId), ...matchKeys],
  };
  requireQueueableEntry(localState, entry);
  applyEntry(localState, entry);
  return entry;
}
