import { DomainError, LIMITS } from '@cupside/domain';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const ERROR_CODES = { camera_unavailable: 'camera-unavailable', permission: 'camera-denied' };
// `compatible` makes iOS convert a video to H.264, which Android phones can play.
const PICKER_OPTIONS = { durationLimit: LIMITS.videoSeconds, assetRepresentationMode: 'compatible' };

/** On iOS the picker never checks this permission, and shows a black viewfinder without it. Android's needs none. */
async function requireCameraPermission() {
  if (Platform.OS !== 'ios') return;
  if ((await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED)
    throw new DomainError('camera-denied', 'the camera permission has status=blocked');
}

export const mediaPicker = {
  /**
   * `source` is `camera` or `library`, and `mediaType` is `photo`, `video` or, for the library, `mixed`. Resolves to the
   * temporary file `{ uri, name, contentType, durationMs }`, or to `null` if the user cancels.
   */
  async pickFile({ source, mediaType }) {
    if (source === 'camera') await requireCameraPermission();
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker({ ...PICKER_OPTIONS, mediaType });
    if (didCancel) return null;
    const asset = assets?.[0];
    if (!asset?.uri) throw new DomainError(ERROR_CODES[errorCode] ?? 'media-unreadable', `errorCode=${errorCode}`);
    return {
      uri: asset.uri,
      name: asset.fileName ?? 'media',
      contentType: asset.type ?? (asset.duration === undefined ? 'image/jpeg' : 'video/mp4'),
      durationMs: asset.duration === undefined ? null : Math.round(asset.duration * 1000),
    };
  },

  /** Resolves to the URI of a temporary image of the video's first frame. */
  extractVideoFrame: async (videoUri) => (await getThumbnailAsync(videoUri, { time: 0 })).uri,

  openSettings: () => Linking.openSettings(),
};
