/** What the app sends to which server. */

import { TEST_PASSWORD } from '@dev/api-users';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { downloadArchive } from '@/api/exports';
import { createIncident } from '@/api/incidents';
import { downloadToFile } from '@/services/exports/file-downloads';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

const PLAIN_HTTP_URL = 'http://records.example.org';
const OTHER_SERVER_URL = 'https://other.example.org';
const NEW_INCIDENT = { type: 'fire', address: '418 Alder Street' };

async function createRecordedPhone() {
  const context = await createTestDepartment();
  const requests = [];
  context.server.interceptor = (request, forwardRequest) => {
    requests.push(request);
    return forwardRequest();
  };
  return { ...context, requests };
}

/** The fake server answers at every address, so both servers use the same ids. */
async function signInAt(serverUrl: string, { phone, admin }) {
  const { session } = await phone.loadServices();
  await session.signIn(serverUrl, (authApi) =>
    authApi.signIn({ email: admin.session.user.email, password: TEST_PASSWORD }),
  );
  const account = await phone.getAccount();
  return { account, department: account.getDepartment(admin.member.departmentId) };
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

describe('a release build refuses a plain-HTTP server', () => {
  test('that is typed', async () => {
    const { phone, requests } = await createRecordedPhone();
    await renderApp(phone, '/server');

    await fillField('Server address', PLAIN_HTTP_URL);
    await pressControl('Connect');

    expect(screen.getByText(/^Enter a secure \(https\) address/)).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('in a link', async () => {
    const { phone, requests } = await createRecordedPhone();

    await renderApp(phone, `/magic-link?token=abc&server=${encodeURIComponent(PLAIN_HTTP_URL)}`);

    expect(screen.getByText("This link doesn't work")).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('in the stored preference', async () => {
    const { phone } = await createRecordedPhone();
    (await phone.loadServices()).preferences.setState({ customServerUrl: PLAIN_HTTP_URL });

    await renderApp(phone);

    expect(screen.getByText(/No server chosen/)).toBeVisible();
  });

  test.each([
    [PLAIN_HTTP_URL, /No server chosen/],
    [OTHER_SERVER_URL, /other\.example\.org/],
  ])('in EXPO_PUBLIC_SERVER_URL, where %s shows %s', async (serverUrl, expectedText) => {
    process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;

    await renderApp((await createRecordedPhone()).phone);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('in the session that a development build stored', async () => {
    const context = await createRecordedPhone();
    await signInAt(PLAIN_HTTP_URL, context);

    context.phone.killApp();

    await expect(context.phone.getAccount()).rejects.toThrow('no user is signed in');
    expect(context.phone.secureItems.size).toBe(0);
  });
});

describe('after a sign-in to another server', () => {
  test("its requests, images and downloads carry none of the first server's tokens", async () => {
    const context = await createRecordedPhone();
    await signInAt(context.server.serverUrl, context);
    const { account, department } = await signInAt(OTHER_SERVER_URL, context);

    await createIncident(department.client, NEW_INCIDENT);
    await department.mediaDownloads.loadMedia('key', 'full').catch(() => {});
    await downloadToFile(
      department,
      { baseName: 'archive', extension: 'zip', sendRequest: downloadArchive },
      { signal: new AbortController().signal, onProgress: jest.fn() },
    );

    const authorization = `Bearer ${account.credentials.getAccessToken()}`;
    const received = context.requests.filter(({ baseURL }) => baseURL === OTHER_SERVER_URL);
    expect(received.map(({ url, headers }) => [url, headers.Authorization])).toEqual([
      ['/auth/login', undefined],
      ['/incidents', authorization],
      ['/media/key', authorization],
    ]);
    expect(context.phone.files.fetchDownload.mock.lastCall[0]).toMatchObject({
      url: `${OTHER_SERVER_URL}/exports/archive`,
      headers: { Authorization: authorization },
    });
  });

  test('a late request of the first session refreshes its token at the first server', async () => {
    const context = await createRecordedPhone();
    const { department } = await signInAt(context.server.serverUrl, context);
    await signInAt(OTHER_SERVER_URL, context);
    await advanceTime();

    await expect(createIncident(department.client, NEW_INCIDENT)).rejects.toThrow();

    expect(context.requests.filter(({ url }) => url === '/auth/refresh')).toMatchObject([
      { baseURL: context.server.serverUrl },
    ]);
  });

  test('a queued mutation waits for the server that it was made for', async () => {
    const context = await createRecordedPhone();
    const { server, admin, phone, requests } = context;
    const incident = await createIncident(admin.client, NEW_INCIDENT);
    const { department } = await signInAt(server.serverUrl, context);
    phone.setConnected(false);
    enqueueStatusChange(department, { incident, state: 'on_scene', member: admin.member });
    await (await phone.loadServices()).session.signOut();
    phone.setConnected(true);

    await signInAt(OTHER_SERVER_URL, context);
    await advanceTime(60_000);
    await signInAt(server.serverUrl, context);
    await advanceTime();

    expect(requests.filter(({ url }) => url.endsWith('/status'))).toMatchObject([
      { baseURL: server.serverUrl },
    ]);
  });
});
