import { captureRef } from 'react-native-view-shot';

export const browserExportFiles = {
  captureImage: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  writeText: async ({ text, mimeType }) => URL.createObjectURL(new Blob([text], { type: mimeType })),
};
