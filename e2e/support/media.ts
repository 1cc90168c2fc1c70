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

/** Runs `startSharing`, and returns the file that the app prints or shares. */
export async function readSharedFile(page: Page, startSharing: () => Promise<unknown>) {
  const download = page.waitForEvent('download');
  await startSharing();
  return readFile(await (await download).path(), 'utf8');
}
