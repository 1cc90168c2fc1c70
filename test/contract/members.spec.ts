import { randomUUID } from 'node:crypto';

import { createMember as createMemberWithAccount } from '@dev/api-users';

import { createMember, fetchRoster, updateMember } from '@/api/members';

import { expect, test } from './fixtures';

test('a repeated member id returns the stored member', async ({ admin }) => {
  const id = randomUUID();
  await createMember(admin.client, { id, name: 'Walt Hendricks' });

  const member = await createMember(admin.client, { id, name: 'Walter Hendricks' });

  expect(member).toMatchObject({ id, name: 'Walt Hendricks', role: 'responder', userId: null });
});

test('a deactivated member gets 403', async ({ admin }) => {
  const { client, member } = await createMemberWithAccount(admin, 'responder');

  await updateMember(admin.client, member.id, { active: false });

  await expect(fetchRoster(client)).rejects.toMatchObject({
    status: 403,
    code: 'member_deactivated',
  });
});

test('the last admin cannot be demoted', async ({ admin }) => {
  const request = updateMember(admin.client, admin.member.id, { role: 'responder' });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'last_admin' });
});

test('members are listed by name', async ({ admin }) => {
  await createMemberWithAccount(admin, 'responder', { name: 'Ana Silva' });

  expect(await fetchRoster(admin.client)).toMatchObject([
    { name: 'Ana Silva' },
    { name: 'Test Admin' },
  ]);
});
