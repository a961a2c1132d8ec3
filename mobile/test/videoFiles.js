import { Buffer } from 'node:buffer';

export const VIDEO_LOCATION = '+51.4800-000.0100/';

/** An MP4 box. Each of `contents` is a string or another box. */
export function buildBox(type, ...contents) {
  const box = Buffer.concat([Buffer.from(`0000${type}`, 'latin1'), ...contents.map((part) => Buffer.from(part))]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The boxes of a video. `movieBoxes` go into `moov`, `trackBoxes` into `trak`, and `lastBoxes` at the end of the file. */
export function buildVideo({ movieBoxes = [], trackBoxes = [], lastBoxes = [buildBox('mdat', 'samples')] } = {}) {
  const track = buildBox('trak', buildBox('tkhd', 'rotation'), ...trackBoxes);
  return Buffer.concat([buildBox('ftyp', 'mp42'), buildBox('moov', track, ...movieBoxes), ...lastBoxes]);
}

/** The file that `fileStore.editFile` passes on, backed by `bytes`. */
export function openMemoryFile(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: jest.fn((offset, byteCount) => bytes.subarray(offset, offset + byteCount)),
    writeBytes: jest.fn((offset, newBytes) => bytes.set(newBytes, offset)),
  };
}
