import {
  booleanSchema,
  createObjectSchema,
  getRedemptionOutcome,
  HOUR_MS,
  isLinkActive,
  isOnRoster,
} from '@cupside/domain';
import { string } from 'yup';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getRosterRef, getTeamsRef, getTournamentRef } from '../../firestore/refs.js';
import { runInTransaction } from '../../firestore/runInTransaction.js';
import { submitCaptaincyClaim } from '../../firestore/submitCaptaincyClaim.js';
import { requireActiveUser } from '../authorization.js';
import { applyRedemption, createInvalidLinkError } from './applyRedemption.js';

const MAX_TOKEN_LENGTH = 200;
const ATTEMPTS_PER_USER = { limitName: 'linkAttemptsPerHour', limit: 30, windowMs: HOUR_MS };

/** Has its own transaction, so that a refused attempt counts too. */
function recordAttempt(context) {
  return runInTransaction(context, async (transactionContext) => {
    const recordUse = await checkRateLimit(transactionContext, { ...ATTEMPTS_PER_USER, subject: context.userId });
    recordUse();
  });
}

async function buildResult({ firestore, reader, user }, link) {
  const findTeam = (teamId) => (teamId ? reader.findDocument(getTeamsRef(firestore, link).doc(teamId)) : null);
  const [tournament, entry] = await reader.findDocuments([
    getTournamentRef(firestore, link),
    getRosterRef(firestore, link).doc(user.playerId),
  ]);
  const team = await findTeam(link.teamId);
  return {
    outcome: getRedemptionOutcome({ link, team, entry }),
    tournamentId: tournament.id,
    tournamentName: tournament.name,
    team,
    ownTeam: isOnRoster(entry) ? await findTeam(entry.teamId) : null,
  };
}

/** Idempotent without a receipt: the membership lists the links that its user has redeemed. */
export const redeemLink = {
  paramsSchema: createObjectSchema({
    token: string().strict().max(MAX_TOKEN_LENGTH).required(),
    isRejoining: booleanSchema.optional(),
  }),
  authorizeCaller: requireActiveUser,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, user, params, now } = context;
    await recordAttempt(context);
    const [link] = await reader.listDocuments(
      firestore.collectionGroup('links').where('token', '==', params.token).limit(1),
    );
    if (!link) throw createInvalidLinkError();

    await applyRedemption(context, link);
    // A member can reopen a link after its expiry or revocation, and must gain nothing by it.
    if (link.kind === 'captain' && isLinkActive(link, now))
      await submitCaptaincyClaim(context, { ...link, playerId: user.playerId });
    return buildResult(context, link);
  },
};
