import { createMember } from '@dev/api-users';

import { createPing, fetchLatestPings } from '@/api/pings';
import { MINUTE_MS } from '@/lib/instants';

import { openIncident, setStatus } from '../records';
import { expect, test } from './fixtures';

const POSITION = { lat: 44.53, lng: -89.58, accuracyM: 10 };

test('the list has only the most recently measured ping of a member', async ({ admin }) => {
  const openedAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();
  const { id } = await openIncident(admin, { openedAt });
  await setStatus(admin, id, 'responding');

  for (const ageMinutes of [2, 1, 3]) {
    await createPing(admin.client, id, {
      ...POSITION,
      lat: ageMinutes,
      ageMs: ageMinutes * MINUTE_MS,
    });
  }

  expect((await fetchLatestPings(admin.client)).pings).toMatchObject([
    { incidentId: id, memberName: 'Test Admin', lat: 1 },
  ]);
});

test('On Scene removes the ping and rejects the next', async ({ admin }) => {
  const { id } = await openIncident(admin);
  await setStatus(admin, id, 'responding');
  await createPing(admin.client, id, POSITION);

  await setStatus(admin, id, 'on_scene');

  expect((await fetchLatestPings(admin.client)).pings).toEqual([]);
  await expect(createPing(admin.client, id, POSITION)).rejects.toMatchObject({
    code: 'not_responding',
  });
});

test('a responder cannot list pings', async ({ admin }) => {
  const { client } = await createMember(admin, 'responder');

  await expect(fetchLatestPings(client)).rejects.toMatchObject({ code: 'permission_denied' });
});
