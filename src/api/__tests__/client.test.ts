import { NetworkError } from '@/lib/errors';

import { createApiClient } from '../client';
import { checkHealth } from '../health';

const JSON_RESPONSE = {
  status: 200,
  headers: { 'content-type': 'application/json', etag: 'W/"1"' },
  data: '{"version":"1.0.0"}',
};

function createClientWithResponses(...responses) {
  const httpAdapter = jest.fn(async (config) => ({ config, headers: {}, ...responses.shift() }));
  return {
    httpAdapter,
    client: createApiClient({ serverUrl: 'https://example.org', httpAdapter }),
  };
}

test('a repeated GET sends the ETag of the previous response', async () => {
  const { client, httpAdapter } = createClientWithResponses(JSON_RESPONSE, JSON_RESPONSE);

  await checkHealth(client);
  await checkHealth(client);

  expect(httpAdapter.mock.lastCall[0].headers.get('If-None-Match')).toBe('W/"1"');
});

test('a 304 resolves with the previous body', async () => {
  const { client } = createClientWithResponses(JSON_RESPONSE, { status: 304 });
  await checkHealth(client);

  expect(await checkHealth(client)).toEqual({ version: '1.0.0' });
});

test.each([200, 403, 502])('an HTML page with status %i is a network error', async (status) => {
  const { client } = createClientWithResponses({
    status,
    headers: { 'content-type': 'text/html' },
    data: '<h1>Guest Wi-Fi</h1>',
  });

  await expect(checkHealth(client)).rejects.toBeInstanceOf(NetworkError);
});
