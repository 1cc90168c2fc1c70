import { randomUUID } from 'node:crypto';

import { createNote, fetchActivity } from '@/api/activity';

import { expect, test } from './fixtures';

test('notes are listed newest first, once for each id', async ({ admin: { client } }) => {
  const id = randomUUID();
  await createNote(client, { id, note: 'First' });
  await createNote(client, { id, note: 'Repeated' });
  await createNote(client, { note: 'Second' });

  const { items } = await fetchActivity(client, { entityType: 'note' });

  expect(items).toMatchObject([{ note: 'Second' }, { note: 'First', actorName: 'Test Admin' }]);
});
