import { createMember } from '@dev/api-users';

import {
  assignApparatus,
  fetchApparatus,
  fetchFleet,
  removeApparatus,
  unassignApparatus,
  updateApparatus,
} from '@/api/apparatus';
import { fetchIncident } from '@/api/incidents';

import { addApparatus } from '../apparatus-records';
import { openIncident } from '../records';
import { expect, test } from './fixtures';

test('the fleet sorts numerically by unit number', async ({ admin }) => {
  await addApparatus(admin, { unitNumber: 'E10' });
  await addApparatus(admin, { unitNumber: 'E2' });

  expect(await fetchFleet(admin.client)).toMatchObject([
    { unitNumber: 'E2' },
    { unitNumber: 'E10' },
  ]);
});

test('a unit number is unique, ignoring case', async ({ admin }) => {
  await addApparatus(admin);
  const { id } = await addApparatus(admin, { unitNumber: 'E2' });
  const expected = { fieldErrors: [{ field: 'unitNumber', code: 'duplicate' }] };

  await expect(addApparatus(admin, { unitNumber: 'e1' })).rejects.toMatchObject(expected);
  await expect(updateApparatus(admin.client, id, { unitNumber: 'e1' })).rejects.toMatchObject(
    expected,
  );
});

test('a dispatcher cannot add apparatus', async ({ admin }) => {
  await expect(addApparatus(await createMember(admin, 'dispatcher'))).rejects.toMatchObject({
    status: 403,
  });
});

test('removing an unused apparatus deletes it', async ({ admin }) => {
  const { id } = await addApparatus(admin);

  await removeApparatus(admin.client, id);

  await expect(fetchApparatus(admin.client, id)).rejects.toMatchObject({ status: 404 });
});

test('removing a used apparatus keeps it on its incident', async ({ admin }) => {
  const { id } = await addApparatus(admin);
  const incident = await openIncident(admin);
  await assignApparatus(admin.client, incident.id, id);

  await removeApparatus(admin.client, id);

  expect(await fetchFleet(admin.client)).toEqual([]);
  expect((await fetchIncident(admin.client, incident.id)).apparatus).toMatchObject([
    { id, unitNumber: 'E1', removedAt: expect.any(String) },
  ]);
});

test('an incident is current until the apparatus is unassigned', async ({ admin }) => {
  const { id } = await addApparatus(admin);
  const incident = await openIncident(admin);

  await assignApparatus(admin.client, incident.id, id);
  expect((await fetchApparatus(admin.client, id)).currentIncidents).toMatchObject([
    { id: incident.id },
  ]);

  await unassignApparatus(admin.client, incident.id, id);
  expect((await fetchApparatus(admin.client, id)).currentIncidents).toEqual([]);
});

test('a time before a stored earlier time is an error on the later field', async ({ admin }) => {
  const { id } = await addApparatus(admin);
  const incident = await openIncident(admin);
  await assignApparatus(admin.client, incident.id, id, { enRouteAt: '2026-03-02T20:34:00Z' });

  await expect(
    assignApparatus(admin.client, incident.id, id, { onSceneAt: '2026-03-02T20:30:00Z' }),
  ).rejects.toMatchObject({ fieldErrors: [{ field: 'onSceneAt', code: 'out_of_order' }] });
});
