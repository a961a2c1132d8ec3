export { createStory } from './createStory.js';
export { deleteStory } from './deleteStory.js';
export { discardUploads } from './discardUploads.js';
export { listStories } from './listStories.js';
export { removeProfilePhoto } from './removeProfilePhoto.js';
export { submitProfilePhoto } from './submitProfilePhoto.js';
