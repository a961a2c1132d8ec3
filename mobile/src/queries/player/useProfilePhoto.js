import { useMutation } from '@tanstack/react-query';
import { useCommandRunner } from '../core/useCommandMutation.js';
import { useSession } from '../session/SessionContext.js';
import { useMediaPicker, useUploadImageUri, useUploads } from '../upload/uploadQueries.js';

const MAX_SIDE_LENGTH = 720;

/** The user's photo as only they see it: the newest of a queued upload, a pending submission and the approved photo. */
export function useProfilePhoto() {
  const { user, uploadQueue } = useSession();
  const pickMedia = useMediaPicker(MAX_SIDE_LENGTH);
  const runRemoval = useCommandRunner('removeProfilePhoto');
  const upload = useUploads().find(({ kind }) => kind === 'profilePhoto');
  const uploadUri = useUploadImageUri(upload);

  async function replacePhoto(source) {
    const media = await pickMedia({ source, mediaType: 'photo' });
    if (!media) return;
    await uploadQueue.enqueueUpload({ kind: 'profilePhoto', ...media });
    if (upload) await uploadQueue.discardUpload(upload.uploadId);
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: (applyChange) => applyChange() });

  return {
    upload,
    moderation: user.photoSubmission?.moderation,
    photoUri: uploadUri ?? user.photoSubmission?.url ?? user.photoUrl,
    isRemovable: !upload && Boolean(user.photoUrl || user.photoSubmission),
    isPending,
    error,
    replacePhoto: (source) => mutate(() => replacePhoto(source)),
    removePhoto: () => mutate(() => runRemoval({})),
  };
}
