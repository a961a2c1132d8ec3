import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNetwork } from './createNetwork.js';
import { Shimmer } from './Shimmer.js';

/** The real device libraries. The release and the debug entry points both pass these in. */
export function createDeviceAdapters() {
  return { storage: AsyncStorage, network: createNetwork(), Shimmer };
}
