import { getRosterRole, selectMergedMembership } from '@cupside/domain';
import { prepareMembershipEnd } from '../firestore/endMembership.js';
import { listGuestTournamentIds } from '../firestore/guestRecords.js';
import { prepareLinkRevocation } from '../firestore/links.js';
import { buildMembership } from '../firestore/memberships.js';
import { prepareRosterMerge } from '../firestore/playerMerges.js';
import { getMembershipsRef, getPreferencesRef, getRosterRef, getTournamentRef, getUserRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { deleteUserData } from './deleteUserData.js';

async function readMergeState({ firestore, reader, params }, scope) {
  const { guestId, guestPlayerId, userId } = params;
  const refsByName = {
    user: getUserRef(firestore, userId),
    tournament: getTournamentRef(firestore, scope),
    accountMembership: getMembershipsRef(firestore, scope).doc(userId),
    guestMembership: getMembershipsRef(firestore, scope).doc(guestId),
    accountPreferences: getPreferencesRef(firestore, scope).doc(userId),
    guestPreferences: getPreferencesRef(firestore, scope).doc(guestId),
    guestEntry: getRosterRef(firestore, scope).doc(guestPlayerId),
  };
  const documents = await reader.findDocuments(Object.values(refsByName));
  return Object.fromEntries(Object.keys(refsByName).map((name, index) => [name, documents[index]]));
}

/** `selected` as a membership of `user`. `entry` is the merged roster entry, if the guest had one. */
function buildMergedMembership({ selected, user, entry }) {
  const { tournamentId, state, requestedAt, decidedAt } = selected;
  const keepsRole = state !== 'approved' || selected.role === 'organizer' || !entry;
  const role = keepsRole ? selected.role : getRosterRole(entry);
  return { ...selected, ...buildMembership({ tournamentId, user, role, state }), requestedAt, decidedAt };
}

/** A member who takes over the guest's `removed` state loses what any removed member does. */
async function prepareRemoval(context, membership) {
  const revokeManagedLinks = await prepareLinkRevocation(context, membership);
  const endMembership = await prepareMembershipEnd(context, membership);
  return function writeRemoval() {
    revokeManagedLinks();
    endMembership();
  };
}

/** One transaction, after which the tournament has no document of the guest, so a repeat finds nothing to do. */
async function mergeInTournament(context, scope) {
  const { firestore, transaction, params } = context;
  const state = await readMergeState(context, scope);
  const { user, accountMembership, accountPreferences, guestPreferences, guestEntry } = state;
  // The account was deleted before the merge ran, so the guest's record is anonymized instead.
  if (user.deletedAt) return;
  const selected = selectMergedMembership(state);
  const isMember = selected?.state === 'approved';
  const hasOwnEntry = guestEntry?.userId === params.guestId;
  const rosterMerge = hasOwnEntry ? await prepareRosterMerge(context, { sourceEntry: guestEntry, user }) : null;
  const losesAccess = accountMembership?.state === 'approved' && !isMember;
  const writeRemoval = losesAccess ? await prepareRemoval(context, accountMembership) : null;

  rosterMerge?.writeMerge(isMember ? {} : { teamId: null, captaincyClaim: null });
  writeRemoval?.();
  const membershipsRef = getMembershipsRef(firestore, scope);
  const preferencesRef = getPreferencesRef(firestore, scope);
  if (selected) {
    transaction.set(membershipsRef.doc(user.id), buildMergedMembership({ selected, user, entry: rosterMerge?.entry }));
  }
  if (isMember && guestPreferences && !accountPreferences) {
    transaction.set(preferencesRef.doc(user.id), { ...guestPreferences, userId: user.id });
  }
  transaction.delete(membershipsRef.doc(params.guestId));
  transaction.delete(preferencesRef.doc(params.guestId));
}

/** Moves all that the deleted guest `params.guestId`, with `params.guestPlayerId`, had to the account `params.userId`. */
export async function mergeGuest(context) {
  for (const tournamentId of await listGuestTournamentIds(context, context.params.guestId)) {
    await runInTransaction(context, (transactionContext) => mergeInTournament(transactionContext, { tournamentId }));
  }
  await deleteUserData({ ...context, params: { userId: context.params.guestId } });
}
