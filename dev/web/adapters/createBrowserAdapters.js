import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserNetwork } from './browserNetwork.js';
import { BrowserShimmer } from './BrowserShimmer.js';
import { browserDateTimePicker } from './browserDateTimePicker.js';
import { browserLocation } from './browserLocation.js';
import { BrowserMap } from './BrowserMap.js';

/** Browser versions of what `createDeviceAdapters` returns. */
export function createBrowserAdapters() {
  return {
    dateTimePicker: browserDateTimePicker,
    storage: AsyncStorage,
    network: browserNetwork,
    Shimmer: BrowserShimmer,
    location: browserLocation,
    MapView: BrowserMap,
  };
}
