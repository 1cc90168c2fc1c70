import { throwFieldError } from '@test/fake-server/responses';
import { buildImportPreview } from '@test/import-builders';
import { createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { ImportPreview, ImportSettingsRequest } from '@/api/schema';

afterEach(() => jest.restoreAllMocks());

async function renderWithFile(overrides: Partial<ImportPreview> = {}) {
  const context = await createTestDepartment();
  const handleUpload = jest.fn(() => buildImportPreview(overrides));
  const handlePreview = jest.fn<ImportPreview | Promise<ImportPreview>, [ImportSettingsRequest]>(
    () => buildImportPreview(),
  );
  context.server.router.addRoute('post', '/imports', handleUpload);
  context.server.router.addRoute('post', '/imports/{id}/preview', ({ body }) =>
    handlePreview(body),
  );
  await context.phone.signIn(context.admin);
  await renderApp(context.phone, '/imports/new');
  await pressControl('Choose file');
  return { ...context, handleUpload, handlePreview };
}

async function mapAddressColumn() {
  await pressControl(/^Address/);
  await pressControl(/^Where/, 'radio');
}

test("the review shows sample times in the department's time zone", async () => {
  await renderWithFile();

  await pressControl('Next');
  await pressControl('Next');

  expect(screen.getByText('Mar 4, 2025, 23:30')).toBeVisible();
});

test('a file that cannot be decoded shows the cause and the remedy', async () => {
  const { handleUpload } = await renderWithFile();
  handleUpload.mockImplementation(() => throwFieldError('file', 'unsupported_encoding'));

  await pressControl('Next');

  expect(screen.getByText(/isn't UTF-8.*save it as "CSV UTF-8"/)).toBeVisible();
});

test('a required field without a column blocks the next step', async () => {
  await renderWithFile({ mapping: {}, missingFields: ['openedAt'] });

  await pressControl('Next');

  expect(screen.getByText('Choose a column for: Call received')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a mapping edit survives a failed request', async () => {
  const { phone, handlePreview } = await renderWithFile();
  await pressControl('Next');
  await mapAddressColumn();
  phone.setConnected(false);
  await pressControl('Next');
  phone.setConnected(true);

  await pressControl('Next');

  expect(handlePreview.mock.calls).toEqual([[{ mapping: { openedAt: 0, address: 1 } }]]);
  expect(screen.getByText('4 incidents to import')).toBeVisible();
});

test('a header row change requests a new mapping', async () => {
  const { handlePreview } = await renderWithFile();
  await pressControl('Next');
  await mapAddressColumn();

  await pressControl(/^Row with the column names/);
  await pressControl('No column names', 'radio');

  expect(handlePreview.mock.calls).toEqual([[{ headerRow: null }]]);
});

test('a chosen date order stays editable once the dates are no longer ambiguous', async () => {
  await renderWithFile({ isDateOrderAmbiguous: true });
  await pressControl('Next');
  await pressControl('Next');
  await pressControl(/^Day first/, 'radio');
  await pressControl('Next');

  await pressControl('Previous');

  expect(screen.getByText('Month or day first?')).toBeVisible();
});

test('a record type change uploads the file again', async () => {
  const { handleUpload } = await renderWithFile();
  await pressControl('Next');
  await pressControl('Previous');

  await pressControl(/^Members/, 'radio');
  await pressControl('Next');

  expect(handleUpload).toHaveBeenCalledTimes(2);
});

test("confirming the exit after an edit deletes the phone's copy of the file", async () => {
  const { phone } = await renderWithFile();
  await pressControl('Next');
  await mapAddressColumn();

  await pressControl('Back');
  await pressControl('Leave');

  expect(phone.files.listUris('cache')).toEqual([]);
});

test("Android's back button closes a sheet that opened during a request", async () => {
  const { handlePreview } = await renderWithFile();
  const backListeners = new Set<() => void>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener as () => void);
    return { remove: () => backListeners.delete(listener as () => void) };
  });
  let resolvePreview = (_preview: ImportPreview) => {};
  handlePreview.mockReturnValue(new Promise((resolve) => (resolvePreview = resolve)));
  await pressControl('Next');
  await mapAddressColumn();
  await pressControl('Next');
  await pressControl('Back');
  resolvePreview(buildImportPreview());
  await screen.findByText('4 incidents to import', { includeHiddenElements: true });

  act(() => [...backListeners].at(-1)?.());

  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

test('an empty list starts an import of its own record type', async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/apparatus');

  await pressControl('Import a spreadsheet');

  expect(screen.getByRole('radio', { name: /^Apparatus/ })).toBeChecked();
});
