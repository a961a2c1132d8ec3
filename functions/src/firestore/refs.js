// Document paths. `scope` is any object with a `tournamentId`, usually a command's params.
export const getUserRef = (firestore, userId) => firestore.collection('users').doc(userId);
export const getInboxRef = (firestore, userId) => getUserRef(firestore, userId).collection('notifications');
export const getPlayerRef = (firestore, playerId) => firestore.collection('players').doc(playerId);
export const getTournamentRef = (firestore, scope) => firestore.collection('tournaments').doc(scope.tournamentId);

export const getMembershipsRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('memberships');
export const getTeamsRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('teams');
export const getRosterRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('roster');
export const getVenuesRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('venues');
export const getMatchesRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('matches');
export const getMatchRecordsRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('events');
export const getStatsRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('stats');
export const getLinksRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('links');
export const getStoriesRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('stories');
export const getPreferencesRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('preferences');
export const getAnnouncementsRef = (firestore, scope) => getTournamentRef(firestore, scope).collection('announcements');
