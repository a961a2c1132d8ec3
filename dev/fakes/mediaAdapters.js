async function requestMediaRouter({ devServerUrl }, path, query, options) {
  const response = await fetch(`${devServerUrl}/media/${path}?${new URLSearchParams(query)}`, options);
  if (!response.ok) throw new Error(`path=/media/${path} answered with status=${response.status}`);
  return response.json();
}

const fetchBytes = async (uri) => (await fetch(uri)).arrayBuffer();

/** The app's half of the fake MediaStore. `auth` is the client SDK's, and `readBytes(uri)` reads a local file. */
export function createAppMediaStore(environment, { auth, readBytes = fetchBytes }) {
  return {
    async upload({ uri, name, contentType }, { onProgress } = {}) {
      const url = await requestMediaRouter(
        environment,
        'files',
        { name, type: contentType },
        {
          method: 'POST',
          headers: { 'Content-Type': contentType, 'X-Id-Token': await auth.currentUser.getIdToken() },
          body: await readBytes(uri),
        },
      );
      onProgress?.(1);
      return url;
    },
  };
}

/** The server's half of the fake MediaStore. */
export function createServerMediaStore(environment) {
  return {
    findFile: (url) => requestMediaRouter(environment, 'description', { url }),
    listUrls: (ownerId) => requestMediaRouter(environment, 'urls', { ownerId }),
    listUploads: ({ startsAt, endsAt }) => requestMediaRouter(environment, 'uploads', { startsAt, endsAt }),
    remove: (url) => requestMediaRouter(environment, 'files', { url }, { method: 'DELETE' }),
  };
}

/** Rejects a file named `flagged`, whatever its extension, and approves any other. */
export function createFakeModerator(environment) {
  return { check: (previewUrl) => requestMediaRouter(environment, 'verdict', { url: previewUrl }) };
}
