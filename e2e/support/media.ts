import { readFile } from 'node:fs/promises';

import { drawPng } from '@dev/images';
import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Adds files to the photo field on screen. */
export async function choosePhotos(page: Page, contents: Buffer[] = [drawPng(640, 480)]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (
    await fileChooser
  ).setFiles(
    contents.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })),
  );
}

/** Runs `startPrinting`, and returns the HTML that the app hands to the printing adapter. */
export async function readPrintedHtml(page: Page, startPrinting: () => Promise<unknown>) {
  const download = page.waitForEvent('download');
  await startPrinting();
  return readFile(await (await download).path(), 'utf8');
}
