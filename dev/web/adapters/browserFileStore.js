const openCache = () => caches.open('cupside-files');
const getCacheKey = (path) => new URL(`/${path}`, window.location.origin).href;

/** Keeps files in the Cache API, which outlives a reload. */
export const browserFileStore = {
  async saveFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(getCacheKey(path), new Response(blob));
  },

  /** The Cache API has no random access, so the file is edited in memory and stored again. */
  async editFile(path, applyEdit) {
    const cache = await openCache();
    const response = await cache.match(getCacheKey(path));
    const bytes = new Uint8Array(await response.arrayBuffer());
    applyEdit({
      byteCount: bytes.length,
      readBytes: (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
      writeBytes: (offset, newBytes) => bytes.set(newBytes, offset),
    });
    await cache.put(getCacheKey(path), new Response(bytes, { headers: response.headers }));
  },

  async findUri(path) {
    const response = await (await openCache()).match(getCacheKey(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,

  async removeDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getCacheKey(`${path}/`)));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
