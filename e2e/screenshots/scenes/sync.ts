import type { Page } from '@playwright/test';

import { getButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

async function queueStatusChange(page: Page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Responding').first().click();
  await getButton(page, /1 waiting to send|1 item was not sent/).click();
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/unsent',
    states: ['offline'],
    scenes: {
      pending: { writes: 'aborted', act: queueStatusChange },
      retrying: { writes: 'error', act: queueStatusChange },
      rejected: { writes: 'rejected', act: queueStatusChange },
      'confirm-discard': {
        writes: 'rejected',
        async act(page) {
          await queueStatusChange(page);
          await getButton(page, 'Discard').click();
        },
      },
    },
  },
  { route: '/departments/unsent', user: 'new_user' },
];
