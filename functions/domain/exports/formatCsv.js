import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@]/;
// Where the list separator is a semicolon, a spreadsheet starts a new cell after one.
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"]*[=+\-@])/g;

const escapeCell = (cell) => (typeof cell === 'string' ? cell.replace(SEMICOLON_BEFORE_FORMULA, ";'") : cell);

/** CSV in which no text cell can become a formula. Numbers stay numbers; the byte order mark tells Excel that it is UTF-8. */
export function formatCsv(rows) {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      rows.map((row) => row.map(escapeCell)),
      { escapeFormulae: FORMULA_START },
    )
  );
}
