import { createTestDepartment } from '@test/render-app';

import { buildNewInspectionValues } from '@/lib/inspection-form';

import { discardInspectionDraft, enqueueInspectionSave } from '../inspection-queue';

test('discarding edits cancels only the uploads that no queued save refers to', async () => {
  const { admin, phone } = await createTestDepartment();
  const department = await phone.signInToDepartment(admin);
  const { inspectionDrafts, mediaUploads } = department;
  phone.setConnected(false);
  mediaUploads.store.setState({ uploads: [{ key: 'queued' }, { key: 'unsaved' }] });
  const values = {
    ...buildNewInspectionValues('2027-01-04', admin.member.id),
    photoKeys: ['queued'],
  };
  const draft = { record: { id: 'first' }, values, edit: null };
  enqueueInspectionSave(department, draft, values);
  inspectionDrafts.setDraft({ ...draft, values: { ...values, photoKeys: ['queued', 'unsaved'] } });

  discardInspectionDraft(department, draft.record.id);

  expect(mediaUploads.store.getState().uploads).toEqual([{ key: 'queued' }]);
});
