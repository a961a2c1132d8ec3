import { ApiError, NETWORK_ERROR_CODE } from '../src/api/ApiError.js';
import { isDocumentSource } from '../src/api/isDocumentSource.js';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>': (actual, expected) => actual !== null && actual > expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

function selectDocuments(documentsByPath, source) {
  if (isDocumentSource(source)) return documentsByPath.get(source.path) ?? null;
  const isInCollection = (segments) =>
    (source.isCollectionGroup ? segments.at(-2) : segments.slice(0, -1).join('/')) === source.path;
  const documents = [...documentsByPath]
    .filter(([path]) => isInCollection(path.split('/')))
    .map(([, document]) => document)
    .filter((document) =>
      (source.filters ?? []).every(([field, operator, value]) => OPERATORS[operator](document[field], value)),
    );
  const [orderField, direction] = source.order ?? [];
  if (orderField)
    documents.sort((first, second) => (first[orderField] - second[orderField]) * (direction === 'desc' ? -1 : 1));
  return documents.slice(0, source.limit);
}

/**
 * An in-memory `api`. `documents` maps paths to data, and `commands` maps command names to `(params, envelope) => result`.
 * Tests change the server's side with `setDocuments`, and read what the app sent from `sentCommands`.
 */
export function createFakeApi({ documents = {}, commands = {}, userId = null, network }) {
  const documentsByPath = new Map(Object.entries(documents));
  const subscriptions = new Set();
  const userIdListeners = new Set();
  const sentCommands = [];
  let currentUserId = userId;

  function requireConnection() {
    if (!network.getIsOnline()) throw new ApiError(NETWORK_ERROR_CODE, 'the fake network is offline');
  }

  function notifySubscription(subscription) {
    if (!subscriptions.has(subscription)) return;
    if (network.getIsOnline()) subscription.onData(selectDocuments(documentsByPath, subscription.source));
    else subscription.onStale();
  }

  /** A `null` document is deleted. With `isSilent`, listeners miss the change, so only a refetch finds it. */
  function setDocuments(changedDocuments, { isSilent = false } = {}) {
    for (const [path, document] of Object.entries(changedDocuments)) {
      if (document) documentsByPath.set(path, document);
      else documentsByPath.delete(path);
    }
    if (!isSilent) subscriptions.forEach(notifySubscription);
  }

  function setUserId(nextUserId) {
    currentUserId = nextUserId;
    userIdListeners.forEach((listener) => listener(nextUserId));
    return nextUserId;
  }

  return {
    sentCommands,
    listSentParams: (commandName) =>
      sentCommands.filter((envelope) => envelope.commandName === commandName).map(({ params }) => params),
    setDocuments,
    getDocument: (path) => documentsByPath.get(path) ?? null,
    async readSource(source) {
      requireConnection();
      return selectDocuments(documentsByPath, source);
    },
    subscribeToSource(source, handlers) {
      const subscription = { source, ...handlers };
      subscriptions.add(subscription);
      Promise.resolve().then(() => notifySubscription(subscription));
      return () => subscriptions.delete(subscription);
    },
    async writeDocument({ path, fields }) {
      requireConnection();
      setDocuments({ [path]: fields && { id: path.split('/').at(-1), ...documentsByPath.get(path), ...fields } });
    },
    async runCommand(envelope) {
      requireConnection();
      sentCommands.push(envelope);
      if (!commands[envelope.commandName])
        throw new ApiError('unknown-command', `commandName=${envelope.commandName} has no fake`);
      return commands[envelope.commandName](envelope.params, envelope);
    },
    reconnect: async () => subscriptions.forEach(notifySubscription),
    subscribeToUserId(listener) {
      userIdListeners.add(listener);
      listener(currentUserId);
      return () => userIdListeners.delete(listener);
    },
    async signInAsGuest() {
      requireConnection();
      return setUserId('guest');
    },
    /** A fake token is the user id. */
    signInWithToken: async (customToken) => setUserId(customToken),
    signOut: async () => void setUserId(null),
  };
}
