/** Compares and combines two versions of a report. */

import type { ErrorCode } from '@/api/schema';

import { toEpochMs } from './instants';
import { parseMoney } from './money';
import { pickDifferentAnswers, serializeAnswer } from './neris/answers';
import { pickFields, REPORT_FIELDS, type ReportField, type ReportFormValues } from './report-form';

/** The errors that mean another member, or another phone, changed the report first. */
const CONFLICT_CODES = [
  'version_conflict',
  'report_already_exists',
  'report_read_only',
  'permission_denied',
  'not_found',
] as const satisfies ErrorCode[];

export type ConflictCode = (typeof CONFLICT_CODES)[number];

export function findConflictCode(code: ErrorCode | undefined): ConflictCode | undefined {
  return CONFLICT_CODES.find((conflictCode) => conflictCode === code);
}

/** Returns a primitive that ignores how the server trims, sorts and formats the field. */
function normalizeField(values: ReportFormValues, field: ReportField) {
  switch (field) {
    case 'narrative':
    case 'actionsTaken':
      return values[field].trim();
    case 'apparatusIds':
    case 'personnelIds':
      return [...values[field]].sort().join();
    case 'photoKeys':
      return values.photoKeys.join();
    case 'propertyLoss':
      return parseMoney(values.propertyLoss) ?? values.propertyLoss.trim();
    case 'injuries':
      return Number(values.injuries);
    case 'neris':
      return serializeAnswer(values.neris);
    default:
      return values[field] ? toEpochMs(values[field]) : '';
  }
}

function listDifferentFields(first: ReportFormValues, second: ReportFormValues): ReportField[] {
  return REPORT_FIELDS.filter(
    (field) => normalizeField(first, field) !== normalizeField(second, field),
  );
}

export function hasSameContent(first: ReportFormValues, second: ReportFormValues): boolean {
  return listDifferentFields(first, second).length === 0;
}

/**
 * Returns what the member entered in `own`, starting from `original`, that `other` lacks. Reusing a
 * field that they never edited would undo the other member's change to it.
 */
export function pickConflictingValues(
  own: ReportFormValues,
  original: ReportFormValues,
  other: ReportFormValues,
) {
  const editedFields = listDifferentFields(own, original);
  const neris = own.neris && pickDifferentAnswers(own.neris, [original.neris, other.neris]);
  const values = { ...own, neris };
  const fields = listDifferentFields(own, other).filter(
    (field) => editedFields.includes(field) && normalizeField(values, field) !== '',
  );
  return pickFields(values, fields);
}

function mergeText(current: string, own = ''): string {
  if (current.includes(own.trim())) return current;
  return own.includes(current.trim()) ? own : `${current.trimEnd()}\n\n${own}`;
}

function mergeLists(current: string[], own: string[] = []): string[] {
  return [...new Set([...current, ...own])];
}

/** Adds the text and list items of `own` to `current`. Its other answers replace those. */
export function mergeValues(
  current: ReportFormValues,
  own: Partial<ReportFormValues>,
): ReportFormValues {
  return {
    ...current,
    ...own,
    narrative: mergeText(current.narrative, own.narrative),
    actionsTaken: mergeText(current.actionsTaken, own.actionsTaken),
    apparatusIds: mergeLists(current.apparatusIds, own.apparatusIds),
    personnelIds: mergeLists(current.personnelIds, own.personnelIds),
    photoKeys: mergeLists(current.photoKeys, own.photoKeys),
    neris: own.neris ? { ...current.neris, ...own.neris } : current.neris,
  };
}
