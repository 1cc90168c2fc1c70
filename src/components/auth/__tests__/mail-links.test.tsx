import { createMember } from '@dev/api-users';
import type { FakeServer } from '@test/fake-server';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

const OTHER_SERVER_URL = 'https://other.example.org';

afterEach(() => jest.restoreAllMocks());

async function createConfiguredPhone() {
  const context = await createTestDepartment();
  const { preferences } = await context.phone.loadServices();
  preferences.setState({ customServerUrl: context.server.serverUrl });
  return { ...context, preferences };
}

async function createMagicLink(
  server: FakeServer,
  email: string,
  serverUrl: string = server.serverUrl,
) {
  await server.authApi.requestMagicLink(email);
  const [token] = server.authApi.emailsByLinkToken.keys();
  return `/magic-link?token=${token}&server=${encodeURIComponent(serverUrl)}`;
}

/** Returns a list that collects the server of each request that has a link token. */
function recordTokenRecipients(server: FakeServer) {
  const serverUrls: unknown[] = [];
  server.interceptor = (request, forwardRequest) => {
    if (String(request.data).includes('"token"')) serverUrls.push(request.baseURL);
    return forwardRequest();
  };
  return serverUrls;
}

test('requesting a link needs an email and no password', async () => {
  const { phone, server } = await createConfiguredPhone();
  await renderApp(phone);
  await pressControl('Email me a sign-in link');
  expect(screen.getByText(/^Enter an email address/)).toBeVisible();

  await fillField('Email', 'noor@example.org');
  await pressControl('Email me a sign-in link');

  expect(screen.getByText('Check your email')).toBeVisible();
  expect([...server.authApi.emailsByLinkToken.values()]).toEqual(['noor@example.org']);
});

test("Check your email releases Android's back button to a link that opens above it", async () => {
  const { phone } = await createConfiguredPhone();
  await renderApp(phone);
  await fillField('Email', 'noor@example.org');
  const remove = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  await pressControl('Email me a sign-in link');
  expect(remove).not.toHaveBeenCalled();

  act(() => router.push('/magic-link'));
  await advanceTime();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('a link for another server goes to that server only, after confirmation', async () => {
  const { phone, server, preferences } = await createConfiguredPhone();
  const tokenRecipients = recordTokenRecipients(server);
  await renderApp(phone, await createMagicLink(server, 'noor@example.org', OTHER_SERVER_URL));
  expect(tokenRecipients).toEqual([]);

  await pressControl('Sign in with this link');

  expect(tokenRecipients).toEqual([OTHER_SERVER_URL]);
  expect(preferences.getState().customServerUrl).toBe(OTHER_SERVER_URL);
});

test("a link without a server is not sent to the phone's server", async () => {
  const { phone, server } = await createConfiguredPhone();
  const tokenRecipients = recordTokenRecipients(server);

  await renderApp(phone, '/magic-link?token=abc');

  expect(screen.getByText("This link doesn't work")).toBeVisible();
  expect(tokenRecipients).toEqual([]);
});

test('a link that was opened offline can be retried', async () => {
  const { phone, server } = await createConfiguredPhone();
  phone.setConnected(false);
  await renderApp(phone, await createMagicLink(server, 'noor@example.org'));
  expect(screen.getByText(/^Offline/)).toBeVisible();
  phone.setConnected(true);

  await pressControl('Sign in with this link');

  expect(await screen.findByText("What's your name?")).toBeVisible();
});

test("a link opened over Home replaces the user, and shows the new user's departments", async () => {
  const { phone, server, admin } = await createConfiguredPhone();
  const { user } = (await createMember(admin, 'dispatcher')).session;
  server.router.addRoute('put', '/account/password', () => user);
  await phone.signIn(admin);
  await renderApp(phone);
  const link = await createMagicLink(server, user.email);

  act(() => router.push(link));
  await pressControl('Sign in with this link');
  await fillField('New password', 'another-password');
  await pressControl('Save password');

  expect(await screen.findByText('Volunteer · Dispatcher')).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

test('a used link keeps the current session', async () => {
  const { phone, server, admin } = await createConfiguredPhone();
  await phone.signIn(admin);
  await renderApp(phone, `/magic-link?token=used&server=${encodeURIComponent(server.serverUrl)}`);

  await pressControl('Sign in with this link');
  await pressControl('Continue');

  expect(await screen.findByText('No incidents yet')).toBeVisible();
});

test('a verification link for another server is sent to no server', async () => {
  const { phone, server, admin } = await createConfiguredPhone();
  await phone.signIn(admin);
  const tokenRecipients = recordTokenRecipients(server);

  await renderApp(phone, `/verify-email?token=abc&server=${encodeURIComponent(OTHER_SERVER_URL)}`);
  await advanceTime();

  expect(screen.getByText('This link is for another server')).toBeVisible();
  expect(tokenRecipients).toEqual([]);
});
