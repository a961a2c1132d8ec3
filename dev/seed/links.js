/** Creates a link as `client`, and returns its document. */
export async function createLink(client, params) {
  const { linkId } = await client.runCommand('createLink', params);
  return client.api.readSource({ path: `tournaments/${params.tournamentId}/links/${linkId}` });
}

export const redeemLink = (client, { token }) => client.runCommand('redeemLink', { token });

export const revokeLink = (client, { tournamentId, id }) =>
  client.runCommand('revokeLink', { tournamentId, linkId: id });

/** No command can set a past expiry, so this writes through the Admin SDK's `firestore`. */
export function expireLink(firestore, { tournamentId, id }) {
  return firestore.doc(`tournaments/${tournamentId}/links/${id}`).update({ expiresAt: Date.now() - 1 });
}
