export const buildProfileTarget = ({ userId }) => ({ targetType: 'profile', targetId: userId });
export const buildTournamentTarget = ({ tournamentId }) => ({ targetType: 'tournament', targetId: tournamentId });
export const buildStoryTarget = ({ id, tournamentId, mediaType }) => ({
  targetType: mediaType,
  targetId: id,
  tournamentId,
});

export function sendReport(client, target, { reason = 'spam', note = '' } = {}) {
  return client.runCommand('createReport', { target, reason, note });
}

export function blockUser(blocker, blocked) {
  return blocker.api.writeDocument({
    path: `users/${blocker.userId}/blocks/${blocked.userId}`,
    fields: { blockerId: blocker.userId, blockedId: blocked.userId, createdAt: Date.now() },
  });
}
