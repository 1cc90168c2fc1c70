import { TEST_PASSWORD } from '@dev/api-users';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function renderSignIn() {
  const context = await createTestDepartment();
  const { preferences } = await context.phone.loadServices();
  preferences.setState({ customServerUrl: context.server.serverUrl });
  await renderApp(context.phone);
  await fillField('Email', context.admin.session.user.email);
  return context;
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('signing in leads to the department picker', async () => {
  await renderSignIn();

  await submitPassword(TEST_PASSWORD);

  expect(await screen.findByRole('button', { name: 'Test Fire' })).toBeVisible();
});

test('an incorrect password shows the error and keeps the input', async () => {
  await renderSignIn();

  await submitPassword('incorrect');

  expect(screen.getByText('Email or password is incorrect.')).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
});

test('an incorrect password keeps the hint about the sign-in link', async () => {
  await renderSignIn();

  await submitPassword('incorrect');

  expect(screen.getByText(/^Forgot it/)).toBeVisible();
});

test('an unreachable server shows Offline', async () => {
  const { phone } = await renderSignIn();
  phone.setConnected(false);

  await submitPassword(TEST_PASSWORD);

  expect(screen.getByText(/^Offline/)).toBeVisible();
});
