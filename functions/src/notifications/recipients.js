import { FieldPath } from 'firebase-admin/firestore';
import { createReader } from '../firestore/createReader.js';
import { getMembershipsRef, getPreferencesRef, getRosterRef, getTeamsRef, getUserRef } from '../firestore/refs.js';

export const RECIPIENT_PAGE_SIZE = 200;

async function* readPages(query) {
  const firstPageQuery = query.orderBy(FieldPath.documentId()).limit(RECIPIENT_PAGE_SIZE);
  let { docs } = await firstPageQuery.get();
  while (docs.length > 0) {
    yield docs.map((snapshot) => snapshot.data());
    docs = docs.length < RECIPIENT_PAGE_SIZE ? [] : (await firstPageQuery.startAfter(docs.at(-1)).get()).docs;
  }
}

/** Maps each recipient's user id to the team that they play for, or else to their `followedTeamId` if that team exists. */
async function loadTeamIds({ firestore, reader, params }, recipients) {
  const followedTeamIds = [...new Set(recipients.map(({ followedTeamId }) => followedTeamId).filter(Boolean))];
  const [rosterEntries, followedTeams] = await Promise.all([
    reader.findDocuments(recipients.map(({ user }) => getRosterRef(firestore, params).doc(user.playerId))),
    reader.findDocuments(followedTeamIds.map((teamId) => getTeamsRef(firestore, params).doc(teamId))),
  ]);
  const existingTeamIds = followedTeams.filter(Boolean).map(({ id }) => id);
  return new Map(
    recipients.map(({ user, followedTeamId }, index) => [
      user.id,
      rosterEntries[index]?.teamId ?? existingTeamIds.find((teamId) => teamId === followedTeamId),
    ]),
  );
}

/**
 * `documents` are the preferences that have `category` on or, without one, the memberships. Access is read now, because
 * it may have ended since the job was written.
 */
async function loadRecipients({ firestore, params }, documents, category) {
  const reader = createReader(firestore);
  const [users, memberships] = await Promise.all([
    reader.findDocuments(documents.map(({ userId }) => getUserRef(firestore, userId))),
    category
      ? reader.findDocuments(documents.map(({ userId }) => getMembershipsRef(firestore, params).doc(userId)))
      : documents,
  ]);
  const recipients = documents
    .map((document, index) => ({ ...document, user: users[index], membership: memberships[index] }))
    .filter(({ user, membership }) => membership?.state === 'approved' && user && !user.deletedAt && !user.suspendedAt)
    .filter(({ user }) => user.id !== params.actorId);

  const teamIdsByUserId = await loadTeamIds(
    { firestore, reader, params },
    recipients.filter(({ onlyMyTeam }) => onlyMyTeam),
  );
  return recipients.map(({ user }) => ({ user, onlyTeamId: teamIdsByUserId.get(user.id) ?? null }));
}

/**
 * Yields pages of `{ user, onlyTeamId }`: the members who switched `category` on, or all members if it is `null`.
 * `params.actorId`, who caused the notification, is left out.
 */
export async function* readRecipientPages(context, category) {
  const { firestore, params } = context;
  const query = category
    ? getPreferencesRef(firestore, params).where(category, '==', true)
    : getMembershipsRef(firestore, params).where('state', '==', 'approved').select('userId', 'state');
  for await (const documents of readPages(query)) yield loadRecipients(context, documents, category);
}
