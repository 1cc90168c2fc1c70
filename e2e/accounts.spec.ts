import { randomUUID } from 'node:crypto';

import { createMember, TEST_PASSWORD } from '@dev/api-users';
import type { Page } from '@playwright/test';

import { createAuthApi } from '@/api/auth';
import { fetchMember } from '@/api/members';

import { getButton, getField, getText, pressSheetButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { loadMailLink, openMailLink, readMail } from './support/mail';
import { restartApp } from './support/navigation';

const NEW_PASSWORD = 'another-password';

async function requestMagicLink(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await getText(page, 'Check your email').waitFor();
}

async function openSetting(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, name).click();
}

test('a magic link that a mail scanner opened twice signs a new user in, once', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@example.org`;
  let page = await openApp();
  await requestMagicLink(page, email);
  const mailText = await readMail(email, /^Sign in/);
  await loadMailLink(page.context(), mailText);
  const path = await loadMailLink(page.context(), mailText);

  page = await openMailLink(page, email, /^Sign in/);
  await getField(page, 'Full name').fill('Noor Haddad');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Find your department')).toBeVisible();
  const otherPage = await openApp(undefined, { path });
  await expect(getText(otherPage, "This link doesn't work")).toBeVisible();
});

test('a signed-in member replaces a forgotten password through a magic link', async ({
  openApp,
  server,
  admin,
}) => {
  const { email } = admin.session.user;
  let page = await openApp(admin);
  await openSetting(page, 'Change password');
  await getButton(page, 'Email me a sign-in link').click();

  page = await openMailLink(page, email, /^Sign in/);
  await getButton(page, 'Sign in with this link').click();
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getButton(page, /^Test Fire/)).toBeVisible();
  const { user } = await createAuthApi(server).signIn({ email, password: NEW_PASSWORD });
  expect(user.emailVerified).toBe(true);
});

test('a member corrects an unverified email and verifies it', async ({ openApp, admin }) => {
  const email = `${randomUUID()}@example.org`;
  let page = await openApp(admin);
  await openSetting(page, /^Verify your email/);
  await getButton(page, 'Correct my email').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Save and send link').click();

  page = await openMailLink(page, email, /^Verify/);
  await getButton(page, 'Continue').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, `Email ${email}`)).toBeVisible();
});

test('a password change signs out other phones only', async ({ openApp, admin }) => {
  const otherPage = await openApp(admin);
  await getText(otherPage, 'No incidents yet').waitFor();
  let page = await openApp(admin);

  await openSetting(page, 'Change password');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await getButton(page, 'Change password').waitFor();

  await expect(getText(otherPage, 'You were signed out')).toBeVisible();
  page = await restartApp(page, '/activity');
  await expect(getText(page, 'Test Admin created Test Fire')).toBeVisible();
});

test('deleting an account signs out, and the roster keeps only the name', async ({
  openApp,
  admin,
}) => {
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const page = await openApp(responder);

  await openSetting(page, 'Delete my account');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete my account').click();
  await pressSheetButton(page, 'Delete your account?', 'Delete permanently');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await fetchMember(admin.client, responder.member.id)).toMatchObject({
    name: 'Jo Lindqvist',
    email: null,
    userId: null,
  });
});

test('Settings shows the edited profiles', async ({ openApp, admin }) => {
  const page = await openApp(admin);

  await openSetting(page, /My profile$/);
  await getField(page, 'Full name').fill('Carla Whitfield');
  await getField(page, 'Phone').fill('(715) 555-0110');
  await getButton(page, 'Save changes').click();
  await getButton(page, /^Department profile/).click();
  await getField(page, 'Department name').fill('Larch Hollow Fire');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /^Department profile Larch Hollow Fire/)).toBeVisible();
  await getButton(page, 'Carla Whitfield My profile').click();
  await expect(getField(page, 'Phone')).toHaveValue('(715) 555-0110');
});
