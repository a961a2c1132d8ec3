import { buildEditParams } from '../../../../../dev/seed/tournaments.js';
import { ORGANIZERS_ONLY } from '../roles.js';

export const editMatch = {
  buildParams: ({ match }) => buildEditParams(match, { type: 'start', startedAt: Date.now() }),
  refusedRoles: ORGANIZERS_ONLY,
};
