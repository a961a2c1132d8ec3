import { getDisplayName } from '../accounts/index.js';
import { createMatchRecord } from '../match/index.js';
import { createRosterEntry } from '../tournaments/index.js';

const STATE_PRECEDENCE = ['removed', 'approved', 'pending', 'denied'];

/** An organizer may merge a name-only or a guest's record. `holder` is the entry's user or membership, if any. */
export function isMergeableEntry(entry, holder) {
  if (!entry || entry.mergedIntoPlayerId || entry.isDeleted) return false;
  return !entry.userId || Boolean(holder?.isGuest);
}

/**
 * Returns `record` with the events of `sourcePlayerId` moved to `targetPlayerId` and passed through `transformEvent`.
 * Events keep their `teamId`, the player keeps one appearance, and the match, its versions included, is unchanged.
 */
export function replaceRecordPlayer(record, { sourcePlayerId, targetPlayerId, transformEvent = (event) => event }) {
  const isAppearanceOf = (event, playerId) => event.type === 'appearance' && event.playerId === playerId;
  const hasTargetAppearance = record.events.some((event) => isAppearanceOf(event, targetPlayerId));
  const moveEvent = (event) => ({
    ...event,
    id: event.type === 'appearance' ? `appearance-${targetPlayerId}` : event.id,
    playerId: targetPlayerId,
  });
  const events = record.events
    .filter((event) => !(hasTargetAppearance && isAppearanceOf(event, sourcePlayerId)))
    .map((event) => (event.playerId === sourcePlayerId ? transformEvent(moveEvent(event)) : event));
  return createMatchRecord({ ...record, events });
}

/**
 * The roster entry of `user` after `sourceEntry` is merged into it. If both are on a team, the user's team stays.
 * The source's shirt number and captaincy claim apply to its own team only. `sourceTeam` may be `null`.
 */
export function buildMergedEntry({ sourceEntry, sourceTeam, targetEntry, user }) {
  const keptEntry = targetEntry?.teamId ? targetEntry : sourceEntry;
  const { teamId } = keptEntry;
  const getTeamField = (name) => keptEntry[name] ?? (teamId === sourceEntry.teamId ? sourceEntry[name] : null) ?? null;
  const entry = createRosterEntry({
    tournamentId: sourceEntry.tournamentId,
    playerId: user.playerId,
    userId: user.id,
    name: getDisplayName(user),
    photoUrl: user.photoUrl,
    teamId,
    shirtNumber: getTeamField('shirtNumber'),
  });
  return { ...entry, captaincyClaim: sourceTeam?.captainId === user.id ? null : getTeamField('captaincyClaim') };
}

/**
 * The membership whose state an account has after a guest is merged into it; either may be `null`.
 * The account's wins a tie, and always wins for the owner, who cannot be removed.
 */
export function selectMergedMembership({ tournament, accountMembership, guestMembership }) {
  if (!accountMembership || !guestMembership) return accountMembership ?? guestMembership;
  if (tournament.organizerId === accountMembership.userId) return accountMembership;
  const getPrecedence = ({ state }) => STATE_PRECEDENCE.indexOf(state);
  return getPrecedence(guestMembership) < getPrecedence(accountMembership) ? guestMembership : accountMembership;
}
