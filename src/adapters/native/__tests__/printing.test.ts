import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from '../files';
import { nativePrinting } from '../printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { cache } = nativeFiles;

beforeEach(async () => {
  printToFileAsync.mockResolvedValue(await cache.writeFile('Print/1.pdf', new ArrayBuffer(12)));
});

test("a PDF is shared under the document's name", async () => {
  await nativePrinting.sharePdf('<p>Report</p>', 'Report 2027-0042');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Report-2027-0042\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test("a PDF's text size does not follow Android's font scale", async () => {
  await nativePrinting.sharePdf('<p>Report</p>', 'Report 2027-0043');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
