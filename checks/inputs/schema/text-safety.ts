/** Checks that members' text stays text in pages, spreadsheets, archives, file names and mail. */

import AdmZip from 'adm-zip';
import { parse } from 'csv-parse/sync';

import { TEXT_MARKER } from '../markers';

const UNESCAPED_MARKUP = new RegExp(`[<"']${TEXT_MARKER}`);
const INJECTED_HEADER = new RegExp(`^(bcc|${TEXT_MARKER}):`, 'im');
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;
const NUMBER = /^-[\d.]+$/;
const SAFE_DISPOSITION = /^attachment; filename="[\w-]+\.[a-z]+"$/;
const SAFE_ENTRY_NAME = /^([a-z]+\/)?[\w-]+\.[a-z]+$/;

function findFormulas(csv: Buffer): string[] {
  const rows = parse(csv, { bom: true, relaxColumnCount: true });
  const cells = rows.flat().filter((cell) => FORMULA.test(cell) && !NUMBER.test(cell));
  return cells.map((cell) => `a CSV cell is a formula: ${cell.slice(0, 60)}`);
}

function findArchiveFaults(archive: Buffer): string[] {
  return new AdmZip(archive).getEntries().flatMap((entry) => {
    if (!SAFE_ENTRY_NAME.test(entry.entryName)) return [`unsafe ZIP entry: ${entry.entryName}`];
    return entry.entryName.endsWith('.csv') ? findFormulas(entry.getData()) : [];
  });
}

export function findTextFaults(headers: Headers, mediaType: string, body: Buffer): string[] {
  const disposition = headers.get('Content-Disposition');
  if (disposition && !SAFE_DISPOSITION.test(disposition)) {
    return [`unsafe Content-Disposition: ${disposition}`];
  }
  if (mediaType === 'text/html' && UNESCAPED_MARKUP.test(body.toString())) {
    return ['the page holds unescaped markup'];
  }
  if (mediaType === 'text/csv') return findFormulas(body);
  return mediaType === 'application/zip' ? findArchiveFaults(body) : [];
}

export function findMailFaults(source: string): string[] {
  const [headers = ''] = source.split('\n\n');
  const isSafe = !INJECTED_HEADER.test(headers) && /^Content-Type: text\/plain/m.test(headers);
  return isSafe ? [] : [`a mail has an injected header or is not plain text:\n${headers}`];
}
