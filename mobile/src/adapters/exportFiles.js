import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

/** Each method returns the URI of a temporary file for the share sheet. */
export const exportFiles = {
  captureImage: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
  async writeText({ fileName, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};
