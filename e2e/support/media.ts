import { readFile } from 'node:fs/promises';

import { drawPng } from '@dev/images';
import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Presses the button `buttonName`, and selects `files` in the dialog that it opens. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Adds files to the photo field on screen. */
export function choosePhotos(page: Page, contents: Buffer[] = [drawPng(640, 480)]) {
  const files = contents.map((buffer, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  return chooseFiles(page, 'Library', files);
}

/** Runs `startSharing`, and returns the file that the app prints or shares. */
export async function readSharedFile(page: Page, startSharing: () => Promise<unknown>) {
  const download = page.waitForEvent('download');
  await startSharing();
  return readFile(await (await download).path(), 'utf8');
}
