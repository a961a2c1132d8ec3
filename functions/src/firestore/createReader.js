import { DomainError } from '@cupside/domain';

/**
 * Reads plain data through a transaction, or through `firestore` outside one.
 * Documents are fetched once per reader, so `prefetchDocuments` turns later reads into one round trip.
 */
export function createReader(firestore, transaction = null) {
  const dataByPath = new Map();
  let lastReadTime;

  async function prefetchDocuments(refs) {
    const missingRefs = refs.filter((ref) => !dataByPath.has(ref.path));
    if (missingRefs.length === 0) return;
    for (const snapshot of await (transaction ?? firestore).getAll(...missingRefs)) {
      dataByPath.set(snapshot.ref.path, snapshot.data() ?? null);
      lastReadTime = snapshot.readTime;
    }
  }

  async function findDocuments(refs) {
    await prefetchDocuments(refs);
    return refs.map((ref) => dataByPath.get(ref.path));
  }

  async function findDocument(ref) {
    const [data] = await findDocuments([ref]);
    return data;
  }

  const getSnapshot = (query) => (transaction ? transaction.get(query) : query.get());

  return {
    prefetchDocuments,
    findDocument,
    findDocuments,
    /** The server time of the last document fetch. */
    getReadTime: () => lastReadTime,
    async requireDocument(ref, errorCode) {
      const data = await findDocument(ref);
      if (!data) throw new DomainError(errorCode, `path=${ref.path} does not exist`);
      return data;
    },
    async listDocuments(query) {
      return (await getSnapshot(query)).docs.map((snapshot) => snapshot.data());
    },
    async countDocuments(query) {
      return (await getSnapshot(query.count())).data().count;
    },
  };
}
