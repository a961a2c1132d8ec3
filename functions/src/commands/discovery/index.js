export { getTournamentPreview } from './getTournamentPreview.js';
