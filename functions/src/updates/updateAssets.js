import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

// A Firestore document holds at most 1 MiB.
const CHUNK_SIZE = 900_000;

const getAssetRef = (firestore, hash) => firestore.collection('updateAssets').doc(hash);
const getChunkRef = (assetRef, index) => assetRef.collection('chunks').doc(String(index));

/** Stores a file under its SHA-256 hash, which it returns. The asset document is written last, so it marks a complete upload. */
export async function writeAsset(firestore, { bytes, contentType }) {
  const hash = createHash('sha256').update(bytes).digest('base64url');
  const assetRef = getAssetRef(firestore, hash);
  if ((await assetRef.get()).exists) return hash;

  const gzipBytes = gzipSync(bytes);
  const chunkCount = Math.ceil(gzipBytes.length / CHUNK_SIZE);
  for (let index = 0; index < chunkCount; index += 1) {
    await getChunkRef(assetRef, index).set({ bytes: gzipBytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE) });
  }
  await assetRef.set({ contentType, chunkCount });
  return hash;
}

export async function findAsset(firestore, hash) {
  const assetRef = getAssetRef(firestore, hash);
  const asset = (await assetRef.get()).data();
  if (!asset) return null;
  const chunkRefs = Array.from({ length: asset.chunkCount }, (_, index) => getChunkRef(assetRef, index));
  const chunks = await firestore.getAll(...chunkRefs);
  return { contentType: asset.contentType, gzipBytes: Buffer.concat(chunks.map((chunk) => chunk.get('bytes'))) };
}
