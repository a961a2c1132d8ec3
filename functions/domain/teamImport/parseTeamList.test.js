import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseTeamList } from './parseTeamList.js';

const LIST_RESULT = {
  teams: ['Red Lions', '1860 Ashcombe', 'Real Álamo'].map((name) => ({ name, players: [] })),
  errors: [],
};
const TABLE_RESULT = {
  teams: [
    {
      name: 'Red Lions',
      players: [
        { name: 'Tom Reyes', shirtNumber: 9 },
        { name: 'Zoë Hart', shirtNumber: null },
      ],
    },
    { name: 'Canal Street', players: [{ name: 'Li Wei', shirtNumber: 0 }] },
  ],
  errors: [],
};
const CLEAN_TABLE = 'team,player,number\nRed Lions,Tom Reyes,9\nRed Lions,Zoë Hart,\nCanal Street,Li Wei,0\n';

const LISTS = {
  'plain lines': 'Red Lions\n1860 Ashcombe\nReal Álamo',
  'a BOM, CRLF, blank lines and stray spaces': '\uFEFF\r\n Red  Lions \r\n\r\n1860 Ashcombe\r\nReal Álamo\r\n',
  numbers: '1. Red Lions\n2) 1860 Ashcombe\n3 - Real Álamo',
  bullets: '- Red Lions\n* 1860 Ashcombe\n•\u2060  \u2060Real Álamo',
  'keycap numbers': '1️⃣ Red Lions\n2️⃣ 1860 Ashcombe\n3️⃣ Real Álamo',
  'a title above numbers': 'Summer Cup, Sunday\n1.Red Lions\n2.1860 Ashcombe\n3.Real Álamo',
  'a title that ends in a colon': 'Entered so far:\nRed Lions\n1860 Ashcombe\nReal Álamo',
  'a title and a header': 'Summer Cup\n\nTEAM NAME\nRed Lions\n1860 Ashcombe\nReal Álamo',
  'quotes and empty cells': '"Red Lions";;\n;;\n1860 Ashcombe,\nReal Álamo\t',
  'a row number and other columns': 'No.\tTeam\tPaid\n101\tRed Lions\tyes\n102\t1860 Ashcombe\t\n103\tReal Álamo\tno',
};

const TABLES = {
  commas: CLEAN_TABLE,
  'a code fence': ['```csv', CLEAN_TABLE, '```'].join('\n'),
  'full-width digits': CLEAN_TABLE.replace('9', '９'),
  tabs: CLEAN_TABLE.replaceAll(',', '\t'),
  semicolons: CLEAN_TABLE.replaceAll(',', ';'),
  'a BOM and CRLF': `\uFEFF${CLEAN_TABLE.replaceAll('\n', '\r\n')}`,
  'blank rows': CLEAN_TABLE.replaceAll('\n', '\n,,\n\n'),
  'a title above the header': `Teams; summer 2027\n\n${CLEAN_TABLE}`,
  'quotes after spaces': CLEAN_TABLE.replace(/[^,\n]+/g, ' "$&"'),
  'another column order and letter case':
    'Shirt No.;PLAYER;Team\n#09;Tom Reyes;Red Lions\n-;Zoë Hart;red lions\n0.0;Li Wei;Canal Street',
  'first and last names':
    'Team,First name,Last name,#\nRed Lions,Tom,Reyes,9\nRed Lions,Zoë,Hart\nCanal Street,Li,Wei,0',
  'Spanish column titles': CLEAN_TABLE.replace('team,player,number', 'Equipo,Jugador,Dorsal'),
  'Italian column titles': CLEAN_TABLE.replace('team,player,number', 'Squadra,Giocatore,Numero'),
  'a header for each team': CLEAN_TABLE.replace('Canal', 'team,player,number\nCanal'),
};

const buildLines = (count, buildLine) => Array.from({ length: count }, (_, index) => buildLine(index)).join('\n');

const ERROR_CASES = [
  ['missing-header', 2, 'Canal Street\nRed Lions, Tom Reyes, 9'],
  ['duplicate-team', 3, 'Red Lions\n\n red  LIONS '],
  ['unmarked-line', 3, '1. Red Lions\n2. Canal Street\nSee you there!'],
  ['team-name-too-long', 1, 'x'.repeat(61)],
  ['player-name-too-long', 2, `team,player\nRed Lions,${'x'.repeat(82)}`],
  ['too-many-teams', 33, buildLines(33, (index) => `Team ${index}`)],
  ['too-many-players', 62, `team,player\n${buildLines(61, (index) => `Red Lions,Player ${index}`)}`],
  ['missing-team-column', 1, 'player,number\nTom Reyes,9'],
  ['repeated-column', 1, 'team,player,player\nRed Lions,Tom,Li'],
  ['missing-team', 3, 'team,player\nRed Lions,Tom\n,Li'],
  ['missing-player', 2, 'team,player,number\nRed Lions,,9'],
  ['invalid-number', 2, 'team,player,number\nRed Lions,Tom,100'],
  ['duplicate-player', 3, 'team,player\nRed Lions,Tom\nRed Lions,TOM'],
  ['too-many-columns', 2, 'team,player\nRed Lions,Reyes, Tom'],
  ['unclosed-quote', 3, 'team,player\nRed Lions,Tom\nRed Lions,"Li\nRed Lions,Ann'],
  ['unreadable-text', 2, 'Red Lions\nReal \uFFFDlamo'],
  ['text-too-large', 1, 'é'.repeat(50_001)],
];

describe('parseTeamList', () => {
  for (const [form, text] of Object.entries(LISTS)) {
    test(`reads a list with ${form}`, () => assert.deepEqual(parseTeamList(text), LIST_RESULT));
  }

  for (const [form, text] of Object.entries(TABLES)) {
    test(`reads a table with ${form}`, () => assert.deepEqual(parseTeamList(text), TABLE_RESULT));
  }

  for (const [code, lineNumber, text] of ERROR_CASES) {
    test(`reports ${code} with its line number`, () =>
      assert.deepEqual(parseTeamList(text).errors, [{ lineNumber, code }]));
  }

  test('a line number counts the lines inside a quoted cell', () => {
    const { errors } = parseTeamList('team,player,notes\nRed Lions,Tom,"paid\nlate"\n,Li,');

    assert.deepEqual(errors, [{ lineNumber: 4, code: 'missing-team' }]);
  });

  test('straight and curly apostrophes name the same team', () => {
    assert.equal(parseTeamList("team,player\nSt Mary's,Tom\nSt Mary’s,Li").teams.length, 1);
  });

  test('a quoted name keeps its comma', () => {
    assert.equal(parseTeamList('"Lions, The"\nCanal Street').teams[0].name, 'Lions, The');
  });

  test('a number is part of the name in an unnumbered list', () => {
    assert.equal(parseTeamList('Red Lions\n1. FC Köln\nCanal Street').teams[1].name, '1. FC Köln');
  });

  test('blank text has neither teams nor errors', () => {
    assert.deepEqual(parseTeamList(' \n'), { teams: [], errors: [] });
  });
});
