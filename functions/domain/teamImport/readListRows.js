import { splitLine } from './splitLine.js';

// "- ", "•", "1.", "2)", "(3)", "4 - ", a number in a column of its own, and keycap emoji.
const LIST_MARKER = /^(?:\*\s|[-–—•·▪◦●‣]|\(?\d{1,2}\s?[.):\t,;]|\d{1,2} [-–] ?|(?:\d\uFE0F?\u20E3)+|🔟)\s*/u;

const hasMarker = ({ text }) => LIST_MARKER.test(text);

function readRow({ lineNumber, text }) {
  if (text.split('"').length % 2 === 0) return { lineNumber, errorCode: 'unclosed-quote' };
  const cells = splitLine(text).filter(Boolean);
  return cells.length > 1 ? { lineNumber, errorCode: 'missing-header' } : { lineNumber, teamName: cells[0] ?? '' };
}

function readMarkedRow({ lineNumber, text }) {
  if (!hasMarker({ text })) return { lineNumber, errorCode: 'unmarked-line' };
  return readRow({ lineNumber, text: text.replace(LIST_MARKER, '') });
}

/** Rows of a list with one team a line, from `firstLineIndex` on. */
export function readListRows(lines, firstLineIndex) {
  const nonBlankLines = lines
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
    .slice(firstLineIndex)
    .filter(({ text }) => /[^\s,;"]/.test(text));
  const bodyLines = nonBlankLines[0]?.text.endsWith(':') ? nonBlankLines.slice(1) : nonBlankLines;
  // In a mostly unmarked list, a marker is part of the name, as in "1. FC Köln".
  const isMarkedList = bodyLines.filter(hasMarker).length > bodyLines.length / 2;
  const rows = isMarkedList
    ? bodyLines.slice(bodyLines.findIndex(hasMarker)).map(readMarkedRow)
    : bodyLines.map(readRow);
  return rows.filter((row) => row.errorCode || row.teamName);
}
