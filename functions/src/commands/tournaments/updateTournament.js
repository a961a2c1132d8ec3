import { createObjectSchema, idSchema, requireValidTournamentUpdate, tournamentFields } from '@cupside/domain';
import { getMatchesRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { deriveTournamentFields } from './deriveTournamentFields.js';

/** The time zone stays that of the creating phone, so an edit made abroad does not move the dates. */
export const updateTournament = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, ...tournamentFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand({ firestore, transaction, reader, tournament, params }) {
    const { tournamentId: _tournamentId, ...fields } = params;
    const [teamCount, matchCount] = await Promise.all([
      reader.countDocuments(getTeamsRef(firestore, params)),
      reader.countDocuments(getMatchesRef(firestore, params).limit(1)),
    ]);
    requireValidTournamentUpdate({ tournament, fields, teamCount, matchCount });

    transaction.update(getTournamentRef(firestore, params), {
      ...fields,
      ...deriveTournamentFields({ ...fields, timeZone: tournament.timeZone }),
    });
  },
};
