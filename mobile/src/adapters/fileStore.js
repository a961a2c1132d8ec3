import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Files that outlive a restart. A `path` is relative, because iOS moves the app's directory at each update. */
export const fileStore = {
  async saveFile(sourceUri, path) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },

  /** Calls the synchronous `applyEdit` with random access to the file, which is never loaded whole. */
  async editFile(path, applyEdit) {
    const handle = new File(Paths.document, path).open(FileMode.ReadWrite);
    try {
      applyEdit({
        byteCount: handle.size,
        readBytes(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        writeBytes(offset, bytes) {
          handle.offset = offset;
          handle.writeBytes(bytes);
        },
      });
    } finally {
      handle.close();
    }
  },

  /** `null` if the file does not exist. */
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  getByteCount: async (uri) => new File(uri).size,

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
