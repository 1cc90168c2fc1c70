import type { ApiClient } from './client';

export function checkHealth(client: ApiClient) {
  return client.request('get', '/health', {});
}
