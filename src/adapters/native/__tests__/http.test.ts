/** Runs axios, `expo/fetch` and React Native's XMLHttpRequest, with only their native side faked. */

import { requireNativeModule } from 'expo';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';

import { createAuthApi } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { checkHealth } from '@/api/health';
import { uploadMedia } from '@/api/media';
import { NetworkError } from '@/lib/errors';

import { nativeFiles } from '../files';
import { nativeHttpAdapter } from '../http';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(() => ({ remove: jest.fn() })), sendRequest: jest.fn() },
}));
// axios reads these globals when it loads.
jest.mock('axios', () => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, {
    Headers,
    Request,
    Response,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
  return jest.requireActual('axios');
});

const serverUrl = 'https://records.example.org';
const clientOptions = { serverUrl, httpAdapter: nativeHttpAdapter };
const JSON_HEADERS = { 'content-type': 'application/json' };

function stubXhrResponse(responseUrl: string) {
  const emitEvent = (name, ...values) =>
    RCTNetworking.addListener.mock.calls.findLast(([other]) => other === name)[1]([1, ...values]);

  RCTNetworking.sendRequest.mockImplementation(async (...args) => {
    args.find((argument) => typeof argument === 'function')(1);
    emitEvent('didReceiveNetworkResponse', 200, JSON_HEADERS, responseUrl);
    emitEvent('didReceiveNetworkData', '{"version":"1.0.0"}');
    emitEvent('didCompleteNetworkResponse', '', false);
  });
}

function stubFetchResponse(body: string) {
  const { NativeRequest, NativeResponse } = requireNativeModule('ExpoFetchModule');
  Object.assign(NativeResponse.prototype, {
    status: 200,
    _rawHeaders: Object.entries(JSON_HEADERS),
    addListener: jest.fn(),
    text: async () => body,
  });
  return (NativeRequest.prototype.start = jest.fn());
}

test('a request with a JSON body tells the system to refuse redirects', async () => {
  const startRequest = stubFetchResponse('{"accessToken":"new-token"}');

  const session = await createAuthApi(clientOptions).refreshSession('old-token');

  const [url, options, body] = startRequest.mock.lastCall;
  expect(url).toBe(`${serverUrl}/auth/refresh`);
  expect(options).toMatchObject({ method: 'POST', redirect: 'error' });
  expect(options.headers).toContainEqual(['content-type', 'application/json']);
  expect(new TextDecoder().decode(body)).toBe('{"refreshToken":"old-token"}');
  expect(session).toEqual({ accessToken: 'new-token' });
});

test.each(['', '{"accessToken":"new-'])(
  'a JSON response that is truncated to %j is a network error',
  async (truncatedBody) => {
    stubFetchResponse(truncatedBody);

    const request = createAuthApi(clientOptions).refreshSession('old-token');

    await expect(request).rejects.toBeInstanceOf(NetworkError);
  },
);

test("a response from the server's own address is accepted", async () => {
  stubXhrResponse(`${serverUrl}/health`);

  expect(await checkHealth(createApiClient(clientOptions))).toEqual({ version: '1.0.0' });
});

test.each(['http://records.example.org/health', 'https://records.example.org.example.com/health'])(
  'a response after a redirect to %s is a network error',
  async (responseUrl) => {
    stubXhrResponse(responseUrl);

    await expect(checkHealth(createApiClient(clientOptions))).rejects.toBeInstanceOf(NetworkError);
  },
);

test('an upload passes the file URI to the system, which sets the multipart boundary', async () => {
  stubXhrResponse(`${serverUrl}/media`);
  const stored = await nativeFiles.documents.writeFile('uploads/key.jpg', new ArrayBuffer(12));
  const file = await nativeFiles.createFormPart(stored, 'image/jpeg');

  await uploadMedia(createApiClient(clientOptions), { key: 'key', file }, jest.fn());

  const [, , , headers, body] = RCTNetworking.sendRequest.mock.lastCall;
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([
    { fieldName: 'key', string: 'key' },
    { fieldName: 'file', uri: stored.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});
