import { migrateVersion1Draft } from '@test/inspection-drafts';
import { addInspection, addOccupancy } from '@test/occupancy-records';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { randomUUID } from 'expo-crypto';

import { fetchInspection, updateInspection } from '@/api/inspections';
import { buildNewInspectionValues, pickInspectionContent } from '@/lib/inspection-form';
import { toastStore } from '@/stores/toasts';

import { enqueueInspectionSave } from '../inspection-queue';

const RETRY_DELAY_MS = 5000;

/** Stores an inspection whose `field` is `initialValue`, and a draft that edits it. */
async function createEditDraft(field: 'photoKeys' | 'violations', initialValue: unknown) {
  const { server, admin, phone } = await createTestDepartment();
  const { id } = await addInspection(admin, (await addOccupancy(admin)).id);
  const setStoredValue = (value: unknown) => updateInspection(admin.client, id, { [field]: value });
  const record = await setStoredValue(initialValue);
  const department = await phone.signInToDepartment(admin);
  const { inspectionDrafts } = department;
  const values = pickInspectionContent(record);
  inspectionDrafts.setDraft({ record, values, edit: { base: values, changes: {} } });

  return {
    server,
    setStoredValue,
    updateDraft: (fields: object) =>
      inspectionDrafts.setDraft({ ...inspectionDrafts.getDraft(id), ...fields }),
    enqueueValue: (value: unknown) =>
      enqueueInspectionSave(department, inspectionDrafts.getDraft(id), {
        ...values,
        [field]: value,
      }),
    async fetchSyncedValue() {
      await advanceTime(RETRY_DELAY_MS);
      return (await fetchInspection(admin.client, id))[field];
    },
  };
}

describe('photo edits', () => {
  const createPhotoDraft = () => createEditDraft('photoKeys', ['first']);

  test("a save keeps another member's added photo", async () => {
    const { setStoredValue, enqueueValue, fetchSyncedValue } = await createPhotoDraft();
    await setStoredValue(['first', 'other']);

    enqueueValue(['own']);

    expect(await fetchSyncedValue()).toEqual(['other', 'own']);
  });

  test('a save does not restore a photo that another member removed', async () => {
    const { setStoredValue, enqueueValue, fetchSyncedValue } = await createPhotoDraft();
    await setStoredValue([]);

    enqueueValue(['first', 'own']);

    expect(await fetchSyncedValue()).toEqual(['own']);
  });

  test('a save includes the photo edits of the save that it replaces', async () => {
    const { enqueueValue, fetchSyncedValue } = await createPhotoDraft();

    enqueueValue(['own']);
    enqueueValue(['own', 'later']);

    expect(await fetchSyncedValue()).toEqual(['own', 'later']);
  });

  test('a save removes a photo that an unacknowledged save added', async () => {
    const { server, enqueueValue, fetchSyncedValue } = await createPhotoDraft();
    server.loseNextResponse('patch', /inspections/);
    enqueueValue(['first', 'own']);
    await advanceTime();

    enqueueValue(['first']);

    expect(await fetchSyncedValue()).toEqual(['first']);
  });

  test("a draft that outlasts its create keeps another member's added photo", async () => {
    const { setStoredValue, updateDraft, enqueueValue, fetchSyncedValue } =
      await createPhotoDraft();
    updateDraft({ edit: null });
    enqueueValue(['first']);
    updateDraft({ hasUnsavedEdits: true });
    await advanceTime();
    await setStoredValue(['first', 'other']);

    enqueueValue(['first', 'own']);

    expect(await fetchSyncedValue()).toEqual(['first', 'other', 'own']);
  });

  test('a draft stored without basePhotoKeys sends the photos of its earlier save', async () => {
    const { updateDraft, enqueueValue, fetchSyncedValue } = await createPhotoDraft();
    const changes = { photoKeys: ['own'] };
    updateDraft({ edit: { base: { ...changes, violations: '' }, changes } });

    enqueueValue(['own', 'later']);

    expect(await fetchSyncedValue()).toEqual(['own', 'later']);
  });
});

describe('violation edits', () => {
  const createViolationsDraft = () => createEditDraft('violations', 'Exit\nAlarm');

  test.each([
    ['both added lines', 'Exit\nAlarm\nOther', 'Exit\nAlarm\nOwn', 'Exit\nAlarm\nOther\nOwn'],
    ['both edits of one line', 'Exit\nAlarm A', 'Exit\nAlarm B', 'Exit\nAlarm A\nAlarm B'],
    ['the index of an edited line', 'Exit\nAlarm\nOther', 'Exit B\nAlarm', 'Exit B\nAlarm\nOther'],
    ["another member's removal", 'Alarm', 'Exit\nAlarm\nOwn', 'Alarm\nOwn'],
    ['a repeated line', 'Exit\nAlarm\nB\nAlarm', 'Alarm\nOwn', 'Alarm\nB\nAlarm\nOwn'],
    ['its own text if the merge is empty', 'Exit', 'Alarm', 'Alarm'],
    ['its line order without another edit', 'Exit\nAlarm', 'Own\nAlarm\nExit', 'Own\nAlarm\nExit'],
  ])('a save keeps %s', async (_name, other, own, expected) => {
    const { setStoredValue, enqueueValue, fetchSyncedValue } = await createViolationsDraft();
    await setStoredValue(other);

    enqueueValue(own);

    expect(await fetchSyncedValue()).toBe(expected);
  });

  test('a merge is announced', async () => {
    const { setStoredValue, enqueueValue } = await createViolationsDraft();
    await setStoredValue('Other');

    enqueueValue('Own');
    await advanceTime();

    expect(toastStore.getState().toast?.message).toMatch(/Both edits were kept/);
  });

  test('a save reverts the edit of an unacknowledged save', async () => {
    const { server, enqueueValue, fetchSyncedValue } = await createViolationsDraft();
    server.loseNextResponse('patch', /inspections/);
    enqueueValue('Exit\nOwn');
    await advanceTime();

    enqueueValue('Exit\nAlarm');

    expect(await fetchSyncedValue()).toBe('Exit\nAlarm');
  });

  test('a draft stored without baseViolationKeys sends the text of its earlier save', async () => {
    const { updateDraft, enqueueValue, fetchSyncedValue } = await createViolationsDraft();
    const changes = { violations: 'Own' };
    updateDraft({ edit: { base: { ...changes, photoKeys: [] }, changes } });

    enqueueValue('Own\nLater');

    expect(await fetchSyncedValue()).toBe('Own\nLater');
  });
});

