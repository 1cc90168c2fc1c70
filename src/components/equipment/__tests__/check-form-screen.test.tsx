import { createMember } from '@dev/api-users';
import { createApparatusDepartment } from '@test/apparatus-stubs';
import { getCurrentTime, throwProblem } from '@test/fake-server/responses';
import { advanceTime, fillField, pressControl, renderApp, restartApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import type { CreateEquipmentCheckRequest } from '@/api/schema';
import { MINUTE_MS } from '@/lib/instants';

async function renderCheckForm() {
  const { admin, phone, server, apparatus, items } = await createApparatusDepartment({
    itemCount: 3,
  });
  const requests: CreateEquipmentCheckRequest[] = [];
  server.router.addRoute('post', '/apparatus/{id}/checks', ({ body }, { member }) => {
    requests.push(body);
    return {
      id: body.id!,
      apparatusId: apparatus.id,
      checkedAt: getCurrentTime(),
      checkedBy: member.id,
      checkedByName: member.name,
      notes: '',
      odometer: null,
      okCount: 0,
      missingCount: 0,
      defectiveCount: 0,
      items: [],
    };
  });
  const detailUrl = `/apparatus/${apparatus.id}`;
  await phone.signIn(await createMember(admin, 'responder'));
  await renderApp(phone, detailUrl);
  await pressControl('Start truck check');
  return { phone, server, items, requests, detailUrl };
}

test('an unfinished check survives the app being killed', async () => {
  const { phone, detailUrl } = await renderCheckForm();
  await fillField('Odometer', '48210');
  await pressControl('Item 2: Defective', 'radio');
  await fillField('Note on Item 2', 'Cracked lens');

  await restartApp(phone, detailUrl);
  await pressControl('Continue truck check');

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('48210');
  expect(screen.getByRole('radio', { name: 'Item 2: Defective' })).toBeChecked();
  expect(screen.getByLabelText('Note on Item 2')).toHaveDisplayValue('Cracked lens');
});

test('finishing a check guards the previous screen against a double tap', async () => {
  await renderCheckForm();
  await pressControl('Mark the rest OK');

  await pressControl('Finish check');

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('marking the rest OK keeps the results already given', async () => {
  const { requests } = await renderCheckForm();
  await pressControl('Item 2: Missing', 'radio');

  await pressControl('Mark the rest OK');
  await pressControl('Finish check');

  expect(requests).toMatchObject([
    { items: [{ result: 'ok' }, { result: 'missing' }, { result: 'ok' }] },
  ]);
});

test('unmarked items are omitted after a confirmation', async () => {
  const { requests, items } = await renderCheckForm();
  await pressControl('Item 1: OK', 'radio');

  await pressControl('Finish check');
  expect(requests).toEqual([]);
  await pressControl('Finish anyway');

  expect(requests).toMatchObject([{ items: [{ itemId: items[0]!.id }] }]);
});

test('an invalid odometer reading blocks the check', async () => {
  const { requests } = await renderCheckForm();
  await fillField('Odometer', '48.5');
  await pressControl('Mark the rest OK');

  await pressControl('Finish check');

  expect(screen.getByText('Enter a whole number, like 48210.')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a finished check leaves no draft', async () => {
  await renderCheckForm();
  await fillField('Notes', 'Fuel at half');
  await pressControl('Mark the rest OK');

  await pressControl('Finish check');

  expect(screen.getByRole('button', { name: 'Start truck check' })).toBeVisible();
});

test('a check finished offline is sent after a restart, with its age', async () => {
  const { phone, requests } = await renderCheckForm();
  phone.setConnected(false);
  await pressControl('Mark the rest OK');
  await pressControl('Finish check');
  await restartApp(phone);
  await advanceTime(MINUTE_MS);

  phone.setConnected(true);
  await advanceTime();

  expect(requests).toHaveLength(1);
  expect(requests[0]!.ageMs).toBeGreaterThanOrEqual(MINUTE_MS);
});

test('a rejected check stays readable after a pull to refresh', async () => {
  const { phone, server } = await renderCheckForm();
  const throwNotFound = () => throwProblem(404, 'not_found');
  server.router.addRoute('post', '/apparatus/{id}/checks', throwNotFound);
  server.router.addRoute('get', '/apparatus/{id}/checks/{checkId}', throwNotFound);
  await fillField('Notes', 'Fuel at half');
  await pressControl('Mark the rest OK');
  await pressControl('Finish check');
  await restartApp(phone, '/unsent');
  await pressControl('View');

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await advanceTime();

  expect(screen.getByText('Fuel at half')).toBeVisible();
});

test('a form shows the text typed in a second form that was opened above it', async () => {
  const { detailUrl } = await renderCheckForm();
  await fillField('Notes', 'Fuel');
  act(() => router.push(detailUrl));
  await pressControl('Continue truck check');
  await fillField('Notes', 'Fuel at half');

  act(() => router.dismiss(2));
  await advanceTime();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fuel at half');
});
