/** Taps the bell as `client`; `changes` overrides single preferences. */
export function switchNotificationsOn(client, tournamentId, changes = {}) {
  const { userId } = client;
  return client.api.writeDocument({
    path: `tournaments/${tournamentId}/preferences/${userId}`,
    fields: { userId, tournamentId, reminders: true, goals: true, results: true, onlyMyTeam: false, ...changes },
  });
}
