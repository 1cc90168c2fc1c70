import { QueryClient } from '@tanstack/react-query';
import { buildPage } from '@test/fake-server/responses';
import { addInspection, addOccupancy } from '@test/occupancy-records';
import { advanceTime, createTestDepartment } from '@test/render-app';

import { fetchInspection, updateInspection } from '@/api/inspections';
import { buildNewInspectionValues, pickInspectionContent } from '@/lib/inspection-form';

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

describe('photo edits', () => {
  const RETRY_DELAY_MS = 5000;

  /** Stores an inspection with the photo `first`, and a draft that edits it. */
  async function createEditDraft() {
    const { server, admin, phone } = await createTestDepartment();
    const { id } = await addInspection(admin, (await addOccupancy(admin)).id);
    const setStoredKeys = (photoKeys: string[]) =>
      updateInspection(admin.client, id, { photoKeys });
    const record = await setStoredKeys(['first']);
    const department = (await phone.signIn(admin)).getDepartment(admin.member.departmentId);
    const { inspectionDrafts } = department;
    const values = pickInspectionContent(record);
    inspectionDrafts.setDraft({ record, values, edit: { base: values, changes: {} } });

    return {
      server,
      setStoredKeys,
      updateDraft: (fields: object) =>
        inspectionDrafts.setDraft({ ...inspectionDrafts.getDraft(id), ...fields }),
      enqueueKeys: (photoKeys: string[]) =>
        enqueueInspectionSave(department, inspectionDrafts.getDraft(id), { ...values, photoKeys }),
      async fetchSyncedKeys() {
        await advanceTime(RETRY_DELAY_MS);
        return (await fetchInspection(admin.client, id)).photoKeys;
      },
    };
  }

  test("a save keeps another member's added photo", async () => {
    const { setStoredKeys, enqueueKeys, fetchSyncedKeys } = await createEditDraft();
    await setStoredKeys(['first', 'other']);

    enqueueKeys(['own']);

    expect(await fetchSyncedKeys()).toEqual(['other', 'own']);
  });

  test('a save does not restore a photo that another member removed', async () => {
    const { setStoredKeys, enqueueKeys, fetchSyncedKeys } = await createEditDraft();
    await setStoredKeys([]);

    enqueueKeys(['first', 'own']);

    expect(await fetchSyncedKeys()).toEqual(['own']);
  });

  test('a save includes the photo edits of the save that it replaces', async () => {
    const { enqueueKeys, fetchSyncedKeys } = await createEditDraft();

    enqueueKeys(['own']);
    enqueueKeys(['own', 'later']);

    expect(await fetchSyncedKeys()).toEqual(['own', 'later']);
  });

  test('a save removes a photo that an unacknowledged save added', async () => {
    const { server, enqueueKeys, fetchSyncedKeys } = await createEditDraft();
    server.loseNextResponse('patch', /inspections/);
    enqueueKeys(['first', 'own']);
    await advanceTime();

    enqueueKeys(['first']);

    expect(await fetchSyncedKeys()).toEqual(['first']);
  });

  test("a draft that outlasts its create keeps another member's added photo", async () => {
    const { setStoredKeys, updateDraft, enqueueKeys, fetchSyncedKeys } = await createEditDraft();
    updateDraft({ edit: null });
    enqueueKeys(['first']);
    updateDraft({ hasUnsavedEdits: true });
    await advanceTime();
    await setStoredKeys(['first', 'other']);

    enqueueKeys(['first', 'own']);

    expect(await fetchSyncedKeys()).toEqual(['first', 'other', 'own']);
  });

  test('a draft stored without basePhotoKeys sends the photos of its earlier save', async () => {
    const { updateDraft, enqueueKeys, fetchSyncedKeys } = await createEditDraft();
    const changes = { photoKeys: ['own'] };
    updateDraft({ edit: { base: changes, changes } });

    enqueueKeys(['own', 'later']);

    expect(await fetchSyncedKeys()).toEqual(['own', 'later']);
  });
});
