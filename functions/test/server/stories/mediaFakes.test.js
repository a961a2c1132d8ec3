import { uploadSample } from '../../../../dev/seed/stories.js';
import { describeMediaStoreContract, describeModeratorContract } from '../../contracts/mediaContracts.js';
import { backend } from '../backend.js';

const { mediaStore, moderator } = backend.services;
const client = await backend.createUserClient();
const acceptableUrl = await uploadSample(client, 'celebration.jpg');
const unacceptableUrl = await uploadSample(client, 'flagged.jpg');
const removedUrl = await uploadSample(client);
await mediaStore.remove(removedUrl);

describeMediaStoreContract({
  mediaStore,
  async createUploader() {
    const uploader = await backend.createUserClient();
    return { userId: uploader.userId, upload: uploader.mediaStore.upload };
  },
});

describeModeratorContract({ moderator, acceptableUrl, unacceptableUrl, removedUrl });
