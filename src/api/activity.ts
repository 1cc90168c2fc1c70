import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import type { CreateNoteRequest } from './schema';

export function fetchActivity(client: ApiClient, query: RequestOf<'get', '/activity'>['query']) {
  return client.request('get', '/activity', { query });
}

export function createNote(client: ApiClient, body: CreateNoteRequest) {
  return client.request('post', '/activity', { body });
}
