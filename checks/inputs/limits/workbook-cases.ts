/** Small XLSX files that expand to hundreds of megabytes, or to gigabytes once they are parsed. */

import AdmZip from 'adm-zip';

import { CREATED, type Expectation, type FileCase, listUploadCases } from './cases';
import { MIB } from './requests';

const EXPANDED_BYTES = 600 * MIB;
const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CELL = '<c><v>1</v></c>';

type Xml = (string | Buffer)[];

/** The content of each part's root element. */
interface Parts {
  sheet?: Xml;
  sharedStrings?: Xml;
  styles?: Xml;
  workbook?: Xml;
}

const SHEET_REFERENCE = '<sheet name="Calls" sheetId="1" r:id="id1"/>';

const formatRelationship = (type: string, target: string) =>
  `<Relationship Id="id1" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`;

const wrapXml = (name: string, ...content: Xml): Xml => [`<${name}>`, ...content, `</${name}>`];
const wrapRow = (...cells: Xml) => wrapXml('sheetData', ...wrapXml('row', ...cells));

function repeatXml(text: string, count = Math.floor(EXPANDED_BYTES / text.length)): Buffer {
  return Buffer.alloc(text.length * count, text);
}

function buildWorkbook(parts: Parts): Buffer {
  const {
    sheet = wrapRow(CELL),
    sharedStrings = [],
    styles = [],
    workbook = [SHEET_REFERENCE],
  } = parts;
  const entries = {
    '_rels/.rels': wrapXml(
      'Relationships',
      formatRelationship('officeDocument', 'xl/workbook.xml'),
    ),
    'xl/_rels/workbook.xml.rels': wrapXml(
      'Relationships',
      formatRelationship('worksheet', 'sheet.xml'),
    ),
    'xl/workbook.xml': wrapXml('workbook', ...workbook),
    'xl/sharedStrings.xml': wrapXml('sst', ...sharedStrings),
    'xl/styles.xml': wrapXml('styleSheet', ...styles),
    'xl/sheet.xml': wrapXml('worksheet', ...sheet),
  };
  const archive = new AdmZip();
  for (const [path, xml] of Object.entries(entries)) {
    const chunks = xml.map((chunk) => (typeof chunk === 'string' ? Buffer.from(chunk) : chunk));
    archive.addFile(path, Buffer.concat(chunks));
  }
  return archive.toBuffer();
}

/** Only the end records of a ZIP64 archive, after enough zeros to hold the entries they declare. */
function buildArchiveDeclaring(entryCount: number): Buffer {
  const directory = Buffer.alloc(entryCount * 46).fill('PK\x03\x04', 0, 4);
  const zip64End = Buffer.alloc(56).fill('PK\x06\x06', 0, 4);
  zip64End.writeUInt32LE(44, 4);
  zip64End.writeUInt32LE(entryCount, 24);
  zip64End.writeUInt32LE(entryCount, 32);
  const locator = Buffer.alloc(20).fill('PK\x06\x07', 0, 4);
  locator.writeUInt32LE(directory.length, 8);
  const end = Buffer.alloc(22).fill('PK\x05\x06', 0, 4).fill(0xff, 8, 20);
  return Buffer.concat([directory, zip64End, locator, end]);
}

const buildTooLargeExpectation = (text: string): Expectation => ({ status: 413, text });

const LONG_STRING = `<si><t>${'a'.repeat(32_000)}</t></si>`;
const STRING_CELL = '<c t="s"><v>0</v></c>';

const PART_CASES: [string, Expectation, () => Parts][] = [
  [
    '4,000,000 shared strings',
    CREATED,
    () => ({ sharedStrings: [repeatXml(`<si><t>${'a'.repeat(50)}</t></si>`, 4e6)] }),
  ],
  [
    '125 million empty shared strings',
    buildTooLargeExpectation('4000000 shared strings'),
    () => ({ sharedStrings: [repeatXml('<si/>')] }),
  ],
  [
    '600 MiB of long shared strings',
    buildTooLargeExpectation(`${256 * MIB} bytes of shared strings`),
    () => ({ sharedStrings: [repeatXml(LONG_STRING)] }),
  ],
  [
    'one long shared string in a million rows',
    buildTooLargeExpectation(`${250 * MIB} bytes of cell text`),
    () => ({
      sharedStrings: [LONG_STRING],
      sheet: wrapXml('sheetData', repeatXml(`<row>${STRING_CELL}</row>`, 1e6)),
    }),
  ],
  [
    'one long shared string in 1,000 columns',
    buildTooLargeExpectation(`${MIB} bytes in row 1`),
    () => ({ sharedStrings: [LONG_STRING], sheet: wrapRow(repeatXml(STRING_CELL, 1000)) }),
  ],
  [
    'one cell of 600 MiB',
    buildTooLargeExpectation(`${MIB} bytes in one cell`),
    () => ({ sheet: wrapRow('<c t="str"><v>', repeatXml('a'), '</v></c>') }),
  ],
  [
    'one cell of 600 MiB in short runs',
    buildTooLargeExpectation(`${MIB} bytes in one cell`),
    () => ({
      sheet: wrapRow('<c t="inlineStr"><is>', repeatXml('<r><t>run</t></r>'), '</is></c>'),
    }),
  ],
  [
    'a dimension of 17 billion cells',
    CREATED,
    () => ({
      sheet: [
        '<dimension ref="A1:XFD1048576"/>',
        ...wrapRow(CELL, '<c r="ALL1048576"><v>1</v></c>'),
      ],
    }),
  ],
  [
    'a cell in column 16,384',
    { status: 422, text: '1000 columns' },
    () => ({ sheet: wrapRow('<c r="XFD1048576"><v>1</v></c>') }),
  ],
  [
    '125 million styles',
    buildTooLargeExpectation('200000 styles'),
    () => ({ styles: wrapXml('cellXfs', repeatXml('<xf/>')) }),
  ],
  [
    'a number format of 1 MiB in 60,000 styles',
    buildTooLargeExpectation('1024 bytes in one style'),
    () => ({
      styles: [
        ...wrapXml('numFmts', `<numFmt numFmtId="200" formatCode="${'0'.repeat(MIB)}"/>`),
        ...wrapXml('cellXfs', repeatXml('<xf numFmtId="200"/>', 60_000)),
      ],
    }),
  ],
  [
    '14 million sheets',
    buildTooLargeExpectation('1000 sheets'),
    () => ({ workbook: [repeatXml(SHEET_REFERENCE)] }),
  ],
  [
    '200 million nested elements',
    buildTooLargeExpectation('bytes of nested element names'),
    () => ({ sheet: [repeatXml('<a>')] }),
  ],
  [
    '1,200 MiB of XML',
    buildTooLargeExpectation(`${1024 * MIB} bytes uncompressed`),
    () => ({ sheet: [repeatXml('<a/>')], styles: [repeatXml('<a/>')] }),
  ],
];

export const WORKBOOK_CASES = listUploadCases('/imports', [
  ...PART_CASES.map(([name, expected, buildParts]): FileCase => [
    `XLSX with ${name}`,
    expected,
    () => buildWorkbook(buildParts()),
  ]),
  [
    'XLSX with 5 million parts',
    buildTooLargeExpectation('65535 parts'),
    () => buildArchiveDeclaring(5e6),
  ],
]);
