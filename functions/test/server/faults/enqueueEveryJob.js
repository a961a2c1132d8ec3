import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { recordHomeGoals, writeMembership } from '../../../../dev/seed/members.js';
import { switchNotificationsOn } from '../../../../dev/seed/notifications.js';
import { uploadStoryMedia, writeStory } from '../../../../dev/seed/stories.js';
import { createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { enqueueDueReminders } from '../../../src/scheduled/enqueueDueReminders.js';

const KICKOFF_LEAD_MS = 10 * 60_000;

async function postAndDeleteStories(backend, author, tournamentId) {
  await author.runCommand('createStory', { tournamentId, ...(await uploadStoryMedia(author)) });
  const video = await writeStory(backend, author, { tournamentId, fileName: 'goal.mp4' });
  await author.runCommand('deleteStory', { tournamentId, storyId: video.id });
}

async function signIn({ sentMails }, guest, params) {
  await guest.runCommand('sendSignInCode', { email: params.email });
  const [code] = sentMails.at(-1).subject.match(/\d{6}/);
  await guest.runCommand('verifySignInCode', { ...params, code });
}

/** Plays through a league on an isolated backend, which leaves at least one job of every kind waiting. */
export async function enqueueEveryJob(backend) {
  const [organizer, follower, mergedMember, deletedPlayer, guestAccount] = await Promise.all(
    Array.from({ length: 5 }, () => backend.createUserClient({ rulesAcceptedAt: Date.now() })),
  );
  const [guest, claimant] = [await backend.createGuestClient(), await backend.createGuestClient()];
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 3, playersPerTeam: 1 });
  const team = teams.find(({ id }) => id === matches[0].homeTeamId);
  const { playerId } = team.players[0];
  for (const { user } of [follower, mergedMember, guestAccount]) await writeMembership(backend, { tournamentId, user });
  for (const [shirtNumber, { user }] of [deletedPlayer, guest].entries()) {
    await addRosterUser(backend, { tournamentId, teamId: team.id, user, shirtNumber });
  }
  await switchNotificationsOn(follower, tournamentId);

  await recordHomeGoals(organizer, matches[0], [playerId, deletedPlayer.user.playerId, guest.user.playerId]);
  await editMatch(organizer, matches[0], { type: 'finish' });
  await editMatch(organizer, matches[1], { type: 'setSchedule', kickoff: Date.now() + KICKOFF_LEAD_MS, venueId: null });
  await enqueueDueReminders(backend.services, Date.now());
  await organizer.runCommand('setTeamWithdrawal', { tournamentId, teamId: matches[0].awayTeamId, isWithdrawn: true });
  await organizer.runCommand('postAnnouncement', { tournamentId, announcementId: 'kits', text: 'Bring both kits.' });
  await postAndDeleteStories(backend, follower, tournamentId);

  await organizer.runCommand('mergePlayer', { tournamentId, playerId, userId: mergedMember.userId });
  for (const firstName of ['Maya', 'Noor'])
    await mergedMember.runCommand('updateProfile', { firstName, lastName: 'Ito' });
  await deletedPlayer.runCommand('deleteAccount', {});
  await signIn(backend, guest, { email: guestAccount.user.email, mergesGuest: true });

  await redeemLink(claimant, await createLink(organizer, { tournamentId, teamId: team.id, kind: 'captain' }));
  await signIn(backend, claimant, { email: 'ana@example.com', names: { firstName: 'Ana', lastName: 'Reis' } });
}
