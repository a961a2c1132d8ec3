/** The tournaments in which `guestId` has a membership or a roster entry. */
export async function listGuestTournamentIds({ firestore, reader }, guestId) {
  const documentLists = await Promise.all(
    ['memberships', 'roster'].map((name) =>
      reader.listDocuments(firestore.collectionGroup(name).where('userId', '==', guestId)),
    ),
  );
  return [...new Set(documentLists.flat().map(({ tournamentId }) => tournamentId))];
}
