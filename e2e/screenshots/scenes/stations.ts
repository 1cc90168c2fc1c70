import { fetchStations } from '@/api/stations';

import { getButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/stations',
    states: ['long', 'empty'],
    scenes: {
      'confirm-remove': {
        async act(page) {
          await getButton(page, 'More actions').first().click();
          await getButton(page, 'Remove station').click();
        },
      },
    },
  },
  { route: '/stations/new', form: { submitLabel: 'Save' }, states: ['invalid'] },
  {
    route: '/stations/[id]',
    getParams: async (client) => ({ id: (await fetchStations(client))[0]!.id }),
  },
];
