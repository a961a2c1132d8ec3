export { findNearbyTournaments } from './findNearbyTournaments.js';
export { getTournamentPreview } from './getTournamentPreview.js';
