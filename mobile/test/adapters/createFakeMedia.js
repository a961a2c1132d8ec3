import { buildVideo, openMemoryFile } from '../videoFiles.js';

/** The media adapters, in memory. A test sets what the user picks with `mediaPicker.pickFile.mockResolvedValue`. */
export function createFakeMedia() {
  const urisByPath = new Map();
  return {
    encodePhoto: jest.fn(async (uri) => `${uri}.encoded`),
    mediaPicker: {
      pickFile: jest
        .fn()
        .mockResolvedValue({ uri: 'temporary/goal', name: 'goal.heic', contentType: 'image/heic', durationMs: null }),
      extractVideoFrame: async (uri) => `${uri}.frame`,
    },
    mediaStore: { upload: jest.fn(async ({ name }) => `https://media.example/${name}`) },
    fileStore: {
      listPaths: () => [...urisByPath.keys()],
      saveFile: async (sourceUri, path) => void urisByPath.set(path, `durable/${sourceUri}`),
      editFile: async (_path, applyEdit) => applyEdit(openMemoryFile(buildVideo())),
      findUri: async (path) => urisByPath.get(path) ?? null,
      getByteCount: jest.fn().mockResolvedValue(1000),
      async removeDirectory(directoryPath) {
        for (const path of urisByPath.keys()) if (path.startsWith(`${directoryPath}/`)) urisByPath.delete(path);
      },
    },
  };
}
