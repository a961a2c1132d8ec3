import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../../../dev/backend/waitUntil.js';
import { registerAccount } from '../../../../dev/seed/accounts.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { blockUser, buildProfileTarget, sendReport } from '../../../../dev/seed/moderation.js';
import { switchNotificationsOn } from '../../../../dev/seed/notifications.js';
import { uploadSample, uploadStoryMedia } from '../../../../dev/seed/stories.js';
import { addFollower, buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { createWebSession } from '../../../src/web/webSessions.js';

const createUniqueWord = () => `Z${randomUUID().replaceAll('-', '').slice(0, 12)}`;

/** The user captains a team, and has scored as themselves and as a name-only player who was merged into them. */
async function playInLeague({ client, peer, names }) {
  const league = await createTournament(peer, { teamCount: 2 });
  const { tournamentId } = league;
  const teamId = league.teams[0].id;
  const nameOnlyPlayerId = randomUUID();
  await peer.runCommand('addPlayer', { tournamentId, teamId, playerId: nameOnlyPlayerId, name: names.lastName });
  await redeemLink(client, await createLink(peer, { tournamentId, teamId, kind: 'captain' }));
  const teamLink = await createLink(client, { tournamentId, teamId, kind: 'team' });
  await switchNotificationsOn(client, tournamentId);

  const { playerId } = client.user;
  await peer.runCommand('setBanRules', { tournamentId, banRules: { redCardBanLength: 1, yellowCardLimit: 0 } });
  await editMatch(
    peer,
    league.matches[0],
    { type: 'start', startedAt: Date.now() },
    buildEventEdit({ teamId, playerId }),
    buildEventEdit({ teamId, playerId: nameOnlyPlayerId }),
    buildEventEdit({ type: 'yellow', teamId, playerId, note: `${names.lastName} argued` }),
    buildEventEdit({ type: 'red', teamId, playerId }),
    { type: 'finish' },
  );
  await peer.runCommand('mergePlayer', { tournamentId, userId: client.userId, playerId: nameOnlyPlayerId });
  return { tournamentId, teamId, teamLink };
}

async function ownTournaments({ client, peer, names }) {
  const shared = await createTournament(client, { teamCount: 0, hasFixtures: false });
  const solo = await createTournament(client, { teamCount: 0, hasFixtures: false });
  for (const { tournamentId } of [shared, solo]) await addFollower(client, peer, tournamentId);
  await client.runCommand('promoteMember', { tournamentId: shared.tournamentId, userId: peer.userId });
  await client.runCommand('postAnnouncement', {
    tournamentId: solo.tournamentId,
    announcementId: randomUUID(),
    text: `Ask for ${names.firstName}`,
  });
  return { sharedTournamentId: shared.tournamentId, soloTournamentId: solo.tournamentId };
}

/** Returns the URLs of a story, a profile photo and an upload that was never posted. */
async function postMedia({ client }, tournamentId) {
  const storyId = randomUUID();
  const story = await uploadStoryMedia(client);
  const photoUrl = await uploadSample(client);
  await client.runCommand('acceptCommunityRules', {});
  await client.runCommand('createStory', { tournamentId, ...story }, storyId);
  await client.runCommand('submitProfilePhoto', { url: photoUrl });
  await client.api.writeDocument({
    path: `users/${client.userId}/storyViews/${storyId}`,
    fields: { storyId, tournamentId, userId: client.userId, viewedAt: Date.now() },
  });
  return [story.mediaUrl, photoUrl, await uploadSample(client)];
}

async function reportAndBlock(reporter, reported, note) {
  await sendReport(reporter, buildProfileTarget(reported), { reason: 'other', note });
  await blockUser(reporter, reported);
}

/** A user who has used every feature, and their `peer`. `personalValues` are unique, and must not outlive the account. */
export async function createActiveUser(backend) {
  const names = { firstName: createUniqueWord(), lastName: createUniqueWord() };
  const email = `${randomUUID()}@example.com`;
  const pushToken = randomUUID();
  const client = await registerAccount(backend.environment, { email, ...names }, backend.createSignedOutClient());
  const peer = await backend.createUserClient();
  const users = { client, peer, names };

  await client.runCommand('registerPushToken', { token: pushToken });
  const league = await playInLeague(users);
  const owned = await ownTournaments(users);
  const mediaUrls = await postMedia(users, league.tournamentId);
  const requested = await createTournament(peer, { teamCount: 0, hasFixtures: false });
  await client.runCommand('requestAccess', { tournamentId: requested.tournamentId });
  await reportAndBlock(client, peer, `Reported by ${names.firstName}`);
  await reportAndBlock(peer, client, `${names.lastName} was rude`);
  await createWebSession(backend.firestore, { userId: client.userId, now: Date.now() });

  await backend.waitForJobs({ tournamentId: league.tournamentId });
  // The announcement's job names the user as its `actorId`, so a scan for the user id would find it.
  await backend.waitForJobs({ actorId: client.userId });
  await waitUntil(async () => (await backend.readDocument(`users/${client.userId}`)).photoUrl);
  await backend.waitForJobs({ userId: client.userId });
  const personalValues = [names.firstName, names.lastName, email, pushToken, ...mediaUrls];
  return { client, peer, league, ...owned, mediaUrls, personalValues };
}
