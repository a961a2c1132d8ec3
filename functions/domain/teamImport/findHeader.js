import { findDelimiter, splitLine } from './splitLine.js';

// Within a column, the most specific title comes first and wins.
const COLUMN_TITLES = {
  team: ['team', 'teamname', 'teams', 'teamnames', 'club', 'clubname', 'equipo', 'equipos', 'squadra', 'squadre'],
  player: [
    'player',
    'playername',
    'players',
    'fullname',
    'name',
    'jugador',
    'jugadores',
    'giocatore',
    'giocatori',
    'nombre',
    'nome',
  ],
  firstName: ['firstname'],
  lastName: ['lastname', 'surname', 'apellidos', 'apellido', 'cognome'],
  number: [
    'shirtnumber',
    'jerseynumber',
    'squadnumber',
    'playernumber',
    'shirtno',
    'shirt#',
    'jersey#',
    'number',
    'shirt',
    'jersey',
    'dorsal',
    'número',
    'numero',
    'maglia',
    'no',
    'nr',
    'num',
    '#',
  ],
};

const getTitleKey = (cell) => cell.toLowerCase().replace(/[\s._:*-]/g, '');

export const isTeamColumnTitle = (cell) => COLUMN_TITLES.team.includes(getTitleKey(cell));

function readHeader(line, lineIndex) {
  const titleKeys = splitLine(line).map(getTitleKey);
  const columns = Object.entries(COLUMN_TITLES)
    .map(([columnName, titles]) => [columnName, titles.find((title) => titleKeys.includes(title))])
    .filter(([, title]) => title);
  return {
    lineIndex,
    delimiter: findDelimiter(line),
    cellCount: titleKeys.length,
    isSingleColumn: titleKeys.filter(Boolean).length === 1,
    knownColumnCount: columns.length,
    columnIndexes: Object.fromEntries(columns.map(([columnName, title]) => [columnName, titleKeys.indexOf(title)])),
    hasRepeatedColumn: columns.some(([, title]) => titleKeys.indexOf(title) !== titleKeys.lastIndexOf(title)),
  };
}

const MAX_HEADER_LINE_COUNT = 50;

/** The first line with the most known column titles, or `null`. The lines above it are a title. */
export function findHeader(lines) {
  const candidates = lines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .map(readHeader)
    .filter((header) => 'team' in header.columnIndexes || header.knownColumnCount >= 2);
  return candidates.sort((first, second) => second.knownColumnCount - first.knownColumnCount)[0] ?? null;
}
