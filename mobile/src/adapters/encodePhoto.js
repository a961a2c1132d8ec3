import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Resolves to the URI of a temporary JPEG whose sides are at most `maxSideLength` pixels. It is drawn from the decoded
 * pixels even when it needs no resizing, so no metadata of the original, such as its GPS position, remains.
 */
export async function encodePhoto(uri, maxSideLength) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    const scale = maxSideLength / Math.max(width, height);
    if (scale < 1) {
      image.release();
      image = await context
        .resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) })
        .renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}
