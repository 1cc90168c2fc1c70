import { getButton, pressSheetButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/activity',
    maxHeight: 0,
    states: ['long', 'loading', 'uncached'],
    scenes: {
      note: {
        act: (page) =>
          getButton(page, /added a note/)
            .first()
            .click(),
      },
      'type-filter': { act: (page) => getButton(page, 'Type').click() },
      'member-filter': { act: (page) => getButton(page, 'Member').click() },
      'no-results': {
        async act(page) {
          await getButton(page, 'From').click();
          await page.getByLabel('Date picker').fill('2099-01-01');
          await pressSheetButton(page, 'From', 'Done');
        },
      },
    },
  },
  { route: '/activity/note', form: { submitLabel: 'Add to log' }, states: ['invalid'] },
];
