import { randomUUID } from 'node:crypto';

import { createAdmin, createMember } from '@dev/api-users';

import {
  changeStatus,
  closeIncident,
  fetchCalendar,
  fetchIncident,
  fetchIncidentsInProgress,
  updateIncident,
} from '@/api/incidents';

import { openIncident, setStatus } from '../records';
import { expect, test } from './fixtures';

test('a new incident is open and has the first number of its year', async ({ admin }) => {
  const incident = await openIncident(admin, { openedAt: '2026-01-01T05:58:00Z' });

  expect(incident).toMatchObject({
    number: '2025-0001',
    status: 'open',
    responderCount: 0,
    lat: null,
  });
});

test('a repeated create returns the stored incident', async ({ admin }) => {
  const id = randomUUID();
  const first = await openIncident(admin, { id });

  expect(await openIncident(admin, { id, address: '72 Orchard Lane' })).toEqual(first);
});

test('an update keeps the omitted fields', async ({ admin }) => {
  const incident = await openIncident(admin, { notes: 'Smoke showing' });

  expect(await updateIncident(admin.client, incident.id, { type: 'ems' })).toEqual({
    ...incident,
    type: 'ems',
  });
});

test('a responder cannot open an incident', async ({ admin }) => {
  const responder = await createMember(admin, 'responder');

  await expect(openIncident(responder)).rejects.toMatchObject({
    status: 403,
    code: 'permission_denied',
  });
});

test('an incident of another department is not found', async ({ server, admin }) => {
  const { id } = await openIncident(await createAdmin(server));

  await expect(fetchIncident(admin.client, id)).rejects.toMatchObject({ status: 404 });
});

test('a repeated state stores one entry', async ({ admin }) => {
  const { id } = await openIncident(admin);
  await setStatus(admin, id, 'responding');

  expect(await setStatus(admin, id, 'responding')).toMatchObject({
    status: 'active',
    responderCount: 1,
    timeline: [{ state: 'responding' }],
  });
});

test('a transition outside the rules is rejected', async ({ admin }) => {
  const { id } = await openIncident(admin);
  await setStatus(admin, id, 'on_scene');

  await expect(setStatus(admin, id, 'responding')).rejects.toMatchObject({
    status: 409,
    code: 'invalid_transition',
  });
});

test('closing with responders needs forceClear', async ({ admin }) => {
  const { id } = await openIncident(admin);
  await setStatus(admin, id, 'on_scene');

  await expect(closeIncident(admin.client, id, false)).rejects.toMatchObject({
    code: 'responders_not_cleared',
  });
  expect(await closeIncident(admin.client, id, true)).toMatchObject({
    status: 'closed',
    timeline: [{ isForced: false }, { isForced: true }],
  });
});

test('a status from before the close is stored as history', async ({ admin }) => {
  const { id } = await openIncident(admin, { openedAt: '2026-01-05T12:00:00Z' });
  await closeIncident(admin.client, id, false);

  const incident = await changeStatus(admin.client, id, { state: 'on_scene', ageMs: 600_000 });

  expect(incident).toMatchObject({
    status: 'closed',
    responderCount: 0,
    totalResponded: 1,
    ownState: 'cleared',
  });
});

test('incidents in progress are listed newest first', async ({ admin }) => {
  const older = await openIncident(admin);
  const newer = await openIncident(admin);
  await closeIncident(admin.client, (await openIncident(admin)).id, false);

  expect(await fetchIncidentsInProgress(admin.client)).toMatchObject([
    { id: newer.id },
    { id: older.id },
  ]);
});

test('the calendar groups by the date in the department time zone', async ({ admin }) => {
  await openIncident(admin, { openedAt: '2026-01-06T05:30:00Z' });

  const { days } = await fetchCalendar(admin.client, { from: '2026-01-01', to: '2026-01-31' });

  expect(days).toMatchObject([{ date: '2026-01-05', incidentCount: 1 }]);
});
