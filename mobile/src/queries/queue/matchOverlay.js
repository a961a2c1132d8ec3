import { applyEditCommand, applyQualifiers, applyShiftCommand, applyWithdrawal, DomainError } from '@cupside/domain';
import { listHeldEntries } from '../../offline/listHeldEntries.js';

const RECORD_APPLIERS = {
  confirmQualifiers: applyQualifiers,
  editMatch: applyEditCommand,
  setTeamWithdrawal: applyWithdrawal,
  shiftMatches: applyShiftCommand,
};

export const changesMatchRecords = (entry) => entry.commandName in RECORD_APPLIERS;

/** The records that `entry` changes, by the same domain function that the server runs. */
export function applyEntry({ recordsById, rosterEntries }, { commandName, commandId, params }) {
  return RECORD_APPLIERS[commandName]({ recordsById, rosterEntries, commandId, params });
}

export function isListedInRecords(records, { commandId, params }) {
  const candidates = params.matchId ? records.filter(({ id }) => id === params.matchId) : records;
  return candidates.some((record) => record.appliedCommandIds.includes(commandId));
}

function markAsWaiting(record, serverRecord) {
  const serverEvents = new Set(serverRecord.events);
  return {
    ...record,
    match: { ...record.match, isWaiting: true },
    events: record.events.map((event) => (serverEvents.has(event) ? event : { ...event, isWaiting: true })),
  };
}

/**
 * One tournament's match records with its queued edits applied, and the entries that could not be applied.
 * Changed matches and events are marked `isWaiting`.
 */
export function overlayMatchRecords({ tournamentId, records, rosterEntries, entries }) {
  const recordsById = new Map(records.map((record) => [record.id, record]));

  function tryEntry(entry) {
    if (entry.status === 'refused') return false;
    if (!changesMatchRecords(entry) || isListedInRecords(records, entry)) return true;
    try {
      for (const record of applyEntry({ recordsById, rosterEntries }, entry)) recordsById.set(record.id, record);
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return entry.status === 'sent';
    }
  }

  const tournamentEntries = entries.filter((entry) => entry.tournamentId === tournamentId);
  const heldEntries = listHeldEntries(tournamentEntries, (entry) => !tryEntry(entry));
  return {
    heldEntries,
    records: records.map((record) =>
      recordsById.get(record.id) === record ? record : markAsWaiting(recordsById.get(record.id), record),
    ),
  };
}
