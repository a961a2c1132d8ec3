/** Desktop browsers have no share sheet, so text goes to the clipboard and a file is downloaded. */
export const browserShareSheet = {
  shareText: ({ message }) => navigator.clipboard.writeText(message),
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
