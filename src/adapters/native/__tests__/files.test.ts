import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from '../files';
import { nativePrinting } from '../printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { cache, documents } = nativeFiles;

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

test("a PDF is shared under the document's name", async () => {
  printToFileAsync.mockResolvedValue(await cache.writeFile('Print/1.pdf', new ArrayBuffer(12)));

  await nativePrinting.sharePdf('<p>Report</p>', 'Report 2027-0042');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Report-2027-0042\.pdf$/), {
    mimeType: 'application/pdf',
  });
});
