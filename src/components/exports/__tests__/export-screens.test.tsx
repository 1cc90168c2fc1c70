import { createMember } from '@dev/api-users';
import { addApparatus } from '@test/apparatus-records';
import { createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { type DownloadRequest, DownloadStatusError } from '@/adapters/files';

async function renderAsAdmin(url: string) {
  const { phone, admin } = await createTestDepartment();
  await addApparatus(admin);
  await phone.signIn(admin);
  await renderApp(phone, url);
  return phone.files;
}

function waitUntilAborted({ signal, onProgress }: DownloadRequest) {
  onProgress(5_000_000);
  return new Promise<ArrayBuffer>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the download was aborted')));
  });
}

test("a list's export has its current filters", async () => {
  const files = await renderAsAdmin('/apparatus');
  await pressControl(/^Out of Service/, 'radio');

  await pressControl('Export as CSV');

  expect(files.fetchDownload.mock.lastCall?.[0].url).toMatch(
    /^https:\/\/records\.example\.org\/exports\/apparatus\?.*status=out_of_service/,
  );
  expect(files.shareFile).toHaveBeenCalledWith(expect.anything(), 'text/csv');
});

test('a responder has no export button', async () => {
  const { phone, admin } = await createTestDepartment();
  const { unitNumber } = await addApparatus(admin);
  await phone.signIn(await createMember(admin, 'responder'));

  await renderApp(phone, '/apparatus');

  expect(await screen.findByText(unitNumber)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Export as CSV' })).toBeNull();
});

test('a download that gets 401 is repeated with a refreshed token', async () => {
  const files = await renderAsAdmin('/exports/archive');
  files.fetchDownload.mockRejectedValueOnce(new DownloadStatusError(401));

  await pressControl('Download archive');

  const tokens = files.fetchDownload.mock.calls.map(([{ headers }]) => headers.Authorization);
  expect(new Set(tokens).size).toBe(2);
  expect(files.shareFile).toHaveBeenCalledWith(expect.anything(), 'application/zip');
});

test('an interrupted download shows an error and shares nothing', async () => {
  const files = await renderAsAdmin('/exports/archive');
  files.fetchDownload.mockRejectedValueOnce(new Error('unexpected end of stream'));

  await pressControl('Download archive');

  expect(screen.getByText(/The download didn't finish/)).toBeVisible();
  expect(files.shareFile).not.toHaveBeenCalled();
});

test('a canceled download shows neither an error nor the Offline banner', async () => {
  const files = await renderAsAdmin('/exports/archive');
  files.fetchDownload.mockImplementationOnce(waitUntilAborted);
  await pressControl('Download archive');
  expect(screen.getByText('5.0 MB downloaded')).toBeVisible();

  await pressControl('Cancel');

  expect(files.fetchDownload.mock.lastCall?.[0].signal.aborted).toBe(true);
  expect(screen.queryByText(/Offline|didn't finish/)).toBeNull();
});

test('a new archive replaces the previous one on the phone', async () => {
  const files = await renderAsAdmin('/exports/archive');
  await files.cache.writeFile('shared/zip/previous.zip', new ArrayBuffer(64));

  await pressControl('Download archive');

  expect(files.listUris('cache')).toEqual([expect.stringMatching(/archive-.*-Test-Fire\.zip$/)]);
});
