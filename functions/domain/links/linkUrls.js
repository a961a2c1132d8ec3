import { string } from 'yup';
import { buildMessage } from '../schemas/index.js';

// Messaging apps may insert a query string before the fragment.
const LINK_PATTERN = /\/join\/?(?:\?[^\s#]{0,500})?#([a-z0-9]{1,64})/i;

/** The token is the fragment, which a browser never sends to a server. */
export const buildLinkUrl = (joinUrl, token) => `${joinUrl}#${token}`;

/** The token of the first https or `cupside://` link anywhere in `text`, or `null`. */
export function findLinkToken(text) {
  return LINK_PATTERN.exec(text)?.[1] ?? null;
}

export const pastedLinkSchema = string()
  .required()
  .test('contains-link', buildMessage('link-missing'), (text) => !text || findLinkToken(text) !== null);
