import { getButton, getField } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/search',
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'empty', 'no-results'],
    scenes: {
      matches: {
        getParams: async () => ({ type: 'fire', isImported: 'true' }),
        act: (page) => getField(page, 'Number, address or notes').fill('kitchen'),
      },
      invalid: { getParams: async () => ({ from: '2026-06-30', to: '2026-06-01' }) },
      'type-filter': { act: (page) => getButton(page, 'Type').click() },
      'date-picker': {
        async act(page) {
          await getButton(page, 'Dates').click();
          await getButton(page, /^From/).click();
        },
      },
    },
  },
];
