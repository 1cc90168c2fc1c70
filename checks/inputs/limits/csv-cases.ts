/** The limits on an imported CSV file. */

import { CREATED, type FileCase, listFileSizeCases, listUploadCases } from './cases';
import { MIB } from './requests';

const MAX_FILE_BYTES = 250 * MIB;
const MAX_ROW_COUNT = 1_000_000;

const ROW_TOO_LONG = { status: 413, text: `${MIB} bytes in row` };
const TOO_MANY_ROWS = { status: 422, text: `${MAX_ROW_COUNT} rows` };

const fillFile = (text: string, encoding?: BufferEncoding) =>
  Buffer.alloc(MAX_FILE_BYTES, text, encoding);

/** Returns the most rows that a file may have, each of them one incident. */
function buildIncidentFile(columnName: string, buildCell: (rowIndex: number) => string): Buffer {
  const rows = Array.from(
    { length: MAX_ROW_COUNT - 1 },
    (_, index) => `${index},2026-03-01 10:00,"${buildCell(index)}"\n`,
  );
  return Buffer.from(`number,openedAt,${columnName}\n${rows.join('')}`);
}

/** Notes fill the file, and empty lines bring it to exactly `byteCount`. */
function buildFullFile(byteCount: number): Buffer {
  const rows = buildIncidentFile('notes', () => 'a'.repeat(235));
  return Buffer.concat([rows, Buffer.alloc(byteCount - rows.length, '\n')]);
}

const listNewUnits = (rowIndex: number) =>
  [...'abcdefghijklmnopqrst'].map((letter) => letter + rowIndex).join();

const FILE_CASES: FileCase[] = [
  ['CSV of 1,000,001 rows', TOO_MANY_ROWS, () => Buffer.from('a\n'.repeat(MAX_ROW_COUNT + 1))],
  ['CSV of 131 million rows', TOO_MANY_ROWS, () => fillFile('a\n')],
  ['CSV of 1,000 columns', CREATED, () => Buffer.from('a,'.repeat(1000))],
  [
    'CSV of 1,001 columns',
    { status: 422, text: '1000 columns' },
    () => Buffer.from('a,'.repeat(1001)),
  ],
  ['CSV line of 1 MiB', CREATED, () => Buffer.alloc(MIB, 'a')],
  ['CSV line of 250 MiB, in one cell', ROW_TOO_LONG, () => fillFile('a')],
  ['CSV line of 250 MiB of commas', ROW_TOO_LONG, () => fillFile(',')],
  [
    'CSV of 250 MiB in UTF-16',
    { status: 413, text: `${MAX_FILE_BYTES} bytes as UTF-8` },
    () => fillFile(`\ufeff${'火'.repeat(1022)}\n`, 'utf16le'),
  ],
  [
    'CSV of 250 MiB after an unclosed quotation mark',
    { status: 422, text: 'unclosed quotation mark in row 1' },
    () => fillFile('a\n').fill('"', 0, 1),
  ],
  [
    'CSV with 100 units in each of a million rows',
    { status: 413, text: '4000000 references' },
    () => buildIncidentFile('unitNumber', () => 'a,'.repeat(100)),
  ],
  [
    'CSV with 20 million different units',
    { status: 413, text: '100000 new' },
    () => buildIncidentFile('unitNumber', listNewUnits),
  ],
];

export const CSV_CASES = [
  ...listFileSizeCases('/imports', MAX_FILE_BYTES, buildFullFile),
  ...listUploadCases('/imports', FILE_CASES),
];
