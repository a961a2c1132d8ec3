import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserNetwork } from './browserNetwork.js';
import { BrowserShimmer } from './BrowserShimmer.js';
import { browserDateTimePicker } from './browserDateTimePicker.js';

/** Browser versions of what `createDeviceAdapters` returns. */
export function createBrowserAdapters() {
  return {
    dateTimePicker: browserDateTimePicker,
    storage: AsyncStorage,
    network: browserNetwork,
    Shimmer: BrowserShimmer,
  };
}
