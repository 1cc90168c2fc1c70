import type { Import, ImportEntityType, ImportStatus } from '@/api/schema';
import { t } from '@/translations';

import { ApiError, describeError, describeFieldErrorCode, hasErrorCode } from './errors';
import type { Tone } from './theme';

export const MAX_IMPORT_FILE_BYTES = 250 * 1024 * 1024;

/** Android's file providers report a CSV file under several text types, or as an Excel file. */
export const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

export const IMPORT_ENTITY_TYPES: ImportEntityType[] = [
  'incident',
  'member',
  'apparatus',
  'certification',
  'occupancy',
];

export const IMPORT_STATUS_TONES: Record<ImportStatus, Tone> = {
  previewed: 'neutral',
  running: 'primary',
  completed: 'success',
  failed: 'danger',
  undoing: 'primary',
  undone: 'neutral',
};

export function isImportInProgress({ status }: Import): boolean {
  return status === 'running' || status === 'undoing';
}

/** Returns the completed fraction of a running import or undo. */
export function getImportProgress(record: Import): number {
  const { status, plannedCount, createdCount, deletedCount } = record;
  const [doneCount, totalCount] =
    status === 'undoing' ? [deletedCount, createdCount] : [createdCount, plannedCount];
  return totalCount === 0 ? 0 : doneCount / totalCount;
}

/** Counts the records that the import created and that no undo has deleted. */
export function countRemainingRecords({ createdCount, deletedCount }: Import): number {
  return createdCount - deletedCount;
}

export function formatRecordCount(entityType: ImportEntityType, count: number): string {
  return t(`imports.entityTypes.${entityType}.count`, { count });
}

/** A `failed` undo differs from a `failed` import only once it has deleted a record. */
export function hasUndoStarted({ status, deletedCount }: Import): boolean {
  return status === 'undoing' || status === 'undone' || deletedCount > 0;
}

export function isUndoInterrupted(record: Import): boolean {
  return record.status === 'failed' && hasUndoStarted(record);
}

export function describeImportResult(record: Import): string {
  const { entityType, createdCount, deletedCount } = record;
  return hasUndoStarted(record)
    ? t('imports.counts.deleted', { records: formatRecordCount(entityType, deletedCount) })
    : t('imports.counts.created', { records: formatRecordCount(entityType, createdCount) });
}

export function formatProgress(fraction: number): string {
  return t('imports.percent', { percent: Math.floor(fraction * 100) });
}

/** Returns the cause and the remedy of a failed upload, preview or commit. */
export function describeImportError(error: unknown): string {
  const fieldError = error instanceof ApiError ? error.fieldErrors[0] : undefined;
  if (hasErrorCode(error, 'payload_too_large')) return t('imports.errors.tooLarge');
  if (!fieldError) return describeError(error);

  const { field, code } = fieldError;
  if (field === 'headerRow') return t('imports.errors.headerRow');
  if (field === 'file' && (code === 'invalid_value' || code === 'too_many')) {
    return t(`imports.errors.${code}`);
  }
  return describeFieldErrorCode(code);
}
