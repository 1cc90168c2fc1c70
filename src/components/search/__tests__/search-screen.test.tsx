import { openIncident } from '@test/records';
import { createTestDepartment, pickDate, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function renderSearch(url: string) {
  const { admin, phone } = await createTestDepartment();
  // 23:30 on 31 December in the department's time zone.
  await openIncident(admin, { address: '12 Oak Street', openedAt: '2027-01-01T05:30:00Z' });
  await openIncident(admin, { address: '7 Pond Street' });
  await phone.signIn(admin);
  await renderApp(phone, url);
}

test("a result is listed under its date in the department's time zone", async () => {
  await renderSearch('/search');

  expect(await screen.findByText('Thursday, December 31, 2026')).toBeVisible();
});

test('a filter from the route applies until its chip is pressed', async () => {
  await renderSearch('/search?from=2026-12-01&to=2026-12-31');
  expect(await screen.findByText('12 Oak Street')).toBeVisible();
  expect(screen.queryByText('7 Pond Street')).toBeNull();

  await pressControl('Dec 1 – Dec 31, 2026', 'checkbox');

  expect(await screen.findByText('7 Pond Street')).toBeVisible();
});

test('a reversed range shows a field error in place of the results', async () => {
  await renderSearch('/search?from=2026-12-01');
  await pressControl('Dates');

  await pickDate('To', '2026-11-30');

  expect(screen.getByText("To can't be before From.")).toBeVisible();
  expect(screen.getByText('Check the dates')).toBeVisible();
});

test('Clear filters lists every incident after a filter matched none', async () => {
  await renderSearch('/search?to=2020-01-01');

  await pressControl('Clear filters');

  expect(await screen.findByText('2 incidents')).toBeVisible();
});
