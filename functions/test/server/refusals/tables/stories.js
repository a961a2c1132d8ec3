import { writeStory } from '../../../../../dev/seed/stories.js';
import { MEMBERS_ONLY, ORGANIZERS_ONLY, REGISTERED_USERS_ONLY } from '../roles.js';

const REGISTERED_MEMBERS_ONLY = { ...MEMBERS_ONLY, ...REGISTERED_USERS_ONLY };
const url = 'https://media.example/photo';

export const createStory = {
  buildParams: ({ tournamentId }) => ({
    tournamentId,
    mediaType: 'photo',
    mediaUrl: url,
    previewUrl: url,
  }),
  refusedRoles: { ...REGISTERED_MEMBERS_ONLY, otherCaptain: 'rules-not-accepted' },
};

export const deleteStory = {
  async buildParams({ backend, clients, tournamentId }) {
    const story = await writeStory(backend, clients.organizer, { tournamentId });
    return { tournamentId, storyId: story.id };
  },
  refusedRoles: ORGANIZERS_ONLY,
};

export const discardUploads = { buildParams: () => ({ urls: [url] }), refusedRoles: REGISTERED_USERS_ONLY };

export const listStories = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: REGISTERED_MEMBERS_ONLY,
};

export const removeProfilePhoto = { buildParams: () => ({}), refusedRoles: REGISTERED_USERS_ONLY };

export const submitProfilePhoto = {
  buildParams: () => ({ url }),
  refusedRoles: { ...REGISTERED_USERS_ONLY, pending: 'rules-not-accepted' },
};
