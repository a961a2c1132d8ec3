import { applyAssignment, createObjectSchema, DomainError, idSchema, scheduleOptionsSchema } from '@cupside/domain';
import { writeMatchRecord } from '../../firestore/matchRecords.js';
import { getMatchRecordsRef } from '../../firestore/refs.js';
import { enqueueScheduleNotification } from '../../notifications/enqueueNotifications.js';
import { requireOrganizer } from '../authorization.js';
import { loadSchedulePlan } from './loadSchedulePlan.js';

const hasSameSchedule = (match, { kickoff, venueId }) =>
  match.kickoff === kickoff && match.venueId === venueId && match.delayMinutes === 0;

/** Saves the plan that `previewSchedule` answered with `planHash`, or nothing. */
export const saveSchedule = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, options: scheduleOptionsSchema, planHash: idSchema }),
  authorizeCaller: requireOrganizer,
  async executeCommand(context) {
    const { firestore, reader, params } = context;
    const records = await reader.listDocuments(getMatchRecordsRef(firestore, params));
    const matches = records.map((record) => record.match);
    const { assignments, unassignedCount, planHash } = await loadSchedulePlan(context, matches);
    if (planHash !== params.planHash) throw new DomainError('schedule-changed', `planHash=${params.planHash} is stale`);
    if (unassignedCount > 0)
      throw new DomainError('dates-too-short', `unassignedCount=${unassignedCount} matches have no slot`);

    const recordsById = new Map(records.map((record) => [record.id, record]));
    const changes = assignments.filter(
      (assignment) => !hasSameSchedule(recordsById.get(assignment.matchId).match, assignment),
    );
    for (const assignment of changes) {
      const record = recordsById.get(assignment.matchId);
      writeMatchRecord(context, { ...record, match: applyAssignment(record, assignment) });
    }
    enqueueScheduleNotification(
      context,
      changes.map(({ matchId }) => matchId),
    );
    return { matchCount: assignments.length };
  },
};
