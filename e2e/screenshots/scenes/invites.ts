import { fetchInvites } from '@/api/invites';
import { DAY_MS } from '@/lib/instants';

import { getButton, getField } from '../../support/actions';
import { overrideValues } from '../harness/revivers';
import type { SceneOptions, ScreenDeclaration } from '../harness/scene';

const EXPIRED: SceneOptions = {
  reviveResponse: overrideValues({ expiresAt: '2026-03-02T20:30:00Z' }),
};

export const screens: ScreenDeclaration[] = [
  { route: '/invites', states: ['long', 'empty'], scenes: { expired: EXPIRED } },
  {
    route: '/invites/[id]',
    getParams: async (client) => ({ id: (await fetchInvites(client))[0]!.id }),
    states: ['long', 'not-found'],
    scenes: {
      expired: EXPIRED,
      'resend-failed': { writes: 'error', act: (page) => getButton(page, 'Resend invite').click() },
      'confirm-revoke': { act: (page) => getButton(page, 'Revoke invite').click() },
    },
  },
  {
    route: '/invites/new',
    form: { submitLabel: 'Create invite' },
    states: ['invalid'],
    scenes: {
      created: {
        async prepare(page) {
          const json = {
            code: 'K7MQ4XWD',
            email: 'ida.berg@example.org',
            role: 'responder',
            expiresAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
          };
          await page.route('**/invites', (route) => route.fulfill({ json }));
        },
        async act(page) {
          await getField(page, 'Email').fill('ida.berg@example.org');
          await getButton(page, 'Create invite').click();
        },
      },
    },
  },
];
