import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { useToast } from '../../components/overlay/Toast.js';
import { useSession } from '../session/SessionContext.js';
import { prepareMedia } from './prepareMedia.js';

/** Without a MediaStore, the app offers no upload. */
export function useCanUpload() {
  return Boolean(useAdapters().mediaStore);
}

/** The uploads that the server has not accepted yet, oldest first. */
export function useUploads() {
  const { uploadQueue } = useSession();
  return useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getUploads);
}

/** Both actions take an `uploadId`, and show a failure in a toast. */
export function useUploadActions() {
  const { uploadQueue } = useSession();
  const { showErrorToast } = useToast();
  return {
    retryUpload: (uploadId) => uploadQueue.retryUpload(uploadId).catch(showErrorToast),
    discardUpload: (uploadId) => uploadQueue.discardUpload(uploadId).catch(showErrorToast),
  };
}

/** The local photo or preview frame of `upload`, once it has been located. */
export function useUploadImageUri(upload) {
  const { fileStore } = useAdapters();
  const path = upload?.files.image.path;
  return useQuery({
    queryKey: ['uploadImages', path],
    queryFn: () => fileStore.findUri(path),
    enabled: Boolean(path),
    staleTime: Infinity,
  }).data;
}

/** Returns `pickMedia({ source, mediaType })`, which resolves to the result of `prepareMedia`, or to `null` on cancel. */
export function useMediaPicker(maxSideLength) {
  const adapters = useAdapters();
  return async function pickMedia(request) {
    const file = await adapters.mediaPicker.pickFile(request);
    return file && prepareMedia(adapters, file, maxSideLength);
  };
}

export function useEnqueueUploadMutation() {
  return useMutation({ mutationFn: useSession().uploadQueue.enqueueUpload });
}

export function usePickMediaMutation(maxSideLength) {
  return useMutation({ mutationFn: useMediaPicker(maxSideLength) });
}
