/** The states that many screens share, each derived from a screen's declaration. */

import type { Page } from '@playwright/test';

import { getButton } from '../../support/actions';
import { enlargeValue } from './revivers';
import type { PageAction, SceneOptions, ScreenDeclaration, StateName } from './scene';

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

const getTextFields = (page: Page) => page.getByRole('textbox').filter({ visible: true });

async function disconnectPage(page: Page) {
  // `setOffline` does not affect the requests that `reviveResponse` sends from Node.
  await page.route(`${process.env.E2E_SERVER_URL}/**`, (route) => route.abort());
  await page.context().setOffline(true);
}

async function clearTextFields(page: Page) {
  for (const field of await getTextFields(page).all()) await field.clear();
}

function getFormActions({ route, form }: ScreenDeclaration) {
  if (!form) throw new Error(`the screen ${route} lists a form state but declares no form`);
  const fillForm: PageAction = async (page) => form.fill?.(page);
  const submitForm: PageAction = (page) => getButton(page, form.submitLabel).click();
  return { fillForm, submitForm };
}

/** Returns an action that runs the screen's own `act`, then `actions`. */
function appendActions(screen: ScreenDeclaration, ...actions: PageAction[]): PageAction {
  return async (page) => {
    await screen.act?.(page);
    for (const action of actions) await action(page);
  };
}

export const STATES: Record<StateName, (screen: ScreenDeclaration) => SceneOptions> = {
  long: () => ({ reviveResponse: enlargeValue }),
  loading: () => ({ reads: 'pending', act: undefined }),
  error: () => ({ reads: 'error', act: undefined }),
  offline: (screen) => ({ act: appendActions(screen, disconnectPage) }),
  uncached: () => ({ reads: 'aborted', act: disconnectPage }),
  empty: () => ({ user: 'new_admin' }),
  'no-permission': () => ({ user: 'responder', act: undefined }),

  'no-results': (screen) => ({
    act: appendActions(screen, async (page) => {
      await getTextFields(page).first().fill('zeppelin');
      await page.getByRole('heading', { name: 'No results' }).waitFor();
    }),
  }),

  'not-found': ({ getParams }) => ({
    getParams: async (client) => ({ ...(await getParams?.(client)), id: UNKNOWN_ID }),
    act: undefined,
  }),

  menu: (screen) => ({
    act: appendActions(screen, (page) => getButton(page, 'More actions').click()),
  }),

  invalid: (screen) => ({
    act: appendActions(screen, clearTextFields, getFormActions(screen).submitForm),
  }),

  saving(screen) {
    const { fillForm, submitForm } = getFormActions(screen);
    return { writes: 'pending', act: appendActions(screen, fillForm, submitForm) };
  },

  'save-failed': (screen) => ({ ...STATES.saving(screen), writes: 'error' }),

  unsaved: (screen) => ({
    act: appendActions(screen, getFormActions(screen).fillForm, (page) =>
      getButton(page, 'Back').click(),
    ),
  }),
};
