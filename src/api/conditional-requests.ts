import type { AxiosAdapter, AxiosResponse } from 'axios';

const MAX_CACHED_RESPONSES = 100;

/** Sends `If-None-Match` on a repeated GET, and answers a 304 with the cached response. */
export function withConditionalRequests(httpAdapter: AxiosAdapter): AxiosAdapter {
  const responsesByUrl = new Map<string, AxiosResponse>();

  function cacheResponse(key: string, response: AxiosResponse) {
    // A Map iterates in insertion order, so its first key is the least recently used.
    responsesByUrl.delete(key);
    responsesByUrl.set(key, response);
    const [oldestKey] = responsesByUrl.keys();
    if (oldestKey && responsesByUrl.size > MAX_CACHED_RESPONSES) responsesByUrl.delete(oldestKey);
  }

  return async (config) => {
    if (config.method !== 'get' || config.responseType) return httpAdapter(config);

    const key = JSON.stringify([config.url, config.params]);
    const cached = responsesByUrl.get(key);
    if (cached) config.headers.set('If-None-Match', cached.headers.etag);

    const received = await httpAdapter(config);
    const response = cached && received.status === 304 ? cached : received;
    if (response.headers.etag) cacheResponse(key, response);
    // axios parses the body in place, so it gets a copy. A 304 carries the current `Date`.
    return { ...response, headers: { ...response.headers, date: received.headers.date } };
  };
}
