import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearImageCaches } from '../../../mobile/src/adapters/clearImageCaches.js';
import { encodePhoto } from '../../../mobile/src/adapters/encodePhoto.js';
import { browserNetwork } from './browserNetwork.js';
import { BrowserShimmer } from './BrowserShimmer.js';
import { browserDateTimePicker } from './browserDateTimePicker.js';
import { browserDeepLinks } from './browserDeepLinks.js';
import { browserExportFiles } from './browserExportFiles.js';
import { browserShareSheet } from './browserShareSheet.js';
import { browserTextFilePicker } from './browserTextFilePicker.js';
import { browserLocation } from './browserLocation.js';
import { browserFileStore } from './browserFileStore.js';
import { browserMediaPicker } from './browserMediaPicker.js';
import { BrowserMap } from './BrowserMap.js';
import { createBrowserNotifier } from './createBrowserNotifier.js';
import { setBrowserAppearance } from './setBrowserAppearance.js';

/** Browser versions of what `createDeviceAdapters` returns. */
export function createBrowserAdapters() {
  return {
    dateTimePicker: browserDateTimePicker,
    deepLinks: browserDeepLinks,
    exportFiles: browserExportFiles,
    shareSheet: browserShareSheet,
    textFilePicker: browserTextFilePicker,
    storage: AsyncStorage,
    network: browserNetwork,
    notifier: createBrowserNotifier(),
    Shimmer: BrowserShimmer,
    location: browserLocation,
    MapView: BrowserMap,
    mediaPicker: browserMediaPicker,
    fileStore: browserFileStore,
    encodePhoto,
    clearImageCaches,
    setNativeAppearance: setBrowserAppearance,
  };
}
