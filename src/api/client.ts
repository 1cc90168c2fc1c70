import { type AxiosAdapter, type AxiosRequestConfig, create } from 'axios';

import { hasErrorCode } from '@/lib/errors';

import { withConditionalRequests } from './conditional-requests';
import type { HttpMethod, RequestOf, ResponseOf, RouteOf } from './operations';
import { readResponse } from './responses';

/** A server slower than this counts as offline. */
const REQUEST_TIMEOUT_MS = 10_000;

interface Credentials {
  getAccessToken: () => string;
  refreshTokens: () => Promise<void>;
}

export interface ApiClientOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  credentials?: Credentials;
  departmentId?: string;
  /** Called after each request, with the error if it failed. */
  onSettled?: (error?: unknown) => void;
}

export interface ApiClient {
  /** Rejects with `ApiError` or `NetworkError`. */
  request: <Method extends HttpMethod, Route extends RouteOf<Method>>(
    method: Method,
    route: Route,
    parts: RequestOf<Method, Route>,
    overrides?: Pick<
      AxiosRequestConfig,
      'timeout' | 'responseType' | 'transformResponse' | 'onUploadProgress' | 'adapter' | 'signal'
    >,
  ) => Promise<ResponseOf<Method, Route>>;
}

interface RequestParts {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, httpAdapter, credentials, departmentId, onSettled } = options;
  const axios = create({
    baseURL: serverUrl,
    adapter: withConditionalRequests(httpAdapter),
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  function sendRequest(config: AxiosRequestConfig) {
    const headers = {
      Authorization: credentials && `Bearer ${credentials.getAccessToken()}`,
      'X-Department-Id': departmentId,
      // The app stores downloads itself. A copy in the system's HTTP cache would outlive sign-out.
      'Cache-Control': config.responseType && 'no-store',
    };
    return readResponse(axios.request({ ...config, headers }));
  }

  async function sendWithTokenRefresh(config: AxiosRequestConfig) {
    const accessToken = credentials?.getAccessToken();
    try {
      return await sendRequest(config);
    } catch (error) {
      if (!credentials || !hasErrorCode(error, 'unauthenticated')) throw error;
      // A concurrent request may have refreshed the tokens already.
      if (credentials.getAccessToken() === accessToken) await credentials.refreshTokens();
      return sendRequest(config);
    }
  }

  return {
    async request(method, route, parts, overrides) {
      const { path = {}, query, body } = parts as RequestParts;
      const url = route.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(path[name])));
      const config = { method, url, params: query, data: body, ...overrides };
      try {
        const data = await sendWithTokenRefresh(config);
        onSettled?.();
        return data as ResponseOf<typeof method, typeof route>;
      } catch (error) {
        // An aborted request says nothing about the connection.
        if (!overrides?.signal?.aborted) onSettled?.(error);
        throw error;
      }
    },
  };
}
