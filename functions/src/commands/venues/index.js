export { deleteVenue } from './deleteVenue.js';
export { saveVenue } from './saveVenue.js';
