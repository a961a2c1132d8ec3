import { DomainError } from '@cupside/domain';

// An MP4, QuickTime or 3GP file is a tree of boxes. A box starts with its 32-bit size and a 4-character type.
const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
const TYPE_OFFSET = 4;
const SIZE_TO_END_OF_PARENT = 0;
const SIZE_IN_LARGE_HEADER = 1;
const MAX_WRITE_BYTE_COUNT = 64 * 1024;

const CONTAINER_TYPES = new Set(['moov', 'trak', 'mdia', 'moof', 'traf']);
// `udta` holds Android's `©xyz` and 3GPP's `loci`, `meta` holds Apple's `com.apple.quicktime.location.ISO6709`, and
// `uuid` holds XMP. An editor can leave an old copy of any of them in `free` or `skip`. Decoding needs none of them:
// the rotation is in `tkhd`.
const METADATA_TYPES = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);
const FREE_TYPE_BYTES = Uint8Array.from('free', (character) => character.charCodeAt(0));

function readBox(file, offset, parentEnd) {
  const bytes = file.readBytes(offset, LARGE_HEADER_BYTE_COUNT);
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const type = String.fromCharCode(...bytes.subarray(TYPE_OFFSET, HEADER_BYTE_COUNT));
  let size = header.getUint32(0);
  let contentOffset = offset + HEADER_BYTE_COUNT;
  if (size === SIZE_TO_END_OF_PARENT) {
    size = parentEnd - offset;
  } else if (size === SIZE_IN_LARGE_HEADER && bytes.length === LARGE_HEADER_BYTE_COUNT) {
    size = header.getUint32(8) * 2 ** 32 + header.getUint32(12);
    contentOffset = offset + LARGE_HEADER_BYTE_COUNT;
  }
  const end = offset + size;
  if (end < contentOffset || end > parentEnd) {
    throw new DomainError('media-unreadable', `the box at offset=${offset} has an invalid size=${size}`);
  }
  return { type, offset, contentOffset, end };
}

/** The boxes between two offsets, and the descendants of those in `CONTAINER_TYPES`. */
function listBoxes(file, startOffset, endOffset) {
  const boxes = [];
  let offset = startOffset;
  // QuickTime can end a container with four zero bytes, which are not a box.
  while (offset + HEADER_BYTE_COUNT <= endOffset) {
    const box = readBox(file, offset, endOffset);
    boxes.push(box);
    if (CONTAINER_TYPES.has(box.type)) boxes.push(...listBoxes(file, box.contentOffset, box.end));
    offset = box.end;
  }
  return boxes;
}

function eraseBox(file, box) {
  file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE_BYTES);
  for (let offset = box.contentOffset; offset < box.end; offset += MAX_WRITE_BYTE_COUNT) {
    file.writeBytes(offset, new Uint8Array(Math.min(MAX_WRITE_BYTE_COUNT, box.end - offset)));
  }
}

/**
 * Overwrites each metadata box of `file`, from `fileStore.editFile`, with a zeroed `free` box of the same size. Only box
 * headers are read, and no sample offset changes. Throws for any other format, whose location could not be erased.
 */
export function eraseVideoMetadata(file) {
  const boxes = listBoxes(file, 0, file.byteCount);
  if (!boxes.some(({ type }) => type === 'trak')) {
    throw new DomainError('media-unreadable', `the file of byteCount=${file.byteCount} has no box of type=trak`);
  }
  for (const box of boxes.filter(({ type }) => METADATA_TYPES.has(type))) eraseBox(file, box);
}
