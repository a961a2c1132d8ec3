import { applyTournamentChanges, createObjectSchema, idSchema, requireValidTournamentUpdate } from '@cupside/domain';
import { object } from 'yup';
import { getMatchesRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { deriveTournamentFields } from './deriveTournamentFields.js';

/**
 * `changes` holds only the edited fields, so a queued edit keeps what another organizer changed meanwhile.
 * The time zone stays that of the creating phone, so an edit made abroad does not move the dates.
 */
export const updateTournament = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, changes: object().strict().required() }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand({ firestore, transaction, reader, tournament, params }) {
    const fields = applyTournamentChanges(tournament, params.changes);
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
