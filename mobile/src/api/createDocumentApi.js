import {
  collection,
  collectionGroup,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { convertToApiError } from './ApiError.js';
import { awaitRequest } from './awaitRequest.js';
import { isDocumentSource } from './isDocumentSource.js';

function buildTarget(firestore, source) {
  if (isDocumentSource(source)) return doc(firestore, source.path);
  return query(
    source.isCollectionGroup ? collectionGroup(firestore, source.path) : collection(firestore, source.path),
    ...(source.filters ?? []).map((filter) => where(...filter)),
    ...(source.order ? [orderBy(...source.order)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

function convertDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}

/** Converts only changed documents, so an unchanged one keeps its identity and its row does not render again. */
function createListConverter() {
  const documents = [];
  return function convertList(snapshot) {
    for (const { oldIndex, newIndex, doc: documentSnapshot } of snapshot.docChanges()) {
      if (oldIndex !== -1) documents.splice(oldIndex, 1);
      if (newIndex !== -1) documents.splice(newIndex, 0, convertDocument(documentSnapshot));
    }
    return [...documents];
  };
}

export function createDocumentApi({ firestore, requestTimeoutMs }) {
  return {
    /** Returns a document, `null` for a missing one, or a list. */
    async readSource(source) {
      const target = buildTarget(firestore, source);
      if (isDocumentSource(source))
        return convertDocument(await awaitRequest(getDocFromServer(target), requestTimeoutMs));
      return (await awaitRequest(getDocsFromServer(target), requestTimeoutMs)).docs.map(convertDocument);
    },

    /** `onData` receives server data only. `onStale` fires when the SDK loses the server; `onError` ends the subscription. */
    subscribeToSource(source, { onData, onStale, onError }) {
      const convertSnapshot = isDocumentSource(source) ? convertDocument : createListConverter();
      return onSnapshot(
        buildTarget(firestore, source),
        { includeMetadataChanges: true },
        (snapshot) => {
          const data = convertSnapshot(snapshot);
          if (snapshot.metadata.fromCache) onStale?.();
          else onData(data);
        },
        (error) => onError(convertToApiError(error)),
      );
    },

    /** Merges `fields` into one of the user's own documents, or deletes it if `fields` is `null`. */
    writeDocument({ path, fields }) {
      const ref = doc(firestore, path);
      return awaitRequest(fields === null ? deleteDoc(ref) : setDoc(ref, fields, { merge: true }), requestTimeoutMs);
    },

    /** Skips the SDK's backoff, which can last a minute after the signal returns. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
