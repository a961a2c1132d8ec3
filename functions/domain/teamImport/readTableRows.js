import Papa from 'papaparse';
import { normalizeText } from '../schemas/index.js';
import { isTeamColumnTitle } from './findHeader.js';
import { removeSpaceBeforeQuotes } from './splitLine.js';

// "9", "09", "#9", and "9.0" from a spreadsheet that formats decimals.
const SHIRT_NUMBER = /^#? ?0*(\d{1,2})(?:[.,]0{1,2})?$/;
const MISSING_NUMBER = /^(?:[-–—]|n\/a)?$/i;

function readRow(cells, { columnIndexes, cellCount }) {
  const getCell = (columnName) => cells[columnIndexes[columnName]] ?? '';
  const teamName = getCell('team');
  const playerName = normalizeText(`${getCell('firstName') || getCell('player')} ${getCell('lastName')}`);
  if (cells.slice(cellCount).some(Boolean)) return { errorCode: 'too-many-columns' };
  if (!teamName) return { errorCode: 'missing-team' };

  // Beside teams alone, a number column counts the rows.
  const hasPlayerColumn = ['player', 'firstName', 'lastName'].some((columnName) => columnName in columnIndexes);
  const numberText = hasPlayerColumn ? getCell('number').normalize('NFKC') : '';
  if (MISSING_NUMBER.test(numberText)) return { teamName, playerName, shirtNumber: null };
  if (!playerName) return { errorCode: 'missing-player' };
  const digits = numberText.match(SHIRT_NUMBER)?.[1];
  return digits ? { teamName, playerName, shirtNumber: Number(digits) } : { errorCode: 'invalid-number' };
}

/** Rows of the table under `header`. A quoted cell can span lines, so a row has the number of its first line. */
export function readTableRows(lines, header) {
  const headerLineNumber = header.lineIndex + 1;
  if (!('team' in header.columnIndexes)) return [{ lineNumber: headerLineNumber, errorCode: 'missing-team-column' }];
  if (header.hasRepeatedColumn) return [{ lineNumber: headerLineNumber, errorCode: 'repeated-column' }];

  const body = removeSpaceBeforeQuotes(lines.slice(headerLineNumber).join('\n'));
  const { data, errors } = Papa.parse(body, { delimiter: header.delimiter, newline: '\n' });
  const rows = [];
  let lineNumber = headerLineNumber + 1;
  for (const [rowIndex, rawCells] of data.entries()) {
    const cells = rawCells.map(normalizeText);
    const isRepeatedHeader = isTeamColumnTitle(cells[header.columnIndexes.team] ?? '');
    if (errors.some((error) => error.row === rowIndex)) rows.push({ lineNumber, errorCode: 'unclosed-quote' });
    else if (cells.some(Boolean) && !isRepeatedHeader) rows.push({ lineNumber, ...readRow(cells, header) });
    lineNumber += rawCells.join('').split('\n').length;
  }
  return rows;
}
