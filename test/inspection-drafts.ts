import { createInspectionDrafts, type InspectionDraft } from '@/stores/inspection-drafts';

/** Returns `draft` as the store reads it from the storage of version 1. */
export function migrateVersion1Draft(draft: InspectionDraft) {
  const storedValue = JSON.stringify({ version: 1, state: { drafts: [draft] } });
  const storage = { getItem: () => storedValue, setItem: jest.fn() };
  return createInspectionDrafts(storage).getDraft(draft.record.id);
}
