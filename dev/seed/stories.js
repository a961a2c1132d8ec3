import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getStoriesRef } from '../../functions/src/firestore/refs.js';
import { getMediaClaimRef } from '../../functions/src/media/mediaClaims.js';
import { SAMPLES_DIRECTORY } from '../scripts/directories.js';
import { writeMembership } from './members.js';

const SAMPLE_VIDEO_DURATION_MS = 4000;
const isVideo = (fileName) => fileName.endsWith('.mp4');

export const getSamplePath = (fileName) => path.join(SAMPLES_DIRECTORY, fileName);

/** Uploads a file of `dev/samples` as `client`, and returns its URL. */
export async function uploadSample(client, fileName = 'celebration.jpg') {
  const contentType = isVideo(fileName) ? 'video/mp4' : 'image/jpeg';
  const uri = `data:${contentType};base64,${await readFile(getSamplePath(fileName), 'base64')}`;
  return client.mediaStore.upload({ uri, name: fileName, contentType });
}

/** Uploads a sample and returns the media fields of its story. A video's preview is the photo of the same name. */
export async function uploadStoryMedia(client, fileName = 'celebration.jpg') {
  const mediaUrl = await uploadSample(client, fileName);
  if (!isVideo(fileName)) return { mediaType: 'photo', mediaUrl, previewUrl: mediaUrl, durationMs: null };
  const previewUrl = await uploadSample(client, fileName.replace('.mp4', '.jpg'));
  return { mediaType: 'video', mediaUrl, previewUrl, durationMs: SAMPLE_VIDEO_DURATION_MS };
}

/** Writes a story without the moderation job, so that it keeps the given `moderation` and `createdAt`. */
export async function writeStory({ firestore }, client, { tournamentId, fileName, ...fields }) {
  const story = {
    id: randomUUID(),
    tournamentId,
    authorId: client.userId,
    ...(await uploadStoryMedia(client, fileName)),
    moderation: 'approved',
    createdAt: Date.now(),
    ...fields,
  };
  const batch = firestore.batch().create(getStoriesRef(firestore, story).doc(story.id), story);
  for (const url of [story.mediaUrl, story.previewUrl]) {
    batch.set(getMediaClaimRef(firestore, url), { ownerId: client.userId });
  }
  await batch.commit();
  return story;
}

/** A new registered member who has accepted the community rules. `backend` is the test backend. */
export async function createPostingMember(backend, tournamentId, userFields) {
  const client = await backend.createUserClient({ rulesAcceptedAt: Date.now(), ...userFields });
  await writeMembership(backend, { tournamentId, user: client.user });
  return client;
}
