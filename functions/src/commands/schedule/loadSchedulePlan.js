import { createHash } from 'node:crypto';
import { planSchedule, requireOpenTournament, requireUsableOptions } from '@cupside/domain';
import { getVenuesRef } from '../../firestore/refs.js';
import { listSlots } from './listSlots.js';

/** `planSchedule` for `params.options`, with a `planHash` that changes whenever the plan or a match's schedule does. */
export async function loadSchedulePlan({ firestore, reader, tournament, params, now }, matches) {
  const { options } = params;
  requireOpenTournament(tournament);
  requireUsableOptions({ tournament, venues: await reader.listDocuments(getVenuesRef(firestore, params)), options });

  const plan = planSchedule({ matches, options, slots: listSlots({ tournament, options, now }) });
  const scheduleVersions = matches.map(({ id, scheduleVersion }) => [id, scheduleVersion]);
  const planHash = createHash('sha256')
    .update(JSON.stringify([plan, scheduleVersions]))
    .digest('hex');
  return { ...plan, planHash };
}
