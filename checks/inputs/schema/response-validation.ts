/** Compares a response with the OpenAPI document. */

import { Ajv2020, type ValidateFunction } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import { DOCUMENT, type Operation, type Schema } from './openapi';
import type { ReceivedResponse } from './requests';
import { findTextFaults } from './text-safety';

/** The 4xx statuses of docs/api.md. The document has them as each operation's `default`. */
const PROBLEM_STATUSES = [400, 401, 403, 404, 409, 413, 422, 429];

const SECURITY_HEADERS = [
  'Cache-Control',
  'Content-Security-Policy',
  'Referrer-Policy',
  'X-Content-Type-Options',
  'X-Frame-Options',
];

const ajv = new Ajv2020({ strict: false, inlineRefs: false });
addFormats(ajv);
for (const [name, schema] of Object.entries(DOCUMENT.components.schemas)) {
  ajv.addSchema(schema, `#/components/schemas/${name}`);
}

function findSchemaFaults(schema: Schema, json: unknown): string[] {
  const validate: ValidateFunction = ajv.compile(schema);
  return validate(json) ? [] : [ajv.errorsText(validate.errors, { dataVar: 'body' })];
}

function findBodyFaults(operation: Operation, response: ReceivedResponse): string[] {
  const { status, headers, mediaType, body, json } = response;
  const documented = operation.responses[PROBLEM_STATUSES.includes(status) ? 'default' : status];
  if (!documented) return [`status ${status} is not documented`];
  if (!documented.content) return body.length > 0 ? [`status ${status} must have no body`] : [];

  const content = documented.content[mediaType];
  if (!content) return [`media type "${mediaType}" is not documented for status ${status}`];
  return [
    ...(mediaType.endsWith('json') && content.schema ? findSchemaFaults(content.schema, json) : []),
    ...findTextFaults(headers, mediaType, body),
  ];
}

export function findResponseFaults(operation: Operation, response: ReceivedResponse): string[] {
  const missingHeaders = SECURITY_HEADERS.filter((name) => !response.headers.has(name));
  return [
    ...findBodyFaults(operation, response),
    ...missingHeaders.map((name) => `header ${name} is missing`),
  ];
}
