import { Image } from 'expo-image';

export async function clearImageCaches() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
