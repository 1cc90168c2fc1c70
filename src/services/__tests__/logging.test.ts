import { inspect } from 'node:util';

import { openIncident } from '@test/records';
import { advanceTime, createAdminContext, createTestDepartment } from '@test/render-app';
import { editReport } from '@test/sync-actions';
import { AxiosError } from 'axios';

import { createIncident } from '@/api/incidents';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

afterEach(() => jest.restoreAllMocks());

test('a network error, which a crash log would print, holds no token or request body', async () => {
  const { server, admin, account } = await createAdminContext();
  const { client } = account.getDepartment(admin.member.departmentId);
  const address = '418 Alder Street';
  server.interceptor = async (request) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };

  const error = await createIncident(client, { type: 'fire', address }).catch((cause) => cause);

  const printedError = inspect(error, { depth: null });
  expect(printedError).toContain('Network Error');
  expect(printedError).not.toContain(account.credentials.getAccessToken());
  expect(printedError).not.toContain(address);
});

test('a sign-in, a status change and a report with a lost response log nothing', async () => {
  const spies = ['debug', 'log', 'info', 'warn', 'error'].map((level) =>
    jest.spyOn(console, level),
  );
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  server.loseNextResponse('put', /^\/reports/);

  enqueueStatusChange(department, { incident, state: 'responding', member: admin.member });
  editReport(department, incident, { narrative: 'One occupant was treated for smoke.' });
  await advanceTime(5000);

  expect(department.syncQueue.store.getState().mutations).toEqual([]);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
