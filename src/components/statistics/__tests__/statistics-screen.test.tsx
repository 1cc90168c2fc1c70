import { createMember } from '@dev/api-users';
import {
  createTestDepartment,
  fillField,
  pickDate,
  pressControl,
  renderApp,
} from '@test/render-app';
import { buildStatistics, UNKNOWN_DURATION } from '@test/statistics-builders';
import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/schema';

async function renderStatistics(statistics = buildStatistics(), role: Role = 'admin') {
  const { server, admin, phone } = await createTestDepartment();
  const statisticsQueries: unknown[] = [];
  const searchQueries: unknown[] = [];
  server.router.addRoute('get', '/statistics', ({ query }) => {
    statisticsQueries.push(query);
    return statistics;
  });
  server.router.addRoute('get', '/incidents', ({ query: { search, cursor, ...filter } = {} }) => {
    if (search !== undefined && !cursor) searchQueries.push(filter);
    return { items: [], nextCursor: null };
  });
  await phone.signIn(await createMember(admin, role));
  await renderApp(phone, '/statistics');
  return { server, phone, statisticsQueries, searchQueries };
}

test('the quarter before the first one is in the previous year', async () => {
  const { statisticsQueries } = await renderStatistics();

  await pressControl('Quarter', 'radio');
  await pressControl('Previous quarter');

  expect(statisticsQueries.at(-1)).toEqual({ from: '2026-10-01', to: '2026-12-31' });
});

test('a reversed custom range shows a field error and sends no request', async () => {
  const { statisticsQueries } = await renderStatistics();
  await pressControl('Custom', 'radio');

  await pickDate('To', '2026-12-31');

  expect(screen.getByText("To can't be before From.")).toBeVisible();
  expect(statisticsQueries.at(-1)).toEqual({ from: '2027-01-01', to: '2027-12-31' });
});

test('each chart states its values for screen readers', async () => {
  await renderStatistics();

  expect(
    await screen.findByLabelText(
      /^January 2027: 3 calls; January 2026: 2 calls\. February 2027: 0 calls/,
    ),
  ).toBeVisible();
  expect(screen.getByLabelText('EMS: 3 calls')).toBeVisible();
  expect(screen.getByLabelText('Friday: 3 calls. 17:00, 3 calls')).toBeVisible();
});

test("the current period's count is marked as unfinished", async () => {
  await renderStatistics();

  expect(await screen.findByLabelText('3 calls, 2027 so far')).toBeVisible();
});

test("a previous year's count opens that year's dates", async () => {
  const { searchQueries } = await renderStatistics();

  await pressControl('Later in the chart');
  await pressControl('1 call, 2026');

  expect(searchQueries).toEqual([{ from: '2026-02-01', to: '2026-02-28' }]);
});

test("the heatmap's count opens the weekday and the hour that are selected", async () => {
  const { searchQueries } = await renderStatistics();

  await pressControl('Friday');
  await pressControl(/^Sunday/, 'radio');
  await pressControl('0 calls, Sunday, 17:00–17:59');

  expect(searchQueries).toEqual([{ from: '2027-01-01', to: '2027-12-31', weekday: 0, hour: 17 }]);
});

test('a range without incidents shows the empty state and keeps its inspections', async () => {
  const inspections = { inspectionCount: 4, passCount: 4, failCount: 0, reinspectCount: 0 };

  await renderStatistics(buildStatistics({ incidentCount: 0, inspections }));

  expect(await screen.findByText('No calls in this range')).toBeVisible();
  expect(screen.getByLabelText('Pass: 4')).toBeVisible();
});

test('the goal is neither met nor missed when no incident has a response time', async () => {
  const responseGoal = {
    ...buildStatistics().responseGoal,
    withinGoalCount: 0,
    percent: null,
    isMet: null,
  };

  await renderStatistics(buildStatistics({ responseTime: UNKNOWN_DURATION, responseGoal }));

  expect(await screen.findByLabelText('No response time: 3 calls')).toBeVisible();
  expect(screen.queryByText(/Goal met|Below goal|NaN/)).toBeNull();
});

test('property loss is unknown, not zero, when every report leaves it blank', async () => {
  const losses = { reportCount: 2, propertyLoss: 0, unknownLossCount: 2, injuries: 0 };

  await renderStatistics(buildStatistics({ losses }));

  expect(await screen.findByLabelText('Property loss: Unknown')).toBeVisible();
});

test('attendance is explained as unrecorded when every incident was imported', async () => {
  const attendance = { incidentCount: 0, importedCount: 3, members: [] };

  await renderStatistics(buildStatistics({ attendance }));

  expect(await screen.findByText(/no record of who attended/)).toBeVisible();
});

test('a responder cannot edit the goal', async () => {
  await renderStatistics(buildStatistics(), 'responder');

  expect(await screen.findByText('On scene within 10 min')).toBeVisible();
  expect(screen.queryByText('Edit goal')).toBeNull();
});

test('an offline CSV export shows an error and shares no file', async () => {
  const { phone } = await renderStatistics();
  await pressControl('Print or export');
  phone.files.fetchDownload.mockRejectedValue(new Error('the phone has no connection'));

  await pressControl('Export CSV');

  expect(await screen.findByText(/The download didn't finish/)).toBeVisible();
  expect(phone.files.shareFile).not.toHaveBeenCalled();
});

test('the median tile shows its unit', async () => {
  await renderStatistics();

  expect(await screen.findByLabelText('Median arrival: 6 min 12 s')).toHaveTextContent(/^6:12min/);
});

test("entering seconds clears the error of the goal's blank time", async () => {
  const { server } = await renderStatistics();
  const goal = { responseSeconds: 600, targetPercent: 80 };
  server.router.addRoute('get', '/statistics/response-goal', () => goal);
  await pressControl('Edit goal');
  await fillField('Minutes', '');
  await pressControl('Save changes');
  expect(screen.getByText(/^Enter a time from 1 second/)).toBeVisible();

  await fillField('Seconds', '45');

  expect(screen.queryByText(/^Enter a time from 1 second/)).toBeNull();
});
