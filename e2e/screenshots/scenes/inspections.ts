import type { ApiClient } from '@/api/client';
import { fetchFollowUps, fetchInspections } from '@/api/inspections';

import { chooseMenuAction } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

async function findOverdueInspection(client: ApiClient) {
  return { id: (await fetchFollowUps(client, {})).items[0]!.id };
}

async function findFollowUpInspection(client: ApiClient) {
  const { items } = await fetchInspections(client, {});
  return { id: items.find(({ previousInspectionId }) => previousInspectionId !== null)!.id };
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/inspections/[id]',
    getParams: findOverdueInspection,
    states: ['long', 'not-found'],
    scenes: {
      'follow-up': { getParams: findFollowUpInspection },
      'confirm-delete': { act: (page) => chooseMenuAction(page, 'Delete inspection') },
    },
  },
  { route: '/inspections/[id]/edit', getParams: findOverdueInspection, states: ['no-permission'] },
  { route: '/inspections/[id]/follow-up', getParams: findOverdueInspection },
];
