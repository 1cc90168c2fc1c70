import { throwProblem } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { randomUUID } from 'expo-crypto';

import { DownloadStatusError } from '@/adapters/files';
import { downloadNerisReport } from '@/api/neris';

import { downloadToFile, type FileDownload } from '../file-downloads';

test("a download that gets a 409 rejects with the server's error code", async () => {
  const { server, admin, phone } = await createTestDepartment();
  const department = await phone.signInToDepartment(admin);
  server.router.addRoute('get', '/reports/{id}/neris', () => throwProblem(409, 'neris_incomplete'));
  phone.files.fetchDownload.mockRejectedValue(new DownloadStatusError(409));
  const download: FileDownload = {
    baseName: 'neris-2027-0001',
    extension: 'json',
    sendRequest: (client, overrides) => downloadNerisReport(client, randomUUID(), overrides),
  };

  const result = downloadToFile(department, download, {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  }).catch((error: unknown) => error);
  await advanceTime();

  expect(await result).toMatchObject({ code: 'neris_incomplete' });
});
