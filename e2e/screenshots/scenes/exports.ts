import type { Page } from '@playwright/test';

import { getButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

const startDownload = (page: Page) => getButton(page, 'Download archive').click();

export const screens: ScreenDeclaration[] = [
  {
    route: '/exports',
    scenes: {
      downloading: { reads: 'pending', act: (page) => getButton(page, 'Members').click() },
    },
  },
  {
    route: '/exports/archive',
    scenes: {
      downloading: { reads: 'pending', act: startDownload },
      error: { reads: 'error', act: startDownload },
      downloaded: {
        // The real route writes an activity entry, which other scenes would show.
        prepare: (page) =>
          page.route(`${process.env.E2E_SERVER_URL}/exports/archive`, (route) =>
            route.fulfill({ contentType: 'application/zip', body: Buffer.alloc(480_000) }),
          ),
        act: (page) => startDownload(page).then(() => getButton(page, 'Save or share').waitFor()),
      },
    },
  },
];
