import { randomUUID } from 'node:crypto';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { dispatchCommand } from '../../../src/commands/dispatchCommand.js';
import { backend } from '../backend.js';

// Each test file runs in its own process, so each has its own organizer and tournament.
export const organizer = await backend.createUserClient();
export const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
export const tournamentPath = `tournaments/${tournamentId}`;

export const readDocument = (collectionName, id) => backend.readDocument(`${tournamentPath}/${collectionName}/${id}`);
export const readEntry = (client) => readDocument('roster', client.user.playerId);
export const readMembership = (client) => readDocument('memberships', client.userId);
export const createAccessLink = () => createLink(organizer, { tournamentId, kind: 'access' });

/** Adds a team to the shared tournament, and returns its link of `kind`. */
export async function createTeamWithLink(kind) {
  const teamId = randomUUID();
  await organizer.runCommand('addTeam', { tournamentId, teamId, name: teamId });
  return createLink(organizer, { tournamentId, teamId, kind });
}

export async function joinByLink(link) {
  const client = await backend.createUserClient();
  await redeemLink(client, link);
  return client;
}

/** Runs the command in this process, because the Functions emulator starts a worker for each concurrent request. */
export function redeemInProcess({ userId }, { token }) {
  const envelope = { commandId: randomUUID(), commandName: 'redeemLink', params: { token } };
  return dispatchCommand(backend.services, { envelope, userId, now: Date.now() });
}
