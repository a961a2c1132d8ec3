export { createTournament } from './createTournament.js';
export { setTournamentStatus } from './setTournamentStatus.js';
export { updateTournament } from './updateTournament.js';