describe('saves of a new inspection', () => {
  async function createNewDraft() {
    const { server, admin, phone } = await createTestDepartment();
    const id = randomUUID();
    const occupancyId = (await addOccupancy(admin)).id;
    const department = await phone.signInToDepartment(admin);
    const { inspectionDrafts } = department;
    const values = {
      ...buildNewInspectionValues('2026-03-02', admin.member.id, 'Exit'),
      result: 'fail',
    };
    inspectionDrafts.setDraft({ record: { id, occupancyId }, values, edit: null });

    return {
      server,
      queueStore: department.syncQueue.store,
      getDraft: () => inspectionDrafts.getDraft(id),
      setDraft: inspectionDrafts.setDraft,
      updateStoredFields: (fields: object) => updateInspection(admin.client, id, fields),
      enqueueFields(fields: object, opened = inspectionDrafts.getDraft(id)) {
        const draft = inspectionDrafts.getLatestDraft(opened);
        enqueueInspectionSave(department, draft, { ...values, ...fields });
      },
      async fetchSyncedInspection() {
        await advanceTime(RETRY_DELAY_MS);
        return fetchInspection(admin.client, id);
      },
    };
  }

  const OTHER_EDIT = { result: 'reinspect', violations: 'Exit\nOther' };

  test.each([
    ['one save', [{}]],
    ['a save that replaced an unattempted one', [{ result: 'reinspect' }, {}]],
  ])("a retry keeps another member's edit after the lost response to %s", async (_name, saves) => {
    const { server, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    server.loseNextResponse('post', /inspections/);
    saves.forEach((fields) => enqueueFields(fields));
    await advanceTime();

    await updateStoredFields(OTHER_EDIT);

    expect(await fetchSyncedInspection()).toMatchObject(OTHER_EDIT);
  });

  test('a second save sends only the changes since the unacknowledged save', async () => {
    const { server, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    server.loseNextResponse('post', /inspections/);
    enqueueFields({});
    await advanceTime();
    await updateStoredFields(OTHER_EDIT);

    enqueueFields({ violations: 'Exit\nOwn' });

    expect(await fetchSyncedInspection()).toMatchObject({
      result: 'reinspect',
      violations: 'Exit\nOther\nOwn',
    });
  });

  test('a create stored without createChanges sends every field', async () => {
    const { server, queueStore, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    server.loseNextResponse('post', /inspections/);
    enqueueFields({});
    await advanceTime();
    await updateStoredFields(OTHER_EDIT);

    delete queueStore.getState().mutations[0].payload.createChanges;

    expect(await fetchSyncedInspection()).toMatchObject({ result: 'fail', violations: 'Exit' });
  });

  test('the next save of a migrated version 1 draft sends every field', async () => {
    const { server, getDraft, setDraft, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    server.loseNextResponse('post', /inspections/);
    enqueueFields({});
    await advanceTime();
    await updateStoredFields(OTHER_EDIT);
    setDraft(migrateVersion1Draft({ ...getDraft(), createEdit: undefined }));

    enqueueFields({ violations: 'Exit\nOwn' });

    expect(await fetchSyncedInspection()).toMatchObject({
      result: 'fail',
      violations: 'Exit\nOwn',
    });
  });

  test('a form opened before the acknowledgement sends only its own changes', async () => {
    const { getDraft, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    enqueueFields({});
    const opened = getDraft();
    await advanceTime();
    await updateStoredFields(OTHER_EDIT);

    enqueueFields({ date: '2026-03-01' }, opened);

    expect(await fetchSyncedInspection()).toMatchObject({ ...OTHER_EDIT, date: '2026-03-01' });
  });

  test('an open form does not repeat an edit that the server has acknowledged', async () => {
    const { getDraft, enqueueFields, updateStoredFields, fetchSyncedInspection } =
      await createNewDraft();
    enqueueFields({});
    const created = getDraft();
    await advanceTime();
    enqueueFields({ date: '2026-03-01' }, created);
    const opened = getDraft();
    await advanceTime();
    await updateStoredFields({ date: '2026-02-28' });

    enqueueFields({ date: '2026-03-01', result: 'reinspect' }, opened);

    expect(await fetchSyncedInspection()).toMatchObject({
      date: '2026-02-28',
      result: 'reinspect',
    });
  });
});
