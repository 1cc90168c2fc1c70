/** Sends generated values as they are, where the typed client would reject or convert them. */

import type { ApiUser } from '@dev/api-users';

import { buildCredentialHeaders } from '../credentials';
import type { Operation } from './openapi';

const RESPONSE_TIMEOUT_MS = 60_000;

/** Keeps a URL below the 8 KiB that common reverse proxies accept. */
const MAX_PARAMETER_LENGTH = 1200;

export interface RequestParts {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

export interface ReceivedResponse {
  status: number;
  headers: Headers;
  mediaType: string;
  body: Buffer;
  json?: unknown;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function formatParameter(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.slice(0, MAX_PARAMETER_LENGTH).toWellFormed();
}

function formatTarget({ route }: Operation, { path, query }: RequestParts): string {
  const pairs = Object.entries(query).map(([name, value]) => [name, formatParameter(value)]);
  const pathname = route.replace(/{(\w+)}/g, (_, name: string) =>
    encodeURIComponent(formatParameter(path[name])),
  );
  return `${pathname}?${new URLSearchParams(pairs)}`;
}

function buildForm(fields: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value instanceof File ? value : formatParameter(value));
  }
  return form;
}

export async function sendRequest(
  caller: ApiUser,
  operation: Operation,
  parts: RequestParts,
): Promise<ReceivedResponse> {
  const form = operation.isMultipart && isObject(parts.body) ? buildForm(parts.body) : undefined;
  const response = await fetch(caller.server.serverUrl + formatTarget(operation, parts), {
    method: operation.method,
    headers: {
      // A pooled connection could race the server's keep-alive timeout.
      Connection: 'close',
      ...buildCredentialHeaders(caller),
      ...(!form && { 'Content-Type': 'application/json' }),
    },
    body: form ?? JSON.stringify(parts.body),
    redirect: 'manual',
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const { status, headers } = response;
  const mediaType = headers.get('Content-Type')?.split(';')[0] ?? '';
  const body = Buffer.from(await response.arrayBuffer());
  const json: unknown = mediaType.endsWith('json') ? JSON.parse(body.toString()) : undefined;
  return { status, headers, mediaType, body, json };
}
