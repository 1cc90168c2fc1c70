import { type ApiMember, createMember } from '@dev/api-users';

import { createReport, discardReport, fetchReport, saveReport, submitReport } from '@/api/reports';

import { openIncident } from '../records';
import { addDraftReport, NARRATIVE } from '../report-records';
import { expect, test } from './fixtures';

async function createDraft(author: ApiMember, narrative = NARRATIVE) {
  return addDraftReport(author, (await openIncident(author)).id, { narrative });
}

test('an incident has one report', async ({ admin }) => {
  const { incidentId } = await createDraft(admin);

  await expect(createReport(admin.client, { incidentId })).rejects.toMatchObject({
    status: 409,
    code: 'report_already_exists',
  });
});

test('a repeated save succeeds at its old version', async ({ admin }) => {
  const draft = await createDraft(admin);

  expect(await saveReport(admin.client, draft.id, { version: 1, narrative: NARRATIVE })).toEqual(
    draft,
  );
});

test('a different save at an old version is a conflict', async ({ admin }) => {
  const { id } = await createDraft(admin);

  await expect(
    saveReport(admin.client, id, { version: 1, narrative: 'Other' }),
  ).rejects.toMatchObject({ status: 409, code: 'version_conflict' });
});

test('submit rejects a short narrative', async ({ admin }) => {
  const { id, version } = await createDraft(admin, 'Fire');

  await expect(submitReport(admin.client, id, version)).rejects.toMatchObject({
    status: 422,
    fieldErrors: [{ field: 'narrative' }],
  });
});

test('a submitted report is read-only', async ({ admin }) => {
  const draft = await createDraft(admin);
  const { id, version } = await submitReport(admin.client, draft.id, draft.version);

  await expect(saveReport(admin.client, id, { version, injuries: 1 })).rejects.toMatchObject({
    status: 409,
    code: 'report_read_only',
  });
});

test('a draft is discarded only at its current version', async ({ admin }) => {
  const { id, version } = await createDraft(admin);
  await expect(discardReport(admin.client, id, 1)).rejects.toMatchObject({
    code: 'version_conflict',
  });

  await discardReport(admin.client, id, version);

  await expect(fetchReport(admin.client, id)).rejects.toMatchObject({ code: 'not_found' });
});

test('a member who is not listed cannot read a report', async ({ admin }) => {
  const { id } = await createDraft(admin);
  const responder = await createMember(admin, 'responder');

  await expect(fetchReport(responder.client, id)).rejects.toMatchObject({ status: 403 });
});
