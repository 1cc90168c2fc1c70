import { createNote } from '@/api/activity';
import { createInvite } from '@/api/invites';
import { createMember, updateMember } from '@/api/members';

import type { DemoDepartment } from './department';

/** Adds members without an account, pending invites and station log notes. */
export async function seedMemberRecords({ admin, dispatcher, responder }: DemoDepartment) {
  const { client } = admin;
  await createMember(client, { name: 'Walt Hendricks', rank: 'Chaplain', phone: '(715) 555-0188' });

  const formerMember = await createMember(client, { name: 'Gus Pellerin', rank: 'Engineer' });
  await updateMember(client, formerMember.id, { active: false });

  const email = 'noor.haddad@example.org';
  const recruit = await createMember(client, { name: 'Noor Haddad', rank: 'Recruit', email });
  await createInvite(client, { email, role: 'responder', memberId: recruit.id });
  await createInvite(client, { email: 'kim.larsen@example.org', role: 'dispatcher' });

  await createNote(dispatcher.client, {
    note: 'Mill Road bridge is closed until Friday. Use Quarry Road for calls east of the river.',
  });
  await createNote(responder.client, {
    note: 'Bay 2 door sticks halfway in the cold. Service is booked for Monday morning.',
  });
}
