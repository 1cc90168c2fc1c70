/** The limits on a JSON body, its text fields and a page. */

import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { ApiMember } from '@dev/api-users';

import { CREATED, type LimitCase } from './cases';
import {
  buildBody,
  buildEndlessBody,
  FRAMINGS,
  JSON_TYPE,
  MIB,
  postJson,
  sendRequest,
  type TimedResponse,
} from './requests';

const NOTE = '{"note": "Bay door repaired"}';
const BODY_TOO_LARGE = { status: 413, text: `${MIB} bytes` };

/** The most 4-byte characters that fit into a JSON body. */
const FAR_OVER_LENGTH = 260_000;

const bodyCases = FRAMINGS.flatMap((framing): LimitCase[] => [
  ...[MIB, MIB + 1].map((byteCount): LimitCase => ({
    name: `JSON body of ${byteCount} bytes, ${framing}`,
    expected: byteCount > MIB ? BODY_TOO_LARGE : CREATED,
    sendRequest: (admin) =>
      sendRequest(
        admin,
        '/activity',
        buildBody(JSON_TYPE, [Buffer.from(NOTE.padEnd(byteCount))], framing),
      ),
  })),
  {
    name: `Endless JSON body, ${framing}`,
    expected: BODY_TOO_LARGE,
    sendRequest: (admin) =>
      sendRequest(
        admin,
        '/activity',
        buildEndlessBody(JSON_TYPE, Buffer.from('{"note": "'), MIB, framing),
      ),
  },
]);

const expansionCases: LimitCase[] = [
  {
    name: 'JSON body that decompresses to 200 MiB',
    expected: { status: 400, text: 'Content-Encoding' },
    sendRequest: (admin) =>
      sendRequest(admin, '/activity', {
        chunks: [gzipSync(Buffer.alloc(200 * MIB, ' '))],
        headers: { 'Content-Type': JSON_TYPE, 'Content-Encoding': 'gzip' },
      }),
  },
  {
    name: 'JSON body nested a million deep',
    expected: { status: 400, text: 'recursion limit' },
    sendRequest: (admin) =>
      sendRequest(
        admin,
        '/activity',
        buildBody(JSON_TYPE, [Buffer.from(`{"note": ${'['.repeat(1e6)}`)], 'chunked'),
      ),
  },
  {
    name: 'JSON body with 26,000 unknown ids',
    expected: { status: 422, text: 'attendeeIds' },
    sendRequest: (admin) =>
      postJson(admin, '/training', {
        topic: 'Ladders',
        instructor: 'Ann',
        date: '2026-01-01',
        hours: 1,
        attendeeIds: Array.from({ length: 26_000 }, () => randomUUID()),
      }),
  },
];

function listTextCases(
  fieldName: string,
  [minLength, maxLength]: [number, number],
  sendText: (admin: ApiMember, text: string) => Promise<TimedResponse>,
): LimitCase[] {
  const rejection = { status: 422, text: `${minLength} to ${maxLength} characters` };
  return [minLength - 1, minLength, maxLength, maxLength + 1, FAR_OVER_LENGTH].map((length) => ({
    name: `${fieldName} of ${length} characters`,
    expected: length < minLength || length > maxLength ? rejection : CREATED,
    sendRequest: (admin) => sendText(admin, '🚒'.repeat(length)),
  }));
}

const pageCases = [200, 201, 4e9, 1e20].map((limit): LimitCase => ({
  name: `Page size ${limit}`,
  expected: limit > 200 ? { status: 422, text: 'between 1 and 200' } : { status: 200 },
  sendRequest: (admin) => sendRequest(admin, `/incidents?limit=${limit}`),
}));

export const JSON_CASES = [
  ...bodyCases,
  ...expansionCases,
  ...listTextCases('Name', [1, 200], (admin, name) => postJson(admin, '/members', { name })),
  ...listTextCases('Address', [1, 200], (admin, address) =>
    postJson(admin, '/incidents', { type: 'fire', address }),
  ),
  ...listTextCases('Note', [1, 50_000], (admin, note) => postJson(admin, '/activity', { note })),
  ...listTextCases('Password', [8, 256], (admin, password) =>
    postJson(admin, '/auth/signup', {
      name: 'Ann',
      email: `${randomUUID()}@example.org`,
      password,
    }),
  ),
  ...pageCases,
];
