import {
  applyEditCommand,
  DomainError,
  editMatchParamsSchema,
  hasResult,
  isScheduleOnlyEdit,
  listEditPlayerIds,
  requireOpenTournament,
} from '@cupside/domain';
import { listLaterRecords, writeEditedRecords } from '../../firestore/matchRecords.js';
import { getMatchRecordsRef, getRosterRef, getVenuesRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { enqueueEditNotification } from '../../notifications/enqueueNotifications.js';
import { requireOrganizer } from '../authorization.js';
import { prepareStandingsRefresh } from './prepareStandingsRefresh.js';
import { requireNoForeignPlayer } from './requireNoForeignPlayer.js';

const affectsStats = (edit) => !isScheduleOnlyEdit(edit) && edit.type !== 'setClock';
const getRecordRef = ({ firestore, params }) => getMatchRecordsRef(firestore, params).doc(params.matchId);
const listRosterRefs = ({ firestore, params }, playerIds) =>
  playerIds.map((playerId) => getRosterRef(firestore, params).doc(playerId));

/** The entries of `playerIds`, and those that they were merged into. */
async function listRosterEntries(context, playerIds) {
  if (playerIds.length === 0) return [];
  const entries = (await context.reader.findDocuments(listRosterRefs(context, playerIds))).filter(Boolean);
  const mergeTargetIds = entries.map((entry) => entry.mergedIntoPlayerId).filter(Boolean);
  return [...entries, ...(await listRosterEntries(context, mergeTargetIds))];
}

async function requireVenue({ firestore, reader, params }, match) {
  const { venueId } = params.edit;
  if (!venueId || venueId === match.venueId) return;
  const venue = await reader.findDocument(getVenuesRef(firestore, params).doc(venueId));
  if (!venue || venue.isDeleted) throw new DomainError('venue-not-found', `venueId=${venueId} does not exist`);
}

export const editMatch = {
  paramsSchema: editMatchParamsSchema,
  authorizeCaller: requireOrganizer,
  isQueued: true,
  listPrefetchRefs: (context) => [
    getRecordRef(context),
    ...listRosterRefs(context, listEditPlayerIds(context.params.edit)),
  ],
  async executeCommand(context) {
    const { reader, tournament, commandId, params } = context;
    const record = await reader.requireDocument(getRecordRef(context), 'match-not-found');
    if (record.appliedCommandIds.includes(commandId)) return;
    requireOpenTournament(tournament);
    await requireVenue(context, record.match);
    const records = [record, ...(await listLaterRecords(context, record.match))];
    const rosterEntries = await listRosterEntries(context, listEditPlayerIds(params.edit));
    await requireNoForeignPlayer(context, { record, rosterEntries });

    const recordsById = new Map(records.map((candidate) => [candidate.id, candidate]));
    const changedRecords = applyEditCommand({ recordsById, rosterEntries, commandId, params });
    const [editedRecord] = changedRecords;
    await writeEditedRecords(context, changedRecords);
    enqueueEditNotification(context, { previousMatch: record.match, match: editedRecord.match });
    if (!affectsStats(params.edit)) return;
    enqueueJob(context, 'recomputeStats', { tournamentId: params.tournamentId });
    if (hasResult(record.match) || hasResult(editedRecord.match)) {
      context.runAfterCommit(prepareStandingsRefresh(context, editedRecord));
    }
  },
};
