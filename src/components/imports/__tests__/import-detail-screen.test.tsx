import { buildImportPreview, IMPORT_ID } from '@test/import-builders';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import type { Import } from '@/api/schema';
import { PROGRESS_POLL_INTERVAL_MS } from '@/hooks/imports/use-imports';

async function renderImport(overrides: Partial<Import>) {
  const { server, phone, admin } = await createTestDepartment();
  const record = buildImportPreview(overrides);
  server.router.addRoute('get', '/imports/{id}', () => record);
  await phone.signIn(admin);
  await renderApp(phone, `/imports/${IMPORT_ID}`);
  const updateRecord = (changes: Partial<Import>) => Object.assign(record, changes);
  return { router: server.router, updateRecord };
}

test('a running import shows its progress until it completes', async () => {
  const { updateRecord } = await renderImport({ status: 'running', createdCount: 1 });
  expect(screen.getByText('25%')).toBeVisible();

  updateRecord({ status: 'completed', createdCount: 4 });
  await advanceTime(2 * PROGRESS_POLL_INTERVAL_MS);

  expect(screen.getByText('Import complete')).toBeVisible();
});

test('an interrupted import can be finished', async () => {
  const { router, updateRecord } = await renderImport({ status: 'failed', createdCount: 1 });
  router.addRoute('post', '/imports/{id}/commit', () =>
    updateRecord({ status: 'completed', createdCount: 4 }),
  );

  await pressControl('Finish import');

  expect(screen.getByText('4 incidents imported')).toBeVisible();
});

test('an interrupted undo offers only to finish the undo', async () => {
  const { router, updateRecord } = await renderImport({
    status: 'failed',
    createdCount: 4,
    deletedCount: 1,
  });
  router.addRoute('post', '/imports/{id}/undo', () =>
    updateRecord({ status: 'undone', deletedCount: 4 }),
  );
  expect(screen.queryByText(/Finish (the )?import/)).toBeNull();

  await pressControl('Finish undo');

  expect(screen.getByText('4 incidents removed')).toBeVisible();
});

test('an interrupted undo counts the records that it has yet to remove', async () => {
  await renderImport({ status: 'failed', createdCount: 4, deletedCount: 1 });

  expect(screen.getByText('3 incidents not removed yet')).toBeVisible();
});

test('an undo that was interrupted before its first deletion is offered again', async () => {
  await renderImport({ status: 'failed', createdCount: 4, deletedCount: 0 });

  expect(screen.getByText(/^The import or its undo was interrupted/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Undo import' })).toBeVisible();
});

test('an interrupted import whose file has expired restarts with the same record type', async () => {
  await renderImport({ status: 'failed', entityType: 'member', fileExpiresAt: null });

  await pressControl('Choose the file again');

  expect(screen.getByRole('radio', { name: /^Members/ })).toBeChecked();
});

test('an undone import counts the records that were kept', async () => {
  await renderImport({ status: 'undone', createdCount: 4, deletedCount: 3 });

  expect(screen.getByText('3 incidents removed')).toBeVisible();
  expect(screen.getByText('1 incident kept')).toBeVisible();
});

test('inviting imported members reports those beyond the daily limit', async () => {
  const { router } = await renderImport({
    status: 'completed',
    entityType: 'member',
    createdCount: 4,
  });
  router.addRoute('post', '/imports/{id}/invites', () => ({ invitedCount: 1, remainingCount: 3 }));

  await pressControl('Invite imported members');
  await pressControl('Send invites');

  expect(screen.getByText('1 invite sent')).toBeVisible();
  expect(screen.getByText(/invite the other 3/)).toBeVisible();
});
