import { MAX_IMPORT_ROW_COUNTS } from '@garbi/shared/admin/csv-imports';
import { expect, it } from 'vitest';
import { readCsvTable } from '../../src/csv-imports/read-csv-table';

function readPlaces(text: string, encoding: BufferEncoding = 'utf8') {
  return readCsvTable(Buffer.from(text, encoding), 'places');
}

function readCarParks(rowCount: number) {
  const header = 'name,address,lat,lon,opening_hours,charger_count\n';
  const rows = 'Glòries,Badajoz 168,41.4,2.19,24h,12\n'.repeat(rowCount);
  return readCsvTable(Buffer.from(header + rows), 'car-parks');
}

it.each([
  ['commas', 'name,lat,lon\n"Gràcia, centre",41.4,2.15\n'],
  ['semicolons and decimal commas', 'name;lat;lon\nGràcia, centre;41,4;2,15'],
  ['quoted decimal commas', '"name","lat","lon"\n"Gràcia, centre","41,4","2,15"'],
  ['scientific notation', 'name;lat;lon\nGràcia, centre;4,14E+01;2,15E+00'],
  ['quotation marks in its title', 'The "new" places\nname;lat;lon\nGràcia, centre;41,4;2,15'],
  ['tabs', 'name\tlat\tlon\nGràcia, centre\t41.4\t2.15'],
  ['tabs around an empty cell', 'name\tcategory\tlat\tlon\nGràcia, centre\t\t41.4\t2.15'],
  ['a byte order mark and CRLF', '\uFEFFname;lat;lon\r\nGràcia, centre;41,4;2,15\r\n'],
  ['a title and empty rows', 'Lugares, enero;;\n\nname;lat;lon\n;;\nGràcia, centre;41,4;2,15\n;;'],
  [
    'empty rows to the end of the sheet',
    `name;lat;lon\r\nGràcia, centre;41,4;"2,15"${'\r\n;'.repeat(1_000_000)}`,
  ],
  ['a byte order mark before a quoted header', '\uFEFF"name";lat;lon\nGràcia, centre;41,4;2,15'],
  ['accents in its title', '\uFEFFLlocs d’interès\nname;lat;lon\nGràcia, centre;41,4;2,15'],
  ['Spanish headers in another case', 'NOMBRE; Latitud ;Longitud\nGràcia, centre;41,4;2,15'],
  ['extra and reordered columns', 'lon;notes;name;lat;\n2,15;new;Gràcia, centre;41,4;'],
  ['a repeated header', 'name;lat;lon\nGràcia, centre;41,4;2,15\nname;lat;lon'],
  ['decomposed accents and padding', 'name;lat;lon\n Gra\u0300cia, centre\u00A0; 41,4 ;2,15'],
])('reads a file with %s', async (_variant, text) => {
  const { rows } = await readPlaces(text);

  expect(rows.map(({ input }) => input)).toEqual([{ name: 'Gràcia, centre', lat: 41.4, lon: 2.15 }]);
});

it('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readPlaces('Title\n\nname;lat;lon\n"Two\nlines";41;2\n;;\n\nLast;41;2');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 7]);
});

it('keeps a name of digits as text', async () => {
  const table = await readPlaces('name,lat,lon\n007,41,2');

  expect(table.rows[0]?.input.name).toBe('007');
});

it('lists the headers that it ignores', async () => {
  const table = await readPlaces('name,source,lat,lon\nA,osm,41,2');

  expect(table.ignoredHeaders).toEqual(['source']);
});

it('reports a row whose unquoted decimal commas shift its cells', async () => {
  const table = await readPlaces('name,lat,lon\nGràcia,41,2,2,15');

  expect(table).toMatchObject({ rows: [], errors: [{ rowNumber: 2, field: null }] });
});

it('reads a file with as many rows as the limit', async () => {
  const { rows } = await readCarParks(MAX_IMPORT_ROW_COUNTS['car-parks']);

  expect(rows).toHaveLength(MAX_IMPORT_ROW_COUNTS['car-parks']);
});

it('refuses a file with more rows than the limit', async () => {
  await expect(readCarParks(MAX_IMPORT_ROW_COUNTS['car-parks'] + 1)).rejects.toThrow('more than 1,000 rows');
});

it.each(['latin1', 'utf16le'] as const)('says how to save a file that is in %s', async (encoding) => {
  await expect(readPlaces('\uFEFFname,lat,lon\nGràcia,41,2', encoding)).rejects.toThrow('"CSV UTF-8"');
});

it.each([
  ['no content', '', 'no header row'],
  ['no header', 'Gràcia,41.4,2.15', 'Add one with the columns "name", "lat", "lon"'],
  ['only a header', 'name,lat,lon\n', 'no rows below its header'],
  ['a missing column', 'name,lat\nGràcia,41.4', 'no column for "lon"'],
  ['two columns for one field', 'name,nombre,lat,lon\nA,B,41,2', 'several columns for "name"'],
  [
    'an unclosed quotation mark',
    'name,lat,lon\nA,41,2\n"B,41,2\n\nC,41,2',
    'Row 3 has a misplaced quotation mark',
  ],
])('refuses a file with %s', async (_fault, text, expectedMessage) => {
  await expect(readPlaces(text)).rejects.toThrow(expectedMessage);
});
