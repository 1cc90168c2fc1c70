/** Sends bodies of any size as streams, and stops at the response. */

import { once } from 'node:events';
import { Agent, type IncomingMessage, request } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import type { ApiUser } from '@dev/api-users';

import { buildCredentialHeaders } from '../credentials';

export const MIB = 1024 * 1024;

const RESPONSE_TIMEOUT_MS = 600_000;
const BOUNDARY = 'form-boundary';

interface Body {
  chunks: Buffer[];
  isEndless?: boolean;
  /** Without `Content-Length`, the body is chunked. */
  headers: Record<string, string | number>;
}

export interface TimedResponse {
  status?: number;
  text: string;
  durationMs: number;
}

type Framing = 'declared length' | 'chunked';
export const FRAMINGS: Framing[] = ['declared length', 'chunked'];

export function buildBody(contentType: string, chunks: Buffer[], framing: Framing): Body {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const length = framing === 'declared length' && { 'Content-Length': byteCount };
  return { chunks, headers: { 'Content-Type': contentType, ...length } };
}

export const JSON_TYPE = 'application/json';
export const FORM_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

/** Returns a form up to the content of its last field, `fieldName`. */
export function buildFormPrefix(fieldName: string): Buffer {
  const startField = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`;
  return Buffer.from(`${startField('entityType')}incident\r\n${startField(fieldName)}`);
}

export function buildForm(file: Buffer, framing: Framing = 'declared length'): Body {
  const suffix = Buffer.from(`\r\n--${BOUNDARY}--\r\n`);
  return buildBody(FORM_TYPE, [buildFormPrefix('file'), file, suffix], framing);
}

/**
 * Returns a body that never ends, so only a server that does not wait for its end can answer. With
 * a declared length, of 1 TiB, no byte follows `prefix`. Chunked, it stalls 1 MiB past `maxBytes`.
 */
export function buildEndlessBody(
  contentType: string,
  prefix: Buffer,
  maxBytes: number,
  framing: Framing,
): Body {
  const headers = { 'Content-Type': contentType };
  return framing === 'chunked'
    ? { chunks: [prefix, Buffer.alloc(maxBytes + MIB, 'a')], headers, isEndless: true }
    : { chunks: [prefix], headers: { ...headers, 'Content-Length': MIB * MIB }, isEndless: true };
}

/** Sends a GET, or a POST if there is a `body`. */
export async function sendRequest(
  caller: ApiUser,
  target: string,
  body?: Body,
): Promise<TimedResponse> {
  const startTime = Date.now();
  const outgoing = request(caller.server.serverUrl + target, {
    method: body ? 'POST' : 'GET',
    headers: { ...buildCredentialHeaders(caller), ...body?.headers },
    // A pooled connection may have timed out while the body was being built.
    agent: new Agent({ keepAlive: true }),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  // The server may close the connection after its response, while the body is being written.
  outgoing.on('error', () => {});
  Readable.from(body?.chunks ?? []).pipe(outgoing, { end: !body?.isEndless });

  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  const result = {
    status: response.statusCode,
    text: await text(response),
    durationMs: Date.now() - startTime,
  };
  outgoing.destroy();
  return result;
}

export function postJson(caller: ApiUser, target: string, value: object): Promise<TimedResponse> {
  const chunks = [Buffer.from(JSON.stringify(value))];
  return sendRequest(caller, target, buildBody(JSON_TYPE, chunks, 'declared length'));
}
