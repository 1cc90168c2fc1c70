import type { Page } from '@playwright/test';

import { getButton, getField } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

const getMailLink = async () => ({ token: 'expired', server: process.env.E2E_SERVER_URL! });

async function fillCredentials(page: Page) {
  await getField(page, 'Email').fill('noel.abbott@example.org');
  await getField(page, 'Password').fill('wrong-password');
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/sign-in',
    user: 'signed_out',
    form: { submitLabel: 'Sign in', fill: fillCredentials },
    states: ['invalid', 'saving', 'save-failed'],
    scenes: {
      'link-sent': {
        writes: 'served',
        async act(page) {
          await fillCredentials(page);
          await getButton(page, 'Email me a sign-in link').click();
        },
      },
    },
  },
  {
    route: '/sign-up',
    user: 'signed_out',
    form: {
      submitLabel: 'Sign up',
      async fill(page) {
        await getField(page, 'Full name').fill('Noel Abbott');
        await fillCredentials(page);
      },
    },
    states: ['invalid', 'saving', 'save-failed'],
  },
  {
    route: '/server',
    user: 'signed_out',
    form: { submitLabel: 'Connect' },
    states: ['invalid'],
  },
  {
    route: '/magic-link',
    getParams: getMailLink,
    scenes: {
      'signing-in': { user: 'signed_out' },
      error: { user: 'signed_out', writes: 'error' },
      expired: { user: 'signed_out', writes: 'served' },
    },
  },
  {
    route: '/verify-email',
    user: 'new_user',
    getParams: getMailLink,
    scenes: {
      'signed-out': { user: 'signed_out' },
      error: { writes: 'error' },
      expired: { writes: 'served' },
    },
  },
];
