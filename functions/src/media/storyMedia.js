import { getStoriesRef } from '../firestore/refs.js';
import { releaseUrls } from './mediaClaims.js';

const getStoryRef = ({ firestore }, target) => getStoriesRef(firestore, target).doc(target.storyId);
const findStory = (context, target) => context.reader.findDocument(getStoryRef(context, target));

function releaseFiles(context, story) {
  releaseUrls(context, { ownerId: story.authorId, urls: [story.mediaUrl, story.previewUrl] });
}

/**
 * `T/stories/{storyId}` is `{ id, tournamentId, authorId, mediaType, mediaUrl, previewUrl, durationMs, moderation,
 * createdAt }`. A photo is its own preview and has `durationMs: null`. A rejected story has no URLs.
 */
export const storyMedia = {
  async findPendingPreviewUrl(context, target) {
    const story = await findStory(context, target);
    return story?.moderation === 'pending' ? story.previewUrl : null;
  },

  async approveMedia(context, target) {
    const story = await findStory(context, target);
    if (story?.moderation !== 'pending') return false;
    context.transaction.update(getStoryRef(context, target), { moderation: 'approved' });
    return true;
  },

  async rejectMedia(context, target) {
    const story = await findStory(context, target);
    if (!story || story.moderation === 'rejected') return false;
    context.transaction.update(getStoryRef(context, target), {
      moderation: 'rejected',
      mediaUrl: null,
      previewUrl: null,
    });
    releaseFiles(context, story);
    return true;
  },

  async removeMedia(context, target) {
    const story = await findStory(context, target);
    if (!story) return false;
    context.transaction.delete(getStoryRef(context, target));
    releaseFiles(context, story);
    return true;
  },
};
