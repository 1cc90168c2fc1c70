import type { Page } from '@playwright/test';

import { getButton, getField } from '../../support/actions';
import { overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

const fillCurrentPassword = (page: Page) => getField(page, 'Current password').fill('old-password');

export const screens: ScreenDeclaration[] = [
  {
    route: '/account',
    user: 'new_user',
    scenes: {
      'name-step': { reviveResponse: overrideValues({ nameRequired: true }) },
      'password-step': { reviveResponse: overrideValues({ newPasswordRequired: true }) },
    },
  },
  {
    route: '/account/email',
    states: ['long'],
    scenes: { verified: { reviveResponse: overrideValues({ emailVerified: true }) } },
  },
  {
    route: '/account/correct-email',
    form: { submitLabel: 'Save and send link', fill: fillCurrentPassword },
    states: ['invalid', 'saving', 'save-failed', 'unsaved'],
  },
  {
    route: '/account/password',
    form: {
      submitLabel: 'Save password',
      async fill(page) {
        await fillCurrentPassword(page);
        await getField(page, 'New password').fill('a-longer-password');
      },
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved'],
  },
  {
    route: '/account/delete',
    form: { submitLabel: 'Delete my account' },
    states: ['invalid'],
    scenes: {
      confirm: {
        async act(page) {
          await fillCurrentPassword(page);
          await getButton(page, 'Delete my account').click();
        },
      },
    },
  },
];
