export { editMatch } from './editMatch.js';
