import { DomainError, emailSchema, parseParams } from '@cupside/domain';
import { getUserRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { writeAuditEntry } from './auditLog.js';

/** Grants or revokes the role, and resolves to the user's id. No command calls it: only an operator can. */
export function setModeratorRole({ firestore }, { email, isModerator }) {
  const usersQuery = firestore.collection('users').where('email', '==', parseParams(emailSchema, email));
  return runInTransaction({ firestore, now: Date.now() }, async (context) => {
    const [user] = await context.reader.listDocuments(usersQuery.limit(1));
    if (!user) throw new DomainError('user-not-found', 'no registered user has this email');
    context.transaction.update(getUserRef(firestore, user.id), { isModerator });
    writeAuditEntry(context, {
      moderatorId: null,
      actionName: isModerator ? 'grantModeratorRole' : 'revokeModeratorRole',
      target: { targetType: 'profile', targetId: user.id },
      userId: user.id,
    });
    return user.id;
  });
}
