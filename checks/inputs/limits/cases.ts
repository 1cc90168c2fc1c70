import type { ApiMember } from '@dev/api-users';

import {
  buildEndlessBody,
  buildForm,
  buildFormPrefix,
  FORM_TYPE,
  FRAMINGS,
  sendRequest,
  type TimedResponse,
} from './requests';

export interface Expectation {
  status: number;
  /** The words with which the response must name the limit. */
  text?: string;
}

export interface LimitCase {
  name: string;
  expected: Expectation;
  /** `admin` belongs to a new department. */
  sendRequest: (admin: ApiMember) => Promise<TimedResponse>;
}

/** A name, the expected response, and a function that builds the file when the case runs. */
export type FileCase = [string, Expectation, () => Buffer];

export const CREATED: Expectation = { status: 201 };

export function listUploadCases(route: string, fileCases: FileCase[]): LimitCase[] {
  return fileCases.map(([name, expected, buildFile]) => ({
    name,
    expected,
    sendRequest: (admin) => sendRequest(admin, route, buildForm(buildFile())),
  }));
}

/** `buildFile` returns a valid file of the given size. */
export function listFileSizeCases(
  route: string,
  maxBytes: number,
  buildFile: (byteCount: number) => Buffer,
): LimitCase[] {
  const rejection = { status: 413, text: `${maxBytes} bytes` };
  return FRAMINGS.flatMap((framing): LimitCase[] => [
    ...[maxBytes, maxBytes + 1].map((byteCount): LimitCase => ({
      name: `${route}: file of ${byteCount} bytes, ${framing}`,
      expected: byteCount > maxBytes ? rejection : CREATED,
      sendRequest: (admin) => sendRequest(admin, route, buildForm(buildFile(byteCount), framing)),
    })),
    ...['file', 'key', 'entityType'].map((fieldName): LimitCase => ({
      name: `${route}: endless field ${fieldName}, ${framing}`,
      expected: rejection,
      sendRequest: (admin) =>
        sendRequest(
          admin,
          route,
          buildEndlessBody(FORM_TYPE, buildFormPrefix(fieldName), maxBytes, framing),
        ),
    })),
  ]);
}
