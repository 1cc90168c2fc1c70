import { TEST_PASSWORD } from '@dev/api-users';
import { throwFieldError, throwProblem } from '@test/fake-server/responses';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { getUploadPath } from '@/services/media/media-paths';

async function submitAccountDeletion() {
  await fillField('Current password', TEST_PASSWORD);
  await pressControl('Delete my account');
  await pressControl('Delete permanently');
}

test('the current password field appears when the exemption of a magic link has expired', async () => {
  const { phone, server, admin } = await createTestDepartment();
  const user = { ...admin.session.user, currentPasswordRequired: false };
  server.router.addRoute('get', '/account', () => user);
  server.router.addRoute('put', '/account/password', () =>
    throwFieldError('currentPassword', 'required'),
  );
  await phone.signIn(admin);
  await renderApp(phone, '/account/password');
  await fillField('New password', 'another-password');
  expect(screen.queryByLabelText('Current password')).toBeNull();
  user.currentPasswordRequired = true;

  await pressControl('Save password');

  expect(screen.getByLabelText('Current password')).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('another-password');
});

test('the last admin is told to appoint another before deleting the account', async () => {
  const { phone, server, admin } = await createTestDepartment();
  server.router.addRoute('post', '/account/delete', () => throwProblem(409, 'last_admin'));
  await phone.signIn(admin);
  await renderApp(phone, '/account/delete');

  await submitAccountDeletion();

  expect(screen.getByText(/Make another member an admin first/)).toBeVisible();
});

test("deleting the account removes the user's stored data from the phone", async () => {
  const { phone, server, admin } = await createTestDepartment();
  server.router.addRoute('post', '/account/delete', () => {});
  await phone.signIn(admin);
  await renderApp(phone, '/account/delete');

  await submitAccountDeletion();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect([...phone.storedItems.keys()].join()).not.toContain(admin.session.user.id);
});

test('deleting the account deletes the files of pending photos', async () => {
  const { phone, server, admin } = await createTestDepartment();
  server.router.addRoute('post', '/account/delete', () => {});
  server.router.addRoute('post', '/media', () => throwProblem(507, 'storage_full'));
  const { mediaUploads } = await phone.signInToDepartment(admin);
  const { uri } = await phone.files.cache.writeFile('photo.jpg', new ArrayBuffer(64));
  const path = getUploadPath(mediaUploads.addUpload(uri));
  await renderApp(phone, '/account/delete');
  expect(await phone.adapters.files.documents.findFile(path)).not.toBeNull();

  await submitAccountDeletion();

  expect(await phone.adapters.files.documents.findFile(path)).toBeNull();
});
