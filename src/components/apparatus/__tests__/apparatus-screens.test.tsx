import { createMember } from '@dev/api-users';
import { addApparatus } from '@test/apparatus-records';
import { createApparatusDepartment } from '@test/apparatus-stubs';
import { fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { fetchApparatus, fetchFleet, updateApparatus } from '@/api/apparatus';

test('the status filter keeps only the apparatus with that status', async () => {
  const { admin, phone } = await createApparatusDepartment();
  await addApparatus(admin, { unitNumber: 'T3', status: 'out_of_service' });
  await phone.signIn(admin);
  await renderApp(phone, '/apparatus');

  await pressControl('Out of Service 1', 'radio');

  expect(screen.getByText('T3')).toBeOnTheScreen();
  expect(screen.queryByText('E1')).toBeNull();
});

test('a duplicate unit number is a field error', async () => {
  const { admin, phone } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/apparatus/new');

  await fillField('Unit number', 'e1');
  await pressControl('Engine');
  await pressControl('Add unit');

  expect(screen.getByText('Another unit already has this number.')).toBeVisible();
});

test('saving an apparatus guards the detail screen against a double tap', async () => {
  const { admin, phone } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/apparatus/new');
  await fillField('Unit number', 'L1');
  await fillField('Kind', 'Ladder');

  await pressControl('Add unit');

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('an edit after a lost create response is saved to the same apparatus', async () => {
  const { admin, phone, server } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/apparatus/new');
  await fillField('Unit number', 'L1');
  await fillField('Kind', 'Ladder');
  server.loseNextResponse('post', /apparatus/);
  await pressControl('Add unit');

  await fillField('Unit number', 'L2');
  await pressControl('Add unit');

  expect(await fetchFleet(admin.client)).toMatchObject([
    { unitNumber: 'E1' },
    { unitNumber: 'L2' },
  ]);
});

test('an edit keeps a concurrent change to another field', async () => {
  const { admin, phone, apparatus } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}/edit`);
  await fillField('Kind', 'Pumper');

  await updateApparatus(admin.client, apparatus.id, { status: 'out_of_service' });
  await pressControl('Save changes');

  expect(await fetchApparatus(admin.client, apparatus.id)).toMatchObject({
    kind: 'Pumper',
    status: 'out_of_service',
  });
});

test('removing an unused apparatus names its logs and offers to retire it', async () => {
  const { admin, phone, apparatus } = await createApparatusDepartment({ itemCount: 2 });
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}`);

  await pressControl('More actions');
  await pressControl('Remove unit');
  expect(screen.getByText(/deleted for good, with 2 equipment items/)).toBeVisible();
  await pressControl('Mark as Retired instead');

  expect((await fetchApparatus(admin.client, apparatus.id)).status).toBe('retired');
});

test('a responder can start a check and has no admin action', async () => {
  const { admin, phone, apparatus } = await createApparatusDepartment({ itemCount: 1 });
  await phone.signIn(await createMember(admin, 'responder'));

  await renderApp(phone, `/apparatus/${apparatus.id}`);

  expect(await screen.findByText('Item 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start truck check' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /More actions|Add item|Item 1/ })).toBeNull();
});

test('a negative maintenance cost is a field error', async () => {
  const { admin, phone, apparatus } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}/maintenance/new`);

  await fillField('Work done', 'Oil change');
  await fillField('Cost', '-40');
  await pressControl('Save');

  expect(screen.getByText('Enter 0 or more.')).toBeVisible();
});
