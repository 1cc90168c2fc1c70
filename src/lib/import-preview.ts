import type {
  ApparatusStatus,
  ImportAnalysis,
  ImportColumn,
  ImportEntityType,
  ImportField,
  ImportSampleRecord,
  IncidentType,
  Role,
} from '@/api/schema';
import { t } from '@/translations';

import { formatDate } from './dates';
import { formatDateTime, formatTimeRelativeTo } from './instants';
import { TIME_FIELDS } from './response-times';

export type ImportStep = 'file' | 'columns' | 'dates' | 'types' | 'review';

export type ColumnMapping = ImportAnalysis['mapping'];

const DATE_FIELDS: ImportField[] = [
  'date',
  'openedAt',
  'dispatchedAt',
  'joinedAt',
  'issuedOn',
  'expiresOn',
];

/** A chosen date order overrides the file's under any mapping, so its step stays reachable. */
export function listImportSteps(
  analysis: ImportAnalysis | undefined,
  isDateOrderChosen: boolean,
): ImportStep[] {
  const steps: ImportStep[] = ['file', 'columns'];
  if (analysis?.isDateOrderAmbiguous || isDateOrderChosen) steps.push('dates');
  if (analysis?.typeValues.length) steps.push('types');
  return [...steps, 'review'];
}

/** A null `columnIndex` removes the field from the mapping. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  if (columnIndex !== null) return { ...mapping, [field]: columnIndex };
  return Object.fromEntries(Object.entries(mapping).filter(([other]) => other !== field));
}

export function findMappedColumn(
  { columns, mapping }: Pick<ImportAnalysis, 'columns' | 'mapping'>,
  field: ImportField,
): ImportColumn | undefined {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? undefined : columns[columnIndex];
}

export function listUnmappedColumns(columns: ImportColumn[], mapping: ColumnMapping) {
  const mappedIndexes = new Set(Object.values(mapping));
  return columns.filter((_column, index) => !mappedIndexes.has(index));
}

/** Returns the column whose values show best how the file writes dates. */
export function findDateColumn(analysis: ImportAnalysis): ImportColumn | undefined {
  const columns = DATE_FIELDS.map((field) => findMappedColumn(analysis, field));
  return columns.find((column) => column?.sampleValues.length);
}

export function getFieldLabel(entityType: ImportEntityType, field: ImportField): string {
  if (field === 'name' && entityType === 'certification') return t('imports.certificationName');
  return t(`imports.fields.${field}.label`);
}

/** `value` is in the API's format for `field`. */
export function formatSampleValue(field: ImportField, value: string, timeZone: string): string {
  switch (field) {
    case 'openedAt':
    case 'closedAt':
    case 'joinedAt':
      return formatDateTime(value, timeZone);
    case 'issuedOn':
    case 'expiresOn':
      return formatDate(value);
    case 'type':
      return t(`incidents.types.${value as IncidentType}`);
    case 'role':
      return t(`members.roles.${value as Role}`);
    case 'status':
      return t(`apparatus.statuses.${value as ApparatusStatus}`);
    case 'active':
      return t(value === 'true' ? 'members.active' : 'members.deactivated');
    default:
      return value;
  }
}

export function describeUnitTimes(
  unit: ImportSampleRecord['units'][number],
  { openedAt }: ImportSampleRecord['values'],
  timeZone: string,
): string {
  const times = TIME_FIELDS.map((field) => {
    const instant = unit[field];
    if (!instant) return null;
    const time = formatTimeRelativeTo(instant, openedAt ?? instant, timeZone);
    return t('imports.review.unitTime', { label: t(`imports.fields.${field}.label`), time });
  });
  return times.filter(Boolean).join('\n') || t('imports.review.noUnitTimes');
}
