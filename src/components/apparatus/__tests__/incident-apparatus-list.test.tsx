import { createMember } from '@dev/api-users';
import { addApparatus } from '@test/apparatus-records';
import { createApparatusDepartment } from '@test/apparatus-stubs';
import { openIncident } from '@test/records';
import { advanceTime, pickDate, pressControl, renderApp, restartApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import {
  assignApparatus,
  removeApparatus,
  unassignApparatus,
  updateApparatus,
} from '@/api/apparatus';
import { fetchIncident } from '@/api/incidents';
import type { Role } from '@/api/schema';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { MINUTE_MS } from '@/lib/instants';

async function createFixture(role: Role = 'dispatcher') {
  const { admin, phone, apparatus } = await createApparatusDepartment();
  const incident = await openIncident(admin);
  const member = await createMember(admin, role);

  async function renderTab(incidentId = incident.id) {
    await phone.signIn(member);
    await renderApp(phone, `/incidents/${incidentId}`);
    await pressControl('Apparatus', 'tab');
  }

  async function fetchAssignments(incidentId = incident.id) {
    return (await fetchIncident(admin.client, incidentId)).apparatus;
  }

  return { admin, phone, apparatus, incident, renderTab, fetchAssignments };
}

async function selectAndAssign(name: RegExp) {
  await pressControl('Assign units');
  await pressControl(name, 'checkbox');
  await pressControl('Assign (1)');
}

test('an out-of-service apparatus is assigned only after a warning', async () => {
  const { admin, apparatus, renderTab, fetchAssignments } = await createFixture();
  await updateApparatus(admin.client, apparatus.id, { status: 'out_of_service' });
  await renderTab();

  await selectAndAssign(/^E1/);
  expect(screen.getByText('E1 is out of service.')).toBeVisible();
  expect(await fetchAssignments()).toEqual([]);

  await pressControl('Assign anyway');
  expect(await fetchAssignments()).toMatchObject([{ id: apparatus.id }]);
});

test('assigning an apparatus that is on another incident warns and leaves it there', async () => {
  const { admin, apparatus, renderTab, fetchAssignments } = await createFixture();
  const other = await openIncident(admin, { address: '15 Mill Road' });
  const expected = (await assignApparatus(admin.client, other.id, apparatus.id)).apparatus;
  await renderTab();

  await selectAndAssign(/^E1/);
  expect(screen.getByText(/E1 is on another call: 2027-0002, 15 Mill Road/)).toBeVisible();
  await pressControl('Assign anyway');

  expect(await fetchAssignments()).toHaveLength(1);
  expect(await fetchAssignments(other.id)).toEqual(expected);
});

describe('after a used E1 is removed and a new E1 is added', () => {
  async function createReplacedFixture() {
    const fixture = await createFixture();
    const { admin, apparatus, incident } = fixture;
    await assignApparatus(admin.client, incident.id, apparatus.id);
    await removeApparatus(admin.client, apparatus.id);
    await addApparatus(admin, { kind: 'Pumper' });
    return fixture;
  }

  test('the picker offers one E1', async () => {
    const { admin, renderTab } = await createReplacedFixture();
    await renderTab((await openIncident(admin)).id);

    await pressControl('Assign units');

    expect(screen.getByRole('checkbox', { name: /^E1/ })).toHaveTextContent(/Pumper/);
  });

  test('the old incident keeps the old apparatus', async () => {
    const { renderTab } = await createReplacedFixture();

    await renderTab();

    expect(screen.getByText('Engine · Removed')).toBeVisible();
    expect(screen.queryByText('Pumper')).toBeNull();
  });
});

describe('a time recorded offline', () => {
  async function recordTimeOffline() {
    const fixture = await createFixture();
    const { admin, phone, apparatus, incident, renderTab } = fixture;
    await assignApparatus(admin.client, incident.id, apparatus.id);
    await renderTab();
    phone.setConnected(false);
    await pressControl('E1, En route, Now');
    await advanceTime(MINUTE_MS);
    return fixture;
  }

  test('survives a restart and is sent with its original instant', async () => {
    const { phone, incident, fetchAssignments } = await recordTimeOffline();
    await pressControl('E1, On scene, Now');

    await restartApp(phone, `/incidents/${incident.id}`);
    await pressControl('Apparatus', 'tab');
    expect(screen.getByLabelText('E1, En route, 14:32')).toBeVisible();
    phone.setConnected(true);

    await waitFor(async () =>
      expect(await fetchAssignments()).toMatchObject([
        {
          enRouteAt: expect.stringContaining('T20:32'),
          onSceneAt: expect.stringContaining('T20:33'),
        },
      ]),
    );
  });

  test('does not overwrite the time that another dispatcher has stored', async () => {
    const { admin, phone, apparatus, incident, fetchAssignments } = await recordTimeOffline();
    const { apparatus: expected } = await assignApparatus(admin.client, incident.id, apparatus.id, {
      enRouteAt: '2027-01-09T20:30:00Z',
    });

    phone.setConnected(true);
    await advanceTime();

    expect(await fetchAssignments()).toEqual(expected);
  });

  test('does not assign an unassigned apparatus again', async () => {
    const { admin, phone, apparatus, incident, fetchAssignments } = await recordTimeOffline();
    await unassignApparatus(admin.client, incident.id, apparatus.id);

    phone.setConnected(true);
    await advanceTime();

    expect(await fetchAssignments()).toEqual([]);
  });
});

test('a press on a recorded time opens the form only after the double-tap timeout', async () => {
  const { admin, apparatus, incident, renderTab } = await createFixture();
  await assignApparatus(admin.client, incident.id, apparatus.id);
  await renderTab();

  await pressControl('E1, En route, Now');
  await pressControl('E1, En route, 14:32');
  expect(screen.queryByText('Unit times')).toBeNull();

  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl('E1, En route, 14:32');
  expect(screen.getByText('Unit times')).toBeVisible();
});

test('a corrected time out of order is a field error', async () => {
  const { admin, apparatus, incident, renderTab } = await createFixture();
  await assignApparatus(admin.client, incident.id, apparatus.id, {
    enRouteAt: '2027-01-09T20:30:00Z',
  });
  await renderTab();

  await pressControl('Edit times of E1');
  await pickDate('On scene', '2027-01-09T20:25:00Z');
  await pressControl('Save changes');

  expect(screen.getByText("On scene can't be before en route (14:30).")).toBeVisible();
});

test('saving unchanged times does not restore an assignment that was removed', async () => {
  const { admin, apparatus, incident, renderTab, fetchAssignments } = await createFixture();
  await assignApparatus(admin.client, incident.id, apparatus.id);
  await renderTab();
  await pressControl('Edit times of E1');
  await unassignApparatus(admin.client, incident.id, apparatus.id);

  await pressControl('Save changes');

  expect(await fetchAssignments()).toEqual([]);
});

test('a responder sees the times and cannot change them', async () => {
  const { admin, apparatus, incident, renderTab } = await createFixture('responder');
  await assignApparatus(admin.client, incident.id, apparatus.id, {
    enRouteAt: '2027-01-09T20:30:00Z',
  });

  await renderTab();

  expect(screen.getByLabelText('E1, En route, 14:30')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Assign units|Unassign|Edit times|E1,/ })).toBeNull();
});
