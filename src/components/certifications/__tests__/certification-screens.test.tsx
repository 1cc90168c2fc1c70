import { createMember } from '@dev/api-users';
import {
  advanceTime,
  createAdminContext,
  createTestDepartment,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { addCertification } from '@test/training-records';
import { screen, within } from '@testing-library/react-native';

import { fetchCertifications } from '@/api/certifications';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';

const LIST_URL = '/training?tab=certifications';

async function createCertificationContext() {
  const context = await createAdminContext();
  context.server.router.addRoute('get', '/certifications/suggestions', () => ({
    names: ['EMT Basic', 'Firefighter II'],
    issuers: ['National Registry'],
  }));
  return context;
}

async function chooseHolder(name: RegExp) {
  await pressControl(/^Member,/);
  await pressControl(name, 'radio');
}

async function fillRequiredFields() {
  await chooseHolder(/Test Admin/);
  await pressControl('EMT Basic');
  await pressControl('National Registry');
}

async function findRow() {
  return within(await screen.findByRole('button', { name: /EMT Basic/ }));
}

test.each([
  ['2027-01-08', 'Expired'],
  ['2027-01-09', 'Last day'],
  ['2027-03-10', '60 days'],
  ['2027-03-11', 'Current'],
  [null, 'No expiry'],
])('on January 9 in Chicago and January 10 in UTC, %s shows "%s"', async (expiresOn, expected) => {
  jest.setSystemTime(new Date('2027-01-10T05:30:00Z'));
  const { admin, phone } = await createCertificationContext();
  await addCertification(admin, { expiresOn });

  await renderApp(phone, LIST_URL);

  expect((await findRow()).getByText(expected)).toBeVisible();
});

test('a cached certification expires while the phone is offline', async () => {
  const { admin, phone } = await createCertificationContext();
  await addCertification(admin, { expiresOn: '2027-01-10' });
  await renderApp(phone, LIST_URL);
  await screen.findByText('1 day');

  phone.setConnected(false);
  jest.setSystemTime(new Date('2027-01-11T18:00:00Z'));
  await restartApp(phone, LIST_URL);

  expect((await findRow()).getByText('Expired')).toBeVisible();
});

test('a listed certification opens offline', async () => {
  const { admin, phone } = await createCertificationContext();
  await addCertification(admin);
  await renderApp(phone, LIST_URL);
  await findRow();

  phone.setConnected(false);
  await pressControl(/EMT Basic/);

  expect(screen.getByText('Jan 15, 2020')).toBeVisible();
});

test('typing narrows the suggested names', async () => {
  await renderApp((await createCertificationContext()).phone, '/certifications/new');

  await fillField('Certification', 'fire');

  expect(screen.getByRole('button', { name: 'Firefighter II' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'EMT Basic' })).toBeNull();
});

test('an expiry before the issue date blocks the save with a field error', async () => {
  const { admin, phone } = await createCertificationContext();
  await renderApp(phone, '/certifications/new');
  await fillRequiredFields();

  await pickDate('Expires', '2027-01-08');
  await pressControl('Save certification');

  expect(screen.getByText("The expiry can't be before the issue date.")).toBeVisible();
  expect((await fetchCertifications(admin.client, {})).items).toEqual([]);
});

test('the expiry of a selected term moves with the issue date', async () => {
  await renderApp((await createCertificationContext()).phone, '/certifications/new');
  await pressControl('2 years', 'radio');

  await pickDate('Issued', '2026-11-20');

  expect(screen.getByRole('button', { name: 'Expires, Nov 20, 2028' })).toBeVisible();
});

test('changing the holder after a lost response gives one certification', async () => {
  const { server, admin, phone } = await createCertificationContext();
  const { member } = await createMember(admin, 'responder');
  await renderApp(phone, '/certifications/new');
  await fillRequiredFields();
  server.loseNextResponse('post', /^\/certifications$/);
  await pressControl('Save certification');

  await chooseHolder(/Test responder/);
  await pressControl('Save certification');

  expect((await fetchCertifications(admin.client, {})).items).toMatchObject([
    { memberId: member.id },
  ]);
});

test('a certification that is repeated for another member needs only the new holder', async () => {
  const { admin, phone } = await createCertificationContext();
  const { member } = await createMember(admin, 'responder');
  await renderApp(phone, '/certifications/new');
  await fillRequiredFields();
  await pressControl('2 years', 'radio');

  await pressControl('Save and add another');
  await chooseHolder(/Test responder/);
  await pressControl('Save certification');

  for (const memberId of [admin.member.id, member.id]) {
    expect((await fetchCertifications(admin.client, { memberId })).items).toMatchObject([
      { name: 'EMT Basic', expiresOn: '2029-01-09' },
    ]);
  }
});

test('a holder without the permission cannot renew, edit or delete', async () => {
  const { admin, phone } = await createTestDepartment();
  const dispatcher = await createMember(admin, 'dispatcher');
  const { id } = await addCertification(admin, { memberId: dispatcher.member.id });
  await phone.signIn(dispatcher);

  await renderApp(phone, `/certifications/${id}`);

  expect(await screen.findByText('National Registry')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Renew|More actions/ })).toBeNull();
});

test('saving a renewal guards the detail screen against a double tap', async () => {
  const { server, admin, phone } = await createCertificationContext();
  const stored = await addCertification(admin);
  server.router.addRoute('get', '/certifications/{id}', () => stored);
  server.router.addRoute('post', '/certifications/{id}/renew', () => stored);
  await renderApp(phone, `/certifications/${stored.id}/renew`);

  await pressControl('Save renewal');

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('a poll that started before a save does not undo it on screen', async () => {
  const { server, admin, phone } = await createCertificationContext();
  const stored = await addCertification(admin);
  server.router.addRoute('get', '/certifications/{id}', () => stored);
  server.router.addRoute('patch', '/certifications/{id}', ({ body }) =>
    Object.assign(stored, body),
  );
  await renderApp(phone, `/certifications/${stored.id}`);
  await pressControl('More actions');
  await pressControl('Edit certification');
  await fillField('Certification', 'Paramedic');
  const responseDelayMs = 3000;
  server.interceptor = async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.method === 'get')
      await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    return response;
  };
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl('Save changes');
  await advanceTime(responseDelayMs);

  expect(screen.getByText('Paramedic')).toBeVisible();
});
