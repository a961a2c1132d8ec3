import { DomainError } from '@cupside/domain';
import { listGuestTournamentIds } from '../../firestore/guestRecords.js';
import { getUserRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

/**
 * Starts merging a calling guest into `account`. The guest's ID token and the account's code prove both identities.
 * The phone may be someone else's, so a guest with a record needs `params.mergesGuest`; without it, this returns the
 * refusal that asks for the choice.
 */
export async function mergeCallingGuest(context, account) {
  const { firestore, transaction, reader, userId, params, now } = context;
  const guest = userId && (await reader.findDocument(getUserRef(firestore, userId)));
  if (!guest?.isGuest || guest.suspendedAt || account.suspendedAt || params.mergesGuest === false) return null;

  if (params.mergesGuest === undefined) {
    const { length: tournamentCount } = await listGuestTournamentIds(context, guest.id);
    if (tournamentCount > 0) {
      return new DomainError('merge-choice-required', `guestId=${guest.id} has tournamentCount=${tournamentCount}`, {
        tournamentCount,
      });
    }
  }
  // Deleting the guest first stops them from joining a tournament that the job would miss.
  transaction.set(getUserRef(firestore, guest.id), { id: guest.id, deletedAt: now });
  enqueueJob(context, 'mergeGuest', { guestId: guest.id, guestPlayerId: guest.playerId, userId: account.id });
  return null;
}
