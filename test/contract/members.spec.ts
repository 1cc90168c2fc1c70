import { randomUUID } from 'node:crypto';

import { createMember as createMemberWithAccount } from '@dev/api-users';

import { createNote, fetchActivity } from '@/api/activity';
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

test('notes are listed newest first, once for each id', async ({ admin: { client } }) => {
  const id = randomUUID();
  await createNote(client, { id, note: 'First' });
  await createNote(client, { id, note: 'Repeated' });
  await createNote(client, { note: 'Second' });

  const { items } = await fetchActivity(client, { entityType: 'note' });

  expect(items).toMatchObject([{ note: 'Second' }, { note: 'First', actorName: 'Test Admin' }]);
});
