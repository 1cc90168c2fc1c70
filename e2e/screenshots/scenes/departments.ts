import type { Page } from '@playwright/test';

import { getButton, getField } from '../../support/actions';
import { ROUTE_HANDLERS } from '../harness/network';
import { overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';
import { waitForStableDom } from '../harness/stable-dom';

const openTimeZones = (page: Page) => getButton(page, /^Time zone/).click();

export const screens: ScreenDeclaration[] = [
  {
    route: '/departments',
    states: ['long', 'offline'],
    scenes: {
      empty: { user: 'new_user' },
      deactivated: { reviveResponse: overrideValues({ active: false }) },
      loading: {
        user: 'new_user',
        prepare: (page) => page.route('**/memberships*', ROUTE_HANDLERS.pending),
      },
      error: {
        user: 'new_user',
        prepare: (page) => page.route('**/memberships*', ROUTE_HANDLERS.error),
      },
    },
  },
  {
    route: '/departments/new',
    user: 'new_user',
    form: {
      submitLabel: 'Create department',
      fill: (page) => getField(page, 'Department name').fill('Cedar Gap Fire'),
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved'],
    scenes: {
      'time-zones': { act: openTimeZones },
      'time-zones-no-results': {
        async act(page) {
          await openTimeZones(page);
          const searchField = getField(page, 'Search');
          await searchField.waitFor();
          // Focus during the opening animation makes the browser scroll the sheet's container.
          await waitForStableDom(page);
          await searchField.fill('Atlantis');
        },
      },
    },
  },
  {
    route: '/departments/join',
    user: 'new_user',
    form: {
      submitLabel: 'Join department',
      fill: (page) => getField(page, 'Invite code').fill('K7MQ-42XD'),
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved'],
  },
];
