import { QueryClient } from '@tanstack/react-query';
import { buildPage } from '@test/fake-server/responses';
import { createTestDepartment } from '@test/render-app';

import { buildNewInspectionValues } from '@/lib/inspection-form';

import { cacheInspection, inspectionKeys } from '../inspection-cache';
import { discardInspectionDraft, enqueueInspectionSave } from '../inspection-sync';

test("a stored follow-up closes the row in a station's cached list, and adds none", () => {
  const queryClient = new QueryClient();
  const queryKey = inspectionKeys.followUps('station-1');
  const previous = { id: 'first', followUpDate: '2027-01-04', followUpStatus: 'overdue' };
  queryClient.setQueryData(queryKey, { pages: [buildPage([previous])], pageParams: [null] });

  cacheInspection(queryClient, { id: 'second', previousInspectionId: previous.id });

  expect(queryClient.getQueryData(queryKey).pages[0].items).toMatchObject([
    { id: previous.id, followUpStatus: 'closed' },
  ]);
});

test('discarding edits cancels only the uploads that no queued save refers to', async () => {
  const { admin, phone } = await createTestDepartment();
  const department = (await phone.signIn(admin)).getDepartment(admin.member.departmentId);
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
