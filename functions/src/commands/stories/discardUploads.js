import { createListSchema, createObjectSchema, mediaUrlSchema } from '@cupside/domain';
import { claimUrls, findUnclaimedFile, releaseUrls } from '../../media/mediaClaims.js';
import { requireRegisteredUser } from '../authorization.js';

const MAX_FILES_PER_STORY = 2;

/** Removes files that the caller uploaded and never posted. Any other URL is ignored. */
export const discardUploads = {
  paramsSchema: createObjectSchema({ urls: createListSchema(mediaUrlSchema, MAX_FILES_PER_STORY) }),
  authorizeCaller: requireRegisteredUser,
  async executeCommand(context) {
    const urls = [];
    for (const url of context.params.urls) {
      if (await findUnclaimedFile(context, url)) urls.push(url);
    }
    claimUrls(context, urls);
    releaseUrls(context, { ownerId: context.userId, urls });
  },
};
