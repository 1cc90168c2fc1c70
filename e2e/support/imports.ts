import type { Page } from '@playwright/test';

import { getButton } from './actions';
import { chooseFiles } from './media';

export function chooseCsvFile(page: Page, name: string, content: string) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFiles(page, 'Choose file', [file]);
}

/** Presses Next in the import wizard, and waits for the step titled `heading`. */
export async function openNextStep(page: Page, heading: string) {
  await getButton(page, 'Next').click();
  await page.getByRole('heading', { name: heading }).waitFor();
}
