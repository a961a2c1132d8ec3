import { MINUTE_MS } from '@cupside/domain';
import { writeStory } from '../stories.js';

const STORIES = [
  { login: 'organizer', fileName: 'trophy.jpg', ageMinutes: 1500 },
  { login: 'captain', fileName: 'kickoff.jpg', ageMinutes: 95 },
  { login: 'player', fileName: 'goal.mp4', ageMinutes: 40 },
  { login: 'captain', fileName: 'celebration.jpg', ageMinutes: 12 },
  { login: 'player', fileName: 'flagged.jpg', ageMinutes: 5, moderation: 'pending' },
];

/** Four stories in the league, and one that waits for a moderator. */
export async function seedStories({ services, clients, league: { tournamentId } }) {
  for (const { login, ageMinutes, ...fields } of STORIES) {
    const createdAt = Date.now() - ageMinutes * MINUTE_MS;
    await writeStory(services, clients[login], { tournamentId, createdAt, ...fields });
  }
}
