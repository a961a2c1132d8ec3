import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearImageCaches } from './clearImageCaches.js';
import { createNetwork } from './createNetwork.js';
import { createNotifier } from './createNotifier.js';
import { Shimmer } from './Shimmer.js';
import { dateTimePicker } from './dateTimePicker.js';
import { deepLinks } from './deepLinks.js';
import { deviceLocation } from './deviceLocation.js';
import { exportFiles } from './exportFiles.js';
import { encodePhoto } from './encodePhoto.js';
import { fileStore } from './fileStore.js';
import { GoogleMap } from './GoogleMap.js';
import { mediaPicker } from './mediaPicker.js';
import { setNativeAppearance } from './setNativeAppearance.js';
import { shareSheet } from './shareSheet.js';
import { textFilePicker } from './textFilePicker.js';

/** The real device libraries. The release and the debug entry points both pass these in. */
export function createDeviceAdapters() {
  return {
    dateTimePicker,
    deepLinks,
    exportFiles,
    shareSheet,
    textFilePicker,
    storage: AsyncStorage,
    network: createNetwork(),
    notifier: createNotifier(),
    Shimmer,
    location: deviceLocation,
    MapView: GoogleMap,
    mediaPicker,
    fileStore,
    encodePhoto,
    clearImageCaches,
    setNativeAppearance,
  };
}
