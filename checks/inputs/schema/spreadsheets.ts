/** CSV files whose columns suit every type of import, with boundary values in some cells. */

import fc from 'fast-check';

import { HOSTILE_TEXT } from '../markers';
import { DATES, generateBoundaryText } from './boundary-values';

/** A certification's row must name a member of the department. */
export const IMPORTED_MEMBER_EMAIL = 'holder@example.org';

const VALID_CELLS = {
  name: HOSTILE_TEXT,
  type: HOSTILE_TEXT,
  number: HOSTILE_TEXT,
  address: HOSTILE_TEXT,
  notes: HOSTILE_TEXT,
  station: HOSTILE_TEXT,
  unitNumber: HOSTILE_TEXT,
  kind: HOSTILE_TEXT,
  vin: HOSTILE_TEXT,
  rank: HOSTILE_TEXT,
  phone: HOSTILE_TEXT,
  issuer: HOSTILE_TEXT,
  email: 'imported@example.org',
  memberEmail: IMPORTED_MEMBER_EMAIL,
  lat: '41.6',
  lng: '-88.5',
  openedAt: '2026-03-01 10:00',
  dispatchedAt: '',
  clearedAt: '',
  joinedAt: '2020-03-01',
  issuedOn: '2020-03-01',
  expiresOn: '',
};

const formatRow = (cells: string[]) =>
  cells.map((cell) => `"${cell.replaceAll('"', '""').replaceAll('\0', '')}"`).join(',');

export function buildSpreadsheet(rows: string[][] = [], fileName = HOSTILE_TEXT): File {
  // The last row has hostile text in every cell, so it is rejected and appears in the download.
  const header = Object.keys(VALID_CELLS);
  const allRows = [header, Object.values(VALID_CELLS), ...rows, header.map(() => HOSTILE_TEXT)];
  return new File([allRows.map(formatRow).join('\n')], fileName);
}

const boundaryCells = fc.oneof(
  generateBoundaryText(),
  fc.constantFrom(...DATES, ...DATES.map((date) => `${date} 23:59:60`)),
  fc.constantFrom(
    'NaN',
    'inf',
    '1e400',
    '-0',
    '90',
    '180',
    '24:00',
    '99:99',
    '12/31/99',
    '2958466',
  ),
);

const rows = fc.tuple(
  ...Object.values(VALID_CELLS).map((cell) =>
    fc.oneof({ arbitrary: fc.constant(cell), weight: 6 }, boundaryCells),
  ),
);

export const SPREADSHEETS = fc
  .tuple(fc.array(rows, { minLength: 10, maxLength: 20 }), generateBoundaryText())
  .map(([cells, fileName]) => buildSpreadsheet(cells, fileName));
