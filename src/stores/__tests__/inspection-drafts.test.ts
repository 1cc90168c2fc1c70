import { migrateVersion1Draft } from '@test/inspection-drafts';

import { buildNewInspectionValues } from '@/lib/inspection-form';

test('the version 1 draft of a stored inspection migrates unchanged', () => {
  const base = buildNewInspectionValues('2026-03-02', 'inspector-1', 'Exit');
  const draft = {
    record: { id: 'first' },
    values: { ...base, violations: 'Exit\nOwn' },
    hasUnsavedEdits: true,
    edit: { base, changes: { result: 'fail' } },
  };

  expect(migrateVersion1Draft(draft)).toEqual(draft);
});
