import { createObjectSchema, idSchema, scheduleOptionsSchema } from '@cupside/domain';
import { getMatchesRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { loadSchedulePlan } from './loadSchedulePlan.js';

export const previewSchedule = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, options: scheduleOptionsSchema }),
  authorizeCaller: requireOrganizer,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, params } = context;
    return loadSchedulePlan(context, await reader.listDocuments(getMatchesRef(firestore, params)));
  },
};
