/** Generates requests from an operation's schema. */

import fc from 'fast-check';

import { generateBoundaryValue, generateForgedCursor, WRONG_TYPE_VALUES } from './boundary-values';
import {
  type FieldPath,
  listFieldPaths,
  type Operation,
  resolveSchema,
  type Schema,
} from './openapi';
import { isObject, type RequestParts } from './requests';
import { type Context, generateScalar } from './valid-values';

/**
 * A `minimal` request has only the required fields, and a `valid` one any of the others too.
 * `boundary` and `wrong type` change one field, so that no second fault hides the first. An earlier
 * record can be in any state and hold boundary values.
 */
export interface Variant {
  kind: 'minimal' | 'valid' | 'boundary' | 'wrong type' | 'by responder' | 'on earlier record';
  fieldPath?: FieldPath;
}

interface Node {
  schema: Schema;
  fieldName: string;
  /** The fixture's value for this node. */
  preset: unknown;
  /** The path from this node to the field that the variant changes. */
  remainingPath?: FieldPath;
}

type VariantContext = Context & Pick<Variant, 'kind'>;

function getChildPath({ remainingPath }: Node, key: string | number): FieldPath | undefined {
  return remainingPath?.[0] === key ? remainingPath.slice(1) : undefined;
}

function generateObject(node: Node, context: VariantContext): fc.Arbitrary<unknown> {
  const { properties = {}, required = [] } = node.schema;
  const omissionWeight = context.kind === 'valid' ? 1 : 5;
  const fields = Object.entries(properties).map(([fieldName, schema]) => {
    const preset = isObject(node.preset) ? node.preset[fieldName] : undefined;
    const remainingPath = getChildPath(node, fieldName);
    const field = generateValue({ schema, fieldName, preset, remainingPath }, context).map(
      (value) => [[fieldName, value]],
    );
    if (required.includes(fieldName) || preset !== undefined || remainingPath) return field;
    const omission = fc.constant([]);
    if (context.kind === 'minimal') return omission;
    return fc.oneof(field, { arbitrary: omission, weight: omissionWeight });
  });
  return fc.tuple(...fields).map((entries) => Object.fromEntries(entries.flat()));
}

function generateValidValue(node: Node, context: VariantContext): fc.Arbitrary<unknown> {
  const { schema, fieldName, preset } = node;
  if (schema.properties) return generateObject(node, context);

  const itemPath = getChildPath(node, 0);
  if (preset !== undefined && !itemPath) return fc.constant(preset);
  if (schema.items) {
    const [itemPreset] = Array.isArray(preset) ? preset : [];
    const item = { schema: schema.items, fieldName, preset: itemPreset, remainingPath: itemPath };
    return fc.uniqueArray(generateValue(item, context), {
      minLength: 1,
      maxLength: itemPath ? 1 : 3,
    });
  }
  if (schema.propertyNames && schema.additionalProperties) {
    const keys = generateScalar(resolveSchema(schema.propertyNames), fieldName, context);
    const values = generateScalar(resolveSchema(schema.additionalProperties), fieldName, context);
    return fc.dictionary(keys.map(String), values, { maxKeys: 2 });
  }
  return generateScalar(schema, fieldName, context);
}

function generateValue(node: Node, context: VariantContext): fc.Arbitrary<unknown> {
  const schema = resolveSchema(node.schema);
  const validValues = generateValidValue({ ...node, schema }, context);
  if (node.remainingPath?.length !== 0) return validValues;
  if (context.kind === 'wrong type') return WRONG_TYPE_VALUES;

  const cursor = node.fieldName === 'cursor' && context.known.cursors.get(context.operation.id);
  return cursor
    ? generateForgedCursor(cursor)
    : generateBoundaryValue(schema, validValues, context.known);
}

export function generateRequest(
  context: Context,
  { kind, fieldPath }: Variant,
  preset: Partial<RequestParts>,
): fc.Arbitrary<RequestParts> {
  const schema = context.operation.requestSchema;
  const root = { schema, fieldName: '', preset, remainingPath: fieldPath };
  return generateValue(root, { ...context, kind }) as fc.Arbitrary<RequestParts>;
}

/** Returns the requests of one round, which changes each field of `operation` in each way. */
export function listVariants({ route, requestSchema }: Operation): Variant[] {
  const fieldPaths = listFieldPaths(requestSchema).filter(
    (fieldPath) => fieldPath.length > 1 || fieldPath[0] === 'body',
  );
  const validCount = Math.ceil(fieldPaths.length / 2);
  return [
    { kind: 'by responder' },
    ...Array<Variant>(route.includes('{') ? 2 : 0).fill({ kind: 'on earlier record' }),
    ...Array<Variant>(validCount).fill({ kind: 'valid' }),
    ...fieldPaths.flatMap((fieldPath): Variant[] => [
      { kind: 'wrong type', fieldPath },
      { kind: 'boundary', fieldPath },
    ]),
  ];
}
