import type { Page } from '@playwright/test';

import { getButton, pickDate } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

/** Fits every card. */
const FULL_HEIGHT = 4400;

const selectRange = (page: Page, name: string) => page.getByRole('radio', { name }).click();

export const screens: ScreenDeclaration[] = [
  {
    route: '/statistics',
    maxHeight: FULL_HEIGHT,
    act: (page) => getButton(page, 'Previous year').click(),
    states: ['long', 'loading', 'error', 'empty'],
    scenes: {
      month: { maxHeight: 0, act: (page) => selectRange(page, 'Month') },
      share: { maxHeight: 0, act: (page) => getButton(page, 'Print or export').click() },
      invalid: {
        async act(page) {
          await selectRange(page, 'Custom');
          await pickDate(page, 'To', '2020-01-01');
        },
      },
    },
  },
  {
    route: '/statistics/response-goal',
    form: { submitLabel: 'Save changes' },
    states: ['invalid'],
  },
];
