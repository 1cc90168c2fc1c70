import type { AxiosResponse } from 'axios';

import { ApiError, NetworkError } from '@/lib/errors';

import type { Problem } from './schema';

const STATUSES_WITHOUT_BODY = [202, 204];

/**
 * Returns the body of a successful response. A response that is not in the API's format comes from
 * a proxy or a captive portal, so it counts as no response, whatever its status.
 */
export async function readResponse(request: Promise<AxiosResponse<unknown>>): Promise<unknown> {
  const { status, headers, data, config } = await request.catch((cause: unknown) => {
    // An axios error holds the request's token and body, so only its message is kept.
    throw new NetworkError(`the request received no response: ${String(cause)}`);
  });

  const contentType = String(headers['content-type']);
  if (contentType.startsWith('application/problem+json')) throw new ApiError(parseProblem(data));

  const hasExpectedBody =
    contentType.startsWith('application/json') ||
    STATUSES_WITHOUT_BODY.includes(status) ||
    config.responseType !== undefined;
  if (status >= 300 || !hasExpectedBody) {
    throw new NetworkError(`unexpected response: status ${status}, Content-Type ${contentType}`);
  }
  return data;
}

/** axios leaves the body unparsed when the request sets `responseType`. */
function parseProblem(body: unknown): Problem {
  const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
  return (typeof text === 'string' ? JSON.parse(text) : text) as Problem;
}
