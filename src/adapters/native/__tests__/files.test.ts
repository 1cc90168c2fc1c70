import { getDocumentAsync } from 'expo-document-picker';
import { DownloadTask, File } from 'expo-file-system';

import { nativeFiles } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { cache, documents } = nativeFiles;

const downloadRequest = {
  url: 'https://records.example.org/exports/archive',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  isBackground: false,
  onProgress: jest.fn(),
};

test('a written file is listed with its size, in a directory that did not exist', async () => {
  await documents.writeFile('plans/first/plan.jpg', new ArrayBuffer(12));

  expect(await documents.listFiles('plans/first')).toMatchObject([
    { name: 'plan.jpg', sizeBytes: 12 },
  ]);
});

test('an imported file leaves the cache directory', async () => {
  const { uri } = await cache.writeFile('picked.jpg', new ArrayBuffer(12));

  await documents.importFile(uri, 'uploads/photo.jpg');

  expect(await cache.findFile('picked.jpg')).toBeNull();
  expect(await documents.findFile('uploads/photo.jpg')).toMatchObject({ sizeBytes: 12 });
});

test('deleting a missing directory succeeds', async () => {
  await expect(documents.deleteDirectory('missing')).resolves.toBeUndefined();
});

test.each(['media/../../Documents/mmkv', 'media/..', 'media/%2e%2e'])(
  'the path %s is refused',
  async (path) => {
    await expect(cache.deleteDirectory(path)).rejects.toThrow('is not within its root');
  },
);

test('a download passes its headers, signal and session type to the system', async () => {
  const { url, headers, signal } = downloadRequest;
  const createTask = jest.spyOn(File, 'createDownloadTask');

  await cache.downloadFile(downloadRequest, 'shared/archive.zip');

  expect(createTask).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ name: 'archive.zip' }),
    expect.objectContaining({ headers, signal, sessionType: 'foreground' }),
  );
});

test('an interrupted download leaves no partial file', async () => {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementationOnce(async () => {
    await cache.writeFile('partial.zip', new ArrayBuffer(12));
    throw new Error('unexpected end of stream');
  });

  await expect(cache.downloadFile(downloadRequest, 'partial.zip')).rejects.toThrow('end of stream');

  expect(await cache.findFile('partial.zip')).toBeNull();
});

test('an aborted download leaves no partial file, also if its task never settles', async () => {
  const controller = new AbortController();
  await cache.writeFile('aborted.zip', new ArrayBuffer(12));
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockReturnValueOnce(new Promise(() => {}));

  const request = { ...downloadRequest, signal: controller.signal };
  const download = cache.downloadFile(request, 'aborted.zip');
  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(await cache.findFile('aborted.zip')).toBeNull();
});

test.each([
  ['Android', 'Unable to download a file: HTTP 401'],
  ['iOS', 'Unable to download a file: server returned HTTP 401'],
])("a download's status is parsed from the error message of %s", async (_platform, message) => {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockRejectedValueOnce(new Error(message));

  const download = cache.downloadFile(downloadRequest, 'archive.zip');

  await expect(download).rejects.toMatchObject({ status: 401 });
});

test('a canceled file picker returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile(['text/*'])).toBeNull();
});
