import { Buffer } from 'node:buffer';
import { buildBox, buildVideo, openMemoryFile, VIDEO_LOCATION } from '../../../test/videoFiles.js';
import { eraseVideoMetadata } from './eraseVideoMetadata.js';

const MEGABYTE = 1_000_000;
const ANDROID_BOX = buildBox('udta', buildBox('©xyz', VIDEO_LOCATION));
const APPLE_BOX = buildBox(
  'meta',
  buildBox('keys', 'com.apple.quicktime.location.ISO6709'),
  buildBox('ilst', VIDEO_LOCATION),
);

function eraseMetadata(video) {
  eraseVideoMetadata(openMemoryFile(video));
  return video;
}

function buildLargeBox(type, content) {
  const box = buildBox(type, Buffer.alloc(8), content);
  box.writeUInt32BE(1);
  box.writeUInt32BE(box.length, 12);
  return box;
}

test.each([
  ["Android's ©xyz", { movieBoxes: [ANDROID_BOX] }],
  ["Apple's ISO6709 key", { movieBoxes: [APPLE_BOX] }],
  ["3GPP's loci", { movieBoxes: [buildBox('udta', buildBox('loci', VIDEO_LOCATION))] }],
  ['the metadata of a track', { trackBoxes: [APPLE_BOX] }],
  ['XMP', { lastBoxes: [buildBox('uuid', VIDEO_LOCATION)] }],
  ['an old copy in a free box', { lastBoxes: [buildBox('free', ANDROID_BOX)] }],
  ['a box after 64-bit media data', { lastBoxes: [buildLargeBox('mdat', 'samples'), APPLE_BOX] }],
  ['a moov that ends with a QuickTime terminator', { movieBoxes: [ANDROID_BOX, Buffer.alloc(4)] }],
  ['the end of a box larger than one write', { lastBoxes: [buildBox('uuid', Buffer.alloc(MEGABYTE), VIDEO_LOCATION)] }],
])('the location in %s is erased', (_name, boxes) => {
  expect(eraseMetadata(buildVideo(boxes)).includes(VIDEO_LOCATION)).toBe(false);
});

test('a metadata box becomes a free box of the same size, and no other byte changes', () => {
  const expectedVideo = buildVideo({ movieBoxes: [buildBox('free', Buffer.alloc(ANDROID_BOX.length - 8))] });

  expect(eraseMetadata(buildVideo({ movieBoxes: [ANDROID_BOX] }))).toEqual(expectedVideo);
});

test('media data with size=0 extends to the end of the file', () => {
  const mediaData = buildBox('mdat', ANDROID_BOX);
  mediaData.writeUInt32BE(0);

  expect(eraseMetadata(buildVideo({ lastBoxes: [mediaData] }))).toEqual(buildVideo({ lastBoxes: [mediaData] }));
});

test('the media data is not read', () => {
  const file = openMemoryFile(buildVideo({ lastBoxes: [buildBox('mdat', Buffer.alloc(MEGABYTE))] }));

  eraseVideoMetadata(file);

  const readByteCount = file.readBytes.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0);
  expect(readByteCount).toBeLessThan(100);
});

test.each([
  ['a WebM file', Buffer.from('1a45dfa39f4286810142f78101', 'hex')],
  ['a truncated file', buildVideo().subarray(0, -1)],
  ['an empty file', Buffer.alloc(0)],
  ['a box smaller than its header', buildVideo({ lastBoxes: [Buffer.from('\0\0\0\x04mdat')] })],
])('%s is refused with code=media-unreadable', (_name, bytes) => {
  expect(() => eraseMetadata(bytes)).toThrow(expect.objectContaining({ code: 'media-unreadable' }));
});
