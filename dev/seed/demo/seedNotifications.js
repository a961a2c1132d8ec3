import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../backend/waitUntil.js';
import { switchNotificationsOn } from '../notifications.js';
import { buildEventEdit, editMatch, listMatches } from '../tournaments.js';

const ANNOUNCEMENT = 'The Riverside Park car park is closed today. Use the one on Mill Road, five minutes’ walk away.';
const JOB_TIMEOUT_MS = 300_000;

/** The captain and the player have the league's bell on, and hear of an announcement, a delay and a live goal. */
export async function seedNotifications({ services, clients: { organizer, captain, player }, league }) {
  const { tournamentId, teams } = league;
  // A job that is still queued from the league's history would notify the new subscribers.
  const jobsQuery = services.firestore.collection('jobs').where('params.tournamentId', '==', tournamentId).limit(1);
  await waitUntil(async () => (await jobsQuery.get()).empty, { timeoutMs: JOB_TIMEOUT_MS, intervalMs: 250 });
  for (const client of [captain, player]) await switchNotificationsOn(client, tournamentId);
  const matches = await listMatches(organizer, tournamentId);
  const liveMatch = matches.find(({ status }) => status === 'live');
  const nextMatch = matches.find(({ status, kickoff }) => status === 'scheduled' && kickoff > Date.now());
  const scorer = teams.find(({ id }) => id === liveMatch.awayTeamId).players.at(-1);

  await organizer.runCommand('postAnnouncement', { tournamentId, announcementId: randomUUID(), text: ANNOUNCEMENT });
  await editMatch(organizer, nextMatch, { type: 'setDelay', delayMinutes: 15 });
  await editMatch(
    organizer,
    liveMatch,
    buildEventEdit({ teamId: liveMatch.awayTeamId, playerId: scorer.playerId, minute: 37 }),
  );
}
