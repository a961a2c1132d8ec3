import Papa from 'papaparse';
import { normalizeText } from '../schemas/index.js';

const QUOTED_TEXT = /"[^"]*"/g;

/** The first tab, semicolon or comma outside quotes. */
export function findDelimiter(line) {
  return line.replace(QUOTED_TEXT, '').match(/[\t;,]/)?.[0] ?? ',';
}

/** The CSV library reads a quote after a space as text, so `a, "b"` is rewritten as `a,"b"`. */
export const removeSpaceBeforeQuotes = (text) => text.replace(/(^|[\t;,]) +"/gm, '$1"');

/** The normalized cells of one line, empty ones included. */
export function splitLine(line) {
  const [cells = []] = Papa.parse(removeSpaceBeforeQuotes(line.trimEnd()), { delimiter: findDelimiter(line) }).data;
  return cells.map(normalizeText);
}
