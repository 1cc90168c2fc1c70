import {
  type AxiosAdapter,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { fetch } from 'expo/fetch';

const xhrAdapter = getAdapter('xhr');
const fetchAdapter = getAdapter('fetch', { env: { fetch: fetch as typeof globalThis.fetch } });

/**
 * On Android, `expo/fetch` resolves with a truncated body after a read error or a timeout. axios
 * would return that text as the response's data, because it ignores a JSON syntax error.
 */
function validateJsonBody({ headers, data }: AxiosResponse<string>) {
  if (!String(headers['content-type']).includes('json')) return;
  try {
    JSON.parse(data);
  } catch {
    // The syntax error can quote the body, which can hold a token.
    throw new Error(`the JSON body is truncated after ${data.length} characters`);
  }
}

/** A 307 or 308 would repeat the body, with its password or token, to another address. */
async function sendWithoutRedirects(config: InternalAxiosRequestConfig) {
  const response = await fetchAdapter({ ...config, fetchOptions: { redirect: 'error' } });
  validateJsonBody(response);
  return response;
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
