import {
  applyWithdrawal,
  booleanSchema,
  createListSchema,
  createObjectSchema,
  editMatchParamsSchema,
  idSchema,
  LIMITS,
  requireOpenTournament,
} from '@cupside/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { listLaterRecords, listTeamMatches, writeEditedRecords } from '../../firestore/matchRecords.js';
import { getMatchRecordsRef, getTeamsRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { enqueueWithdrawalNotification } from '../../notifications/enqueueNotifications.js';
import { requireOrganizer } from '../authorization.js';

const expectedVersionSchema = createObjectSchema({
  matchId: idSchema,
  version: editMatchParamsSchema.fields.expected.fields.version,
});

/** The records of the team's matches, and of the bracket matches that those lead to. */
async function listTeamRecords(context) {
  const { firestore, reader, params } = context;
  const matches = await listTeamMatches(context, params);
  const records = await reader.findDocuments(matches.map(({ id }) => getMatchRecordsRef(firestore, params).doc(id)));
  const laterRecords = await Promise.all(records.map(({ match }) => listLaterRecords(context, match)));
  return [...records, ...laterRecords.flat()];
}

export const setTeamWithdrawal = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    teamId: idSchema,
    isWithdrawn: booleanSchema,
    expectedVersions: createListSchema(expectedVersionSchema, LIMITS.matches).default([]),
  }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, commandId, params } = context;
    const teamRef = getTeamsRef(firestore, params).doc(params.teamId);
    requireOpenTournament(tournament);
    await reader.requireDocument(teamRef, 'team-not-found');
    const records = await listTeamRecords(context);

    const recordsById = new Map(records.map((record) => [record.id, record]));
    const changedRecords = applyWithdrawal({ recordsById, commandId, params });
    await writeEditedRecords(context, changedRecords);
    transaction.update(teamRef, {
      isWithdrawn: params.isWithdrawn,
      appliedCommandIds: FieldValue.arrayUnion(commandId),
    });
    if (params.isWithdrawn) enqueueWithdrawalNotification(context, { recordsById, changedRecords });
    enqueueJob(context, 'recomputeStats', { tournamentId: params.tournamentId });
  },
};
