import { type AxiosAdapter, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';

const xhrAdapter = getAdapter('xhr');
const fetchAdapter = getAdapter('fetch', { env: { fetch: fetch as typeof globalThis.fetch } });

/** A 307 or 308 would repeat the body, with its password or token, to another address. */
function sendWithoutRedirects(config: InternalAxiosRequestConfig) {
  return fetchAdapter({ ...config, fetchOptions: { redirect: 'error' } });
}

/** XMLHttpRequest follows every redirect. The system omits `Authorization` for another host. */
async function sendWithXhr(config: InternalAxiosRequestConfig) {
  const response = await xhrAdapter(config);
  const { responseURL } = response.request as XMLHttpRequest;
  if (responseURL && !responseURL.startsWith(`${config.baseURL}/`)) {
    throw new Error(`the request was redirected away from ${config.baseURL}`);
  }
  return response;
}

/** Only `expo/fetch` can refuse a redirect. Only XMLHttpRequest uploads a file URI with progress. */
export const nativeHttpAdapter: AxiosAdapter = (config) =>
  typeof config.data === 'string' ? sendWithoutRedirects(config) : sendWithXhr(config);
