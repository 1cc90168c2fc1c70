import type { Page } from '@playwright/test';

import { fetchUnreportedIncidents } from '@/api/reports';

import { getButton, pickDate } from '../../support/actions';
import { overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

const openTypePicker = (page: Page) =>
  getButton(page.getByRole('group', { name: 'Incident type' }), 'More').click();

async function addIncidentType(page: Page, name: string) {
  await openTypePicker(page);
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Search').fill(name);
  await sheet.getByRole('checkbox', { name }).first().click();
  await sheet.waitFor({ state: 'detached' });
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/incidents/[id]/report',
    getParams: async (client) => ({
      id: (await fetchUnreportedIncidents(client, {})).items[0]!.id,
    }),
    maxHeight: 8000,
    // These types open the fire, alarm and hazard groups.
    async act(page) {
      await addIncidentType(page, 'Room and contents fire');
      await addIncidentType(page, 'Fuel spill');
      await getButton(page, 'Add a person').click();
    },
    scenes: { 'type-picker': { act: openTypePicker } },
  },
  {
    route: '/neris',
    states: ['empty'],
    scenes: {
      invalid: { user: 'new_admin', act: (page) => getButton(page, 'Turn on NERIS').click() },
      'confirm-disable': { act: (page) => getButton(page, 'Turn off NERIS').click() },
    },
  },
  {
    route: '/neris/export',
    states: ['long', 'error'],
    scenes: {
      empty: {
        reviveResponse: overrideValues({ exportedCount: 0, omittedCount: 0 }),
      },
      invalid: { act: (page) => pickDate(page, 'From', '2020-01-01') },
    },
  },
];
