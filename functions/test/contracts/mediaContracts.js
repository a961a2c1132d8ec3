import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

const MIN_RANDOM_CHARACTER_COUNT = 22;
const MAX_CLOCK_SKEW_MS = 60_000;

/**
 * What every MediaStore must do; see docs/vendors.md. `mediaStore` is the server's half. `createUploader()` resolves to
 * `{ userId, upload }` for a new signed-in user, where `upload` is the app's half.
 */
export function describeMediaStoreContract({ mediaStore, createUploader }) {
  const bytes = Buffer.from('the bytes of a photo');
  const file = {
    uri: `data:image/jpeg;base64,${bytes.toString('base64')}`,
    name: 'photo.jpg',
    contentType: 'image/jpeg',
  };

  async function uploadAsNewUser() {
    const { userId, upload } = await createUploader();
    return { userId, upload, url: await upload(file) };
  }

  describe('MediaStore contract', () => {
    test('the URL of an upload serves its bytes', async () => {
      const { url } = await uploadAsNewUser();

      assert.deepEqual(Buffer.from(await (await fetch(url)).arrayBuffer()), bytes);
    });

    test('two uploads of one file have URLs that differ in a long segment', async () => {
      const { url, upload } = await uploadAsNewUser();
      const otherSegments = (await upload(file)).split('/');

      const uniqueText = url
        .split('/')
        .filter((segment) => !otherSegments.includes(segment))
        .join('');

      assert.ok(uniqueText.length >= MIN_RANDOM_CHARACTER_COUNT, `uniqueText=${uniqueText} is too short`);
    });

    test('findFile reports the owner, type and size', async () => {
      const { userId, url } = await uploadAsNewUser();

      assert.deepEqual(await mediaStore.findFile(url), {
        ownerId: userId,
        contentType: 'image/jpeg',
        byteCount: bytes.length,
      });
    });

    test('findFile does not know another spelling of a URL', async () => {
      const { url } = await uploadAsNewUser();

      assert.equal(await mediaStore.findFile(`${url}?copy=1`), null);
    });

    test('findFile does not know a foreign URL', async () => {
      assert.equal(await mediaStore.findFile('https://media.example/photo.jpg'), null);
    });

    test('listUrls returns the files of that owner only', async () => {
      const [{ userId, url }] = await Promise.all([uploadAsNewUser(), uploadAsNewUser()]);

      assert.deepEqual(await mediaStore.listUrls(userId), [url]);
    });

    test('listUploads returns a file and its owner only for an interval that holds the upload', async () => {
      const startsAt = Date.now() - MAX_CLOCK_SKEW_MS;
      const { userId, url } = await uploadAsNewUser();
      const endsAt = Date.now() + MAX_CLOCK_SKEW_MS;
      const findUpload = async (interval) =>
        (await mediaStore.listUploads(interval)).find((upload) => upload.url === url);

      assert.deepEqual(await findUpload({ startsAt, endsAt }), { url, ownerId: userId });
      assert.equal(await findUpload({ startsAt: 0, endsAt: startsAt }), undefined);
      assert.equal(await findUpload({ startsAt: endsAt, endsAt: endsAt + 1 }), undefined);
    });

    test('a removed file is no longer served', async () => {
      const { url } = await uploadAsNewUser();

      await mediaStore.remove(url);

      assert.equal((await fetch(url)).ok, false);
    });

    test('removing a file twice succeeds', async () => {
      const { url } = await uploadAsNewUser();
      await mediaStore.remove(url);

      await assert.doesNotReject(mediaStore.remove(url));
    });
  });
}

/** What every Moderator must do. The three URLs are those of an acceptable, an unacceptable and a removed image. */
export function describeModeratorContract({ moderator, acceptableUrl, unacceptableUrl, removedUrl }) {
  describe('Moderator contract', () => {
    test('an acceptable image is approved', async () => {
      assert.equal(await moderator.check(acceptableUrl), 'approved');
    });

    test('an unacceptable image is rejected', async () => {
      assert.equal(await moderator.check(unacceptableUrl), 'rejected');
    });

    test('an image that cannot be read gives an error instead of a verdict', async () => {
      await assert.rejects(moderator.check(removedUrl));
    });
  });
}
