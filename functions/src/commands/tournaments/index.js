export { createTournament } from './createTournament.js';
