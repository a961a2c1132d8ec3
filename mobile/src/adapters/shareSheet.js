import Share from 'react-native-share';

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export const shareSheet = {
  async shareText({ title, message }) {
    await Share.open({ title, message, failOnCancel: false });
  },
  /** `uri` is a `file://` URI in the cache directory. The receiving app sees that file's own name. */
  async shareFile({ uri, mimeType, fileName, message }) {
    await Share.open({
      url: uri,
      type: mimeType,
      filename: fileName,
      ...(message && { message }),
      failOnCancel: false,
    });
  },
};
