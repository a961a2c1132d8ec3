import { randomUUID } from 'node:crypto';
import { getExpectedState } from '@cupside/domain';
import { buildScheduleOptions } from '../../../../../dev/seed/scheduleOptions.js';
import { ORGANIZERS_ONLY } from '../roles.js';

export const importTeams = {
  buildParams: ({ tournamentId }) => ({
    tournamentId,
    teams: [{ teamId: randomUUID(), isNew: true, name: 'Dockside', players: [] }],
  }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const previewSchedule = {
  buildParams: ({ tournamentId, venueId }) => ({
    tournamentId,
    options: buildScheduleOptions({ venueIds: [venueId] }),
  }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const saveSchedule = {
  buildParams: (fixture) => ({ ...previewSchedule.buildParams(fixture), planHash: 'abc123' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const shiftMatches = {
  buildParams: ({ tournamentId, match }) => ({
    tournamentId,
    shift: { type: 'postpone' },
    targets: [{ matchId: match.id, expected: getExpectedState(match) }],
  }),
  refusedRoles: ORGANIZERS_ONLY,
};
