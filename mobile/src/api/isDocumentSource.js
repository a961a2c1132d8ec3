/**
 * A source names what to read: `{ path }` for a document, or
 * `{ path, isCollectionGroup?, filters?: [[field, operator, value]], order?: [field, direction], limit? }` for a list.
 */
export const isDocumentSource = ({ path }) => path.split('/').length % 2 === 0;
