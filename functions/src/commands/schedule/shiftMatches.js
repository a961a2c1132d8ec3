import { applyShiftCommand, requireOpenTournament, shiftMatchesParamsSchema } from '@cupside/domain';
import { writeMatchRecord } from '../../firestore/matchRecords.js';
import { getMatchRecordsRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { enqueueScheduleNotification } from '../../notifications/enqueueNotifications.js';
import { requireOrganizer } from '../authorization.js';

/** Postpones or delays several matches, all or none, with one notification for each follower. */
export const shiftMatches = {
  paramsSchema: shiftMatchesParamsSchema,
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, reader, tournament, commandId, params } = context;
    const matchIds = params.targets.map(({ matchId }) => matchId);
    const recordRefs = matchIds.map((matchId) => getMatchRecordsRef(firestore, params).doc(matchId));
    const records = (await reader.findDocuments(recordRefs)).filter(Boolean);
    if (records.some((record) => record.appliedCommandIds.includes(commandId))) return;
    requireOpenTournament(tournament);

    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const record of applyShiftCommand({ recordsById, commandId, params })) writeMatchRecord(context, record);
    enqueueScheduleNotification(context, matchIds);
    if (params.shift.type === 'postpone') enqueueJob(context, 'recomputeStats', { tournamentId: tournament.id });
  },
};
