import type { Page } from '@playwright/test';

import { getButton } from '../../support/actions';
import { findIncident } from '../harness/demo-records';
import { overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

const showList = (page: Page) => getButton(page, 'Show list').click();

/** The demo's pings are stale two minutes after seeding. */
function refreshPingTime(key: string, value: unknown) {
  return key === 'at' ? new Date(Date.now() - 8000).toISOString() : value;
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/map',
    reviveResponse: refreshPingTime,
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'empty'],
    scenes: { list: { act: showList } },
  },
  {
    route: '/incidents/[id]/map',
    getParams: findIncident({ status: 'active' }),
    reviveResponse: refreshPingTime,
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'not-found'],
    scenes: {
      empty: { getParams: findIncident({ status: 'open' }) },
      'no-pin': {
        getParams: findIncident({ status: 'open' }),
        reviveResponse: overrideValues({ lat: null, lng: null }),
      },
      list: { act: showList },
      responder: { user: 'responder' },
      'member-picker': { act: (page) => getButton(page, "Set a member's status").click() },
      'member-status': { act: (page) => getButton(page, /Dana Brandt/).click() },
    },
  },
];
