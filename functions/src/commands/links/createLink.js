import { randomBytes } from 'node:crypto';
import {
  buildLink,
  createObjectSchema,
  idSchema,
  linkFields,
  requireOpenTournament,
  requireWithinLimit,
} from '@cupside/domain';
import { getActiveLinksQuery } from '../../firestore/links.js';
import { getLinksRef, getTeamsRef } from '../../firestore/refs.js';
import { requireLinkManager } from './requireLinkManager.js';

const TOKEN_BYTE_COUNT = 16;

/** The result is stored in a receipt, so it omits the token. The caller reads that from the link document. */
export const createLink = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, ...linkFields }),
  authorizeCaller: (context) => requireLinkManager(context, context.params.teamId),
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, userId, params, now } = context;
    requireOpenTournament(tournament);
    if (params.teamId)
      await reader.requireDocument(getTeamsRef(firestore, params).doc(params.teamId), 'team-not-found');
    requireWithinLimit('activeLinks', (await reader.countDocuments(getActiveLinksQuery(context, params))) + 1);

    const linkRef = getLinksRef(firestore, params).doc();
    // Hexadecimal, because messaging apps drop a trailing "-" or "_" from a URL.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    transaction.create(linkRef, buildLink({ ...params, id: linkRef.id, token, createdBy: userId, now }));
    return { linkId: linkRef.id };
  },
};
