/** A Node.js module hook. The app's `createId` needs only `randomUUID`, which `node:crypto` exports too. */
export function resolve(specifier, context, nextResolve) {
  return nextResolve(specifier === 'expo-crypto' ? 'node:crypto' : specifier, context);
}
