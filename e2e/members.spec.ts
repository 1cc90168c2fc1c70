import { createAdmin, createMember, createUser } from '@dev/api-users';
import { openIncident, setStatus } from '@test/records';

import { fetchIncident } from '@/api/incidents';
import { createInvite, redeemInvite } from '@/api/invites';
import { fetchMember, fetchRoster } from '@/api/members';

import {
  chooseMenuAction,
  enterInviteCode,
  getButton,
  getField,
  getText,
  openDepartmentRow,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { readMail } from './support/mail';
import { readStoredItems } from './support/storage';

test('a mailed invite links an account to a member who had none', async ({
  openApp,
  server,
  admin,
}) => {
  const invitee = await createUser(server, { name: 'Noor Haddad' });
  const { id: userId, email } = invitee.session.user;
  const adminPage = await openApp(admin);
  await openDepartmentRow(adminPage, /^Members/);
  await getButton(adminPage, 'Add member').click();
  await pressSheetButton(adminPage, 'Add member', /^Add without an account/);
  await getField(adminPage, 'Full name').fill('Noor Haddad');
  await getField(adminPage, 'Email').fill(email);
  await getButton(adminPage, 'Add member').click();
  await getButton(adminPage, /^Invite to the app/).click();
  await getButton(adminPage, 'Create invite').click();
  const code = /invite code: (\S+)/.exec(await readMail(email, /invited/))![1]!;
  const { id: memberId } = (await fetchRoster(admin.client)).find((member) => !member.userId)!;

  const page = await openApp(invitee);
  await enterInviteCode(page, code);

  await expect(page.getByRole('heading', { name: 'Test Fire' })).toBeVisible();
  expect(await fetchMember(admin.client, memberId)).toMatchObject({ userId });
});

test('an admin resends a pending invite, then revokes it', async ({ openApp, server, admin }) => {
  const { code } = await createInvite(admin.client, {
    email: 'kim@example.org',
    role: 'dispatcher',
  });
  const page = await openApp(admin);
  await openDepartmentRow(page, /^Members/);
  await getButton(page, '1 pending invite').click();
  await getButton(page, /^kim@example.org/).click();

  await getButton(page, 'Resend invite').click();
  await getText(page, 'Invite sent again').waitFor();
  await getButton(page, 'Revoke invite').click();
  await pressSheetButton(page, 'Revoke this invite?', 'Revoke invite');

  await expect(getText(page, 'No pending invites')).toBeVisible();
  await expect(redeemInvite((await createUser(server)).client, code)).rejects.toMatchObject({
    code: 'invite_not_found',
  });
});

test('deactivation while signed in removes that department, and the other still opens', async ({
  openApp,
  server,
  admin,
}) => {
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const otherAdmin = await createAdmin(server, { name: 'County Rescue' });
  const invite = await createInvite(otherAdmin.client, {
    email: 'jo@example.org',
    role: 'responder',
  });
  await redeemInvite(responder.client, invite.code);
  const incident = await openIncident(admin);
  await setStatus(responder, incident.id, 'on_scene');
  const page = await openApp(responder);
  await expect.poll(() => readStoredItems(page)).toContain(incident.address);

  const adminPage = await openApp(admin);
  await openDepartmentRow(adminPage, /^Members/);
  await getButton(adminPage, /^Jo Lindqvist/).click();
  await chooseMenuAction(adminPage, 'Deactivate');
  await pressSheetButton(adminPage, 'Deactivate Jo Lindqvist?', 'Deactivate');

  await getText(page, 'Your membership was deactivated.').waitFor();
  await expect.poll(() => readStoredItems(page)).not.toContain(incident.address);
  expect(await fetchIncident(admin.client, incident.id)).toMatchObject({ responderCount: 0 });
  await getButton(page, /^County Rescue/).click();
  await expect(getText(page, 'No incidents yet')).toBeVisible();
});
