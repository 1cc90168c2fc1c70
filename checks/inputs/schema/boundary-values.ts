/** Values at and past the edges of a type, and values of the wrong type. */

import fc from 'fast-check';

import { HOSTILE_TEXT, TEXT_MARKER } from '../markers';
import type { KnownValues } from './known-values';
import type { Schema } from './openapi';
import { isObject } from './requests';

/** The ranges of the integer types, and the limits that the API's descriptions name. */
const INTEGER_EDGES = [
  0,
  4,
  24,
  200,
  1900,
  2999,
  9999,
  ...[7, 8, 15, 16, 24, 31, 32, 53, 63, 64].map((exponent) => 2 ** exponent),
];
const DECIMAL_EDGES = [0, 24, 90, 180, 360, 8760, 1e12];
const EXTREME_DECIMALS = [5e-324, 1e-30, 0.001, 1e29, 3.5e38, Number.MAX_VALUE];

export const DATES = [
  '0000-01-01',
  '1899-12-31',
  '1900-01-01',
  '1969-12-31',
  '1970-01-01',
  '2024-02-29',
  '2025-02-29',
  '2026-03-08',
  '2026-11-01',
  '2038-01-20',
  '2999-12-31',
  '3000-01-01',
  '9999-12-31',
  '-0001-01-01',
  '+262142-12-31',
];
const TIMES = [
  '00:00:00Z',
  '00:00:00+23:59',
  '02:30:00-06:00',
  '23:59:59.999999999Z',
  '23:59:59-23:59',
  '23:59:60Z',
];

const TEXTS = [
  '',
  ' \t\n',
  'a',
  '0',
  '-1',
  '9'.repeat(40),
  'a\0b',
  '\u0301',
  '\u200b\ufeff',
  '\u202eبيت 火事 🚒',
  '\uffff',
  '\ud800',
  '%_\\',
  '+a -b "c* (d) @2',
  "'); SELECT 1; --",
  '@SUM(A1)',
  '\t-2+3',
  `a\r\nBcc: ${TEXT_MARKER}@example.org\r\n\r\n.\r\n`,
  `</title></style><${TEXT_MARKER}>`,
];

/** Each takes more bytes than characters, or grows when it is case-folded or normalized. */
const FILL_TEXTS = ['a', 'a ', '1 ', '🚒', 'İ', 'ß', 'ﷺ', '한', '"', '\\'];

const EMAILS = [
  'a@b',
  ' UPPER@EXAMPLE.ORG ',
  '=1+1@example.org',
  `"<${TEXT_MARKER}>, b"@example.org`,
  'zoë@bücher.example',
  `${'a'.repeat(64)}@${`${'b'.repeat(60)}.`.repeat(3)}d.test`,
];

export const WRONG_TYPE_VALUES = fc.constantFrom<unknown>(
  null,
  true,
  1,
  -0.5,
  'text',
  [],
  [null],
  [[1]],
  {},
  { id: {} },
);

function addNeighbors(edges: number[], step: number): fc.Arbitrary<number> {
  return fc
    .tuple(fc.constantFrom(...edges), fc.constantFrom(-step, 0, step), fc.constantFrom(1, 1, -1))
    .map(([edge, offset, sign]) => sign * (edge + offset));
}

const instants = fc
  .tuple(fc.constantFrom(...DATES), fc.constantFrom(...TIMES))
  .map(([date, time]) => `${date}T${time}`);

export function generateBoundaryText(maxLength = 200): fc.Arbitrary<string> {
  const filledText = fc
    .tuple(fc.constantFrom(...FILL_TEXTS), fc.constantFrom(maxLength, maxLength, maxLength + 1))
    .map(([text, length]) => text.repeat(Math.ceil(length / [...text].length)));
  return fc.oneof(fc.constantFrom(...TEXTS), filledText, fc.string({ unit: 'binary' }));
}

/** Replaces one value inside `key`, the decoded JSON of a cursor, with one of the same type. */
function generateCursorKey(key: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(key) || isObject(key)) {
    const replacements = Object.entries(key).map(([name, value]) =>
      generateCursorKey(value).map((item) => Object.assign(structuredClone(key), { [name]: item })),
    );
    return fc.oneof(fc.constant(key), ...replacements);
  }
  if (typeof key !== 'string') return addNeighbors(INTEGER_EDGES, 1);
  if (/^\d{4}-\d\d-\d\d$/.test(key)) return fc.constantFrom(...DATES);
  return /^\d{4}-\d\d-\d\dT/.test(key) ? instants : generateBoundaryText();
}

/** Returns well-formed variants of `cursor` that the server never issued. */
export function generateForgedCursor(cursor: string): fc.Arbitrary<string> {
  return generateCursorKey(JSON.parse(Buffer.from(cursor, 'base64url').toString())).map((key) =>
    Buffer.from(JSON.stringify(key)).toString('base64url'),
  );
}

function generateBoundaryString(schema: Schema, known: KnownValues): fc.Arbitrary<unknown> {
  switch (schema.format) {
    case 'date':
      return fc.constantFrom(...DATES);
    case 'date-time':
      return instants;
    case 'email':
      return fc.constantFrom(...EMAILS);
    case 'uuid':
      return fc.oneof(
        fc.uuid(),
        fc.constantFrom('0'.repeat(32), 'F'.repeat(32)),
        fc.constantFrom(...known.listAllIds()),
      );
    case 'binary':
      return fc.uint8Array().map((bytes) => new File([bytes], HOSTILE_TEXT));
    default:
      return generateBoundaryText(schema.maxLength);
  }
}

/** `validValues` are ordinary values of `schema`, from which long arrays are built. */
export function generateBoundaryValue(
  schema: Schema,
  validValues: fc.Arbitrary<unknown>,
  known: KnownValues,
): fc.Arbitrary<unknown> {
  switch (schema.type) {
    case 'string':
      return generateBoundaryString(schema, known);
    case 'integer':
      return addNeighbors([...INTEGER_EDGES, schema.minimum ?? 0, schema.maximum ?? 0], 1);
    case 'number':
      return fc.oneof(addNeighbors(DECIMAL_EDGES, 0.01), addNeighbors(EXTREME_DECIMALS, 0));
    case 'array':
      return fc
        .tuple(validValues, fc.constantFrom(0, 2, 20, 21, 200, 201, 2000))
        .map(([items, length]) => Array(length).fill(items).flat().slice(0, length));
    case 'object':
      return fc.constantFrom({}, { [HOSTILE_TEXT]: 0 }, { '': 'fire' }, { name: 2 ** 53 });
    default:
      return validValues;
  }
}
