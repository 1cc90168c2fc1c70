/** Reads the operations and schemas of `server/openapi.json`. */

import { readFileSync } from 'node:fs';

import type { operations } from '@/api/schema';

export type OperationId = keyof operations;

export interface Schema {
  $ref?: string;
  oneOf?: Schema[];
  type?: string | string[];
  format?: string;
  description?: string;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  propertyNames?: Schema;
  additionalProperties?: Schema;
}

type Content = Record<string, { schema?: Schema }>;

interface Parameter {
  name: string;
  in: string;
  required?: boolean;
  schema: Schema;
}

interface OperationObject {
  operationId: OperationId;
  parameters?: Parameter[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

interface Document {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

export interface Operation {
  id: OperationId;
  method: string;
  route: string;
  isMultipart: boolean;
  /** An object with the properties `path`, `query` and, if the operation has one, `body`. */
  requestSchema: Schema;
  responses: OperationObject['responses'];
}

/** A value inside a request, such as `['body', 'items', 0, 'itemId']`. */
export type FieldPath = (string | number)[];

export const DOCUMENT = JSON.parse(readFileSync('server/openapi.json', 'utf8')) as Document;

function buildParameterSchema(parameters: Parameter[], location: string): Schema {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

function parseOperation(route: string, method: string, operation: OperationObject): Operation {
  const { operationId, parameters = [], requestBody, responses } = operation;
  const [contentType, body] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const properties = {
    path: buildParameterSchema(parameters, 'path'),
    query: buildParameterSchema(parameters, 'query'),
    ...(body?.schema && { body: body.schema }),
  };
  return {
    id: operationId,
    method: method.toUpperCase(),
    route,
    isMultipart: contentType === 'multipart/form-data',
    requestSchema: { type: 'object', properties, required: Object.keys(properties) },
    responses,
  };
}

export const OPERATIONS = Object.entries(DOCUMENT.paths).flatMap(([route, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => parseOperation(route, method, operation)),
);

/** Follows `$ref`, and removes the `null` alternative of an optional value. */
export function resolveSchema(schema: Schema): Schema & { type: string } {
  const target = schema.$ref
    ? DOCUMENT.components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    : schema.oneOf?.find(({ type }) => type !== 'null');
  if (target) return resolveSchema(target);

  const type = [schema.type].flat().find((name) => name !== 'null');
  if (!type) throw new Error(`request schema has no type: ${JSON.stringify(schema)}`);
  return { ...schema, type };
}

/** Returns the path of every value below `schema`, at any depth. */
export function listFieldPaths(schema: Schema): FieldPath[] {
  const { items, properties = {} } = resolveSchema(schema);
  const children: [string | number, Schema][] = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}
