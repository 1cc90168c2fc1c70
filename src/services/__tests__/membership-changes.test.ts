import { createMember } from '@dev/api-users';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

import { fetchMemberships } from '@/api/departments';
import { updateMember } from '@/api/members';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { formatTime, MINUTE_MS } from '@/lib/instants';
import { getCachedMediaPath } from '@/services/media/media-paths';

async function renderHomeWithCachedIncident() {
  const { phone, admin } = await createTestDepartment();
  const responder = await createMember(admin, 'responder');
  const { address } = await openIncident(admin);
  const account = await phone.signIn(responder);
  await renderApp(phone);
  const isIncidentStored = () => [...phone.storedItems.values()].join().includes(address);
  expect(isIncidentStored()).toBe(true);
  const setActive = (active: boolean) =>
    updateMember(admin.client, responder.member.id, { active });
  return { phone, account, isIncidentStored, setActive };
}

test('deactivation deletes the records of a department that this launch never opened', async () => {
  const { phone, account, isIncidentStored, setActive } = await renderHomeWithCachedIncident();
  act(() => account.departmentSelection.setState({ departmentId: null }));
  await advanceTime(POLL_INTERVAL_MS);
  await setActive(false);

  await restartApp(phone);

  expect(screen.getByText(/^Your membership of Test Fire was deactivated/)).toBeVisible();
  expect(isIncidentStored()).toBe(false);
});

test('a reactivated member opens the department, and its records are stored again', async () => {
  const { isIncidentStored, setActive } = await renderHomeWithCachedIncident();
  await setActive(false);
  await advanceTime(POLL_INTERVAL_MS);
  expect(isIncidentStored()).toBe(false);
  await setActive(true);
  await advanceTime(MINUTE_MS);

  await pressControl('Test Fire');

  expect(isIncidentStored()).toBe(true);
});

test("deactivation deletes that department's cached images only", async () => {
  const { phone, account, setActive } = await renderHomeWithCachedIncident();
  const { departmentId } = account.departmentSelection.getState();
  const otherPath = getCachedMediaPath('other-department', 'photo', 'full');
  for (const path of [getCachedMediaPath(departmentId!, 'photo', 'full'), otherPath]) {
    await phone.files.cache.writeFile(path, new ArrayBuffer(64));
  }

  await setActive(false);
  await advanceTime(POLL_INTERVAL_MS);

  expect(phone.files.listUris('cache')).toEqual([`cache/${otherPath}`]);
});

test('times follow the UTC offsets of the membership', async () => {
  const { server, phone, admin } = await createTestDepartment();
  const [membership] = await fetchMemberships(admin.client);
  const department = { ...membership.department, timeZone: 'America/Phoenix' };
  const utcOffsets = [
    { startsAt: '2015-01-01T00:00:00Z', endsAt: '2045-01-01T00:00:00Z', offsetSeconds: 3600 },
  ];
  server.interceptor = async ({ url }, forwardRequest) => ({
    ...(await forwardRequest()),
    ...(url === '/memberships' && {
      data: { items: [{ ...membership, department, utcOffsets }], nextCursor: null },
    }),
  });

  await phone.signIn(admin);

  expect(formatTime('2027-01-09T20:32:00Z', department.timeZone)).toBe('21:32');
});
