import type { Page } from '@playwright/test';

import { fetchApparatusIncidents, fetchFleet } from '@/api/apparatus';
import type { ApiClient } from '@/api/client';
import { fetchEquipmentChecks, fetchEquipmentItems, fetchOpenDefects } from '@/api/equipment';
import { fetchMaintenanceLog } from '@/api/maintenance';

import { chooseMenuAction, getButton, getField } from '../../support/actions';
import { selectTab } from '../harness/page-actions';
import { enlargeValue, overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

function findApparatus(unitNumber: string) {
  return async (client: ApiClient) => ({
    id: (await fetchFleet(client)).find((apparatus) => apparatus.unitNumber === unitNumber)!.id,
  });
}

const findEngine = findApparatus('Engine 1');

/** Returns a `getParams` that sets `paramName` to the id of the engine's first listed record. */
function findEngineRecord(
  paramName: string,
  fetchList: (
    client: ApiClient,
    id: string,
  ) => Promise<{ id: string }[] | { items: { id: string }[] }>,
) {
  return async (client: ApiClient) => {
    const { id } = await findEngine(client);
    const list = await fetchList(client, id);
    return { id, [paramName]: (Array.isArray(list) ? list : list.items)[0]!.id };
  };
}

async function markItems(page: Page) {
  await page.getByRole('radio', { name: 'SCBA, officer seat: OK' }).click();
  await page.getByRole('radio', { name: 'SCBA, rear left: Missing' }).click();
  await page.getByRole('radio', { name: 'SCBA, rear right: Defective' }).click();
}

export const screens: ScreenDeclaration[] = [
  { route: '/apparatus', states: ['long', 'loading', 'error', 'offline', 'empty', 'no-results'] },
  {
    route: '/apparatus/[id]',
    maxHeight: 1200,
    getParams: findEngine,
    states: ['long', 'not-found', 'menu'],
    scenes: {
      maintenance: { act: selectTab('Maintenance') },
      checks: { act: selectTab('Checks'), reviveResponse: enlargeValue },
      incidents: { act: selectTab('Calls'), user: 'responder' },
      retired: { getParams: findApparatus('Engine 7') },
      removed: {
        getParams: findApparatus('Tanker 3'),
        reviveResponse: overrideValues({ removedAt: new Date().toISOString(), isCheckDue: false }),
      },
      'pending-check': {
        writes: 'aborted',
        async act(page) {
          await getButton(page, 'Start truck check').click();
          await getButton(page, 'Mark the rest OK').click();
          await getButton(page, 'Finish check').click();
          await selectTab('Checks')(page);
        },
      },
      'confirm-resolve': { act: (page) => getButton(page, /Resolve$/).click() },
      'confirm-remove': {
        getParams: findApparatus('Engine 7'),
        act: (page) => chooseMenuAction(page, 'Remove unit'),
      },
    },
  },
  {
    route: '/apparatus/new',
    form: { submitLabel: 'Add unit' },
    states: ['invalid', 'no-permission'],
  },
  { route: '/apparatus/[id]/edit', getParams: findEngine },
  {
    route: '/apparatus/[id]/times/[incidentId]',
    getParams: findEngineRecord('incidentId', (client, id) =>
      fetchApparatusIncidents(client, id, {}),
    ),
  },
  {
    route: '/apparatus/[id]/checks/new',
    maxHeight: 0,
    user: 'responder',
    getParams: findEngine,
    states: ['long', 'uncached'],
    scenes: {
      marked: { act: markItems },
      empty: { getParams: findApparatus('Engine 7') },
      'confirm-incomplete': { act: (page) => getButton(page, 'Finish check').click() },
      invalid: {
        async act(page) {
          await getField(page, 'Odometer').fill('48.2k');
          await getButton(page, 'Finish check').click();
        },
      },
    },
  },
  {
    route: '/apparatus/[id]/checks/[checkId]',
    maxHeight: 0,
    getParams: findEngineRecord('checkId', fetchEquipmentChecks),
    states: ['long'],
  },
  {
    route: '/apparatus/[id]/equipment/new',
    getParams: findEngine,
    form: { submitLabel: 'Save' },
    states: ['invalid'],
  },
  {
    route: '/apparatus/[id]/equipment/[itemId]',
    getParams: findEngineRecord('itemId', fetchEquipmentItems),
    scenes: { 'confirm-remove': { act: (page) => getButton(page, 'Remove item').click() } },
  },
  {
    route: '/apparatus/[id]/defects/[defectId]',
    getParams: findEngineRecord('defectId', fetchOpenDefects),
  },
  {
    route: '/apparatus/[id]/maintenance/new',
    getParams: findEngine,
    form: { submitLabel: 'Save' },
    states: ['invalid'],
  },
  {
    route: '/apparatus/[id]/maintenance/[entryId]',
    getParams: findEngineRecord('entryId', fetchMaintenanceLog),
  },
];
