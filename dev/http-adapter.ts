import { Agent } from 'node:http';

import { type AxiosAdapter, getAdapter } from 'axios';

const httpAgent = new Agent({ keepAlive: false });

/**
 * Opens a connection for each request. Node and the server both close an idle one after 5 seconds,
 * so on a busy machine a request on a pooled connection can fail with "socket hang up".
 */
export const unpooledHttpAdapter: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, httpAgent });
