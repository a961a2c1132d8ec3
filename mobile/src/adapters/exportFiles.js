import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

function writeCacheFile({ fileName, content, encoding }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

/** Each method returns the URI of a temporary file for the share sheet. */
export const exportFiles = {
  /** On Android the library's own file can be in the external cache, which the share sheet's provider cannot read. */
  async captureImage(viewRef, { fileName }) {
    const content = await captureRef(viewRef, { format: 'png', result: 'base64' });
    return writeCacheFile({ fileName, content, encoding: 'base64' });
  },
  writeText: async ({ fileName, text }) => writeCacheFile({ fileName, content: text, encoding: 'utf8' }),
};
