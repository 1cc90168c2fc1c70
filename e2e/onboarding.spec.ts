import { randomUUID } from 'node:crypto';

import { createUser, TEST_PASSWORD } from '@dev/api-users';

import { enterInviteCode, getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/navigation';

test('acceptance check 1: create department', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, /Create an account/).click();
  await getField(page, 'Full name').fill('Carla Whitfield');
  await getField(page, 'Email').fill(`${randomUUID()}@example.org`);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign up').click();
  await getButton(page, 'Create department').click();
  await getField(page, 'Department name').fill('Larch Hollow Fire');
  await getButton(page, /^Time zone/).click();
  await getField(page, 'Search').fill('houston');
  await page.getByRole('radio', { name: /Chicago/ }).click();
  await getButton(page, 'Create department').click();

  await expect(page.getByRole('heading', { name: 'Larch Hollow Fire' })).toBeVisible();
  await expect(getText(page, 'No incidents yet')).toBeVisible();
  await getButton(page, 'Menu').click();
  await expect(getText(page, 'Admin')).toBeVisible();
});

test('acceptance check 11: invite code reuse', async ({ openApp, server, admin }) => {
  const adminPage = await openApp(admin);
  await getButton(adminPage, 'Invite members').click();
  await getField(adminPage, 'Email').fill('new@example.org');
  await getButton(adminPage, 'Create invite').click();
  const code = await getText(adminPage, /^\w{4}-\w{4}$/).innerText();
  const page = await openApp(await createUser(server));
  await enterInviteCode(page, code);
  await expect(page.getByRole('heading', { name: 'Test Fire' })).toBeVisible();

  await getButton(page, 'Menu').click();
  await getButton(page, /^Switch department/).click();
  await enterInviteCode(page, code);

  await expect(getText(page, 'Invite already used')).toBeVisible();
});

test('a fresh install signs in to the server that the member enters', async ({
  openApp,
  server,
  admin,
}) => {
  const page = await openApp(undefined, { storageState: { cookies: [], origins: [] } });

  await getButton(page, /(Choose|Change)$/).click();
  await getField(page, 'Server address').fill(server.serverUrl);
  await getButton(page, 'Connect').click();
  await signIn(page, admin.session.user.email, TEST_PASSWORD);
  await getButton(page, /^Test Fire/).click();

  await expect(getText(page, 'No incidents yet')).toBeVisible();
});

test('a sign-out persists across a restart', async ({ openApp, admin }) => {
  let page = await openApp(admin);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
  page = await restartApp(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
