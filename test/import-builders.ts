import type { ImportPreview } from '@/api/schema';

export const IMPORT_ID = '0194c0de-0000-7000-8000-000000000001';

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    id: IMPORT_ID,
    entityType: 'incident',
    fileName: 'Call log.csv',
    status: 'previewed',
    createdAt: '2027-01-09T15:00:00Z',
    createdByName: 'Test Admin',
    fileExpiresAt: '2027-01-16T15:00:00Z',
    unreadSheetCount: 0,
    rowCount: 4,
    plannedCount: 4,
    createdCount: 0,
    deletedCount: 0,
    skippedCount: 0,
    errorCount: 0,
    headerRow: 1,
    columns: [
      { name: 'Alarm', sampleValues: ['03/04/2025 23:30'] },
      { name: 'Where', sampleValues: ['15 Mill Road'] },
    ],
    fields: ['address', 'openedAt'],
    mapping: { openedAt: 0 },
    missingFields: [],
    dateOrder: 'month_first',
    isDateOrderAmbiguous: false,
    typeValues: [],
    newStationNames: [],
    sampleRecords: [{ values: { openedAt: '2025-03-05T05:30:00Z' }, units: [] }],
    errors: [],
    ...overrides,
  };
}
