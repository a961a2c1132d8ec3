import { createObjectSchema, idSchema } from '@cupside/domain';
import { getStoriesRef } from '../../firestore/refs.js';
import { removeMedia } from '../../media/mediaDecisions.js';
import { requireActiveUser, requireMember, requireOrganizer } from '../authorization.js';

const getStoryRef = ({ firestore, params }) => getStoriesRef(firestore, params).doc(params.storyId);

/** An author deletes their own story, and an organizer any story. Deleting one that no longer exists succeeds. */
export const deleteStory = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, storyId: idSchema }),
  listPrefetchRefs: (context) => [getStoryRef(context)],
  async authorizeCaller(context) {
    requireActiveUser(context);
    const story = await context.reader.findDocument(getStoryRef(context));
    if (!story) requireMember(context);
    else if (story.authorId !== context.userId) requireOrganizer(context);
  },
  async executeCommand(context) {
    await removeMedia(context, { kind: 'story', ...context.params });
  },
};
