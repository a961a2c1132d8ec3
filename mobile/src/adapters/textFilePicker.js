import { File } from 'expo-file-system';

// Android providers report a CSV file under any of these types.
const MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
];

export const textFilePicker = {
  /** Resolves to `{ byteCount, readText() }`, or to `null` if the user cancels. */
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: MIME_TYPES });
    return canceled ? null : { byteCount: file.size, readText: () => file.text() };
  },
};
