import { LIMITS } from '../limits.js';
import { createTextSchema } from '../schemas/index.js';

export const announcementFields = { text: createTextSchema(LIMITS.noteLength).required() };
