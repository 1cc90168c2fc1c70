import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches visible text only, because the screens under the current one stay mounted. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(scope: Scope, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function enterInviteCode(page: Page, code: string) {
  await getButton(page, 'Enter invite code').click();
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Join department').click();
}

/** Presses a button in the sheet titled `title`, and waits until that sheet has closed. */
export async function pressSheetButton(page: Page, title: string | RegExp, name: string | RegExp) {
  const sheet = page.getByRole('dialog', { name: title });
  await getButton(sheet, name).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function openDepartmentRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Department' }).click();
  await getButton(page, name).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Picks `value`, which is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` in the department's time zone. */
export async function pickDate(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByLabel('Date picker').fill(value);
  await pressSheetButton(page, label, 'Done');
}

/** Returns the number of pointer presses that the page receives during `runSteps`. */
export async function countTaps(page: Page, runSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return (await counter.jsonValue()).tapCount;
}
