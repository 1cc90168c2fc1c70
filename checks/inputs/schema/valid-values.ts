/** Ordinary values of each scalar type, which most operations accept. */

import { drawPng } from '@dev/images';
import fc from 'fast-check';

import { HOSTILE_TEXT, POSITION } from '../markers';
import type { KnownValues } from './known-values';
import type { Operation, Schema } from './openapi';
import { SPREADSHEETS } from './spreadsheets';

/** The collection of the record that each id field names. `id` and `key` name a new record. */
const COLLECTIONS_BY_FIELD: Record<string, string> = {
  apparatusId: '/apparatus',
  apparatusIds: '/apparatus',
  attendeeIds: '/members',
  authorId: '/members',
  floorPlanKey: '/media',
  incidentId: '/incidents',
  inspectorId: '/members',
  memberId: '/members',
  occupancyId: '/occupancies',
  personnelIds: '/members',
  photoKey: '/media',
  photoKeys: '/media',
  previousInspectionId: '/inspections',
  stationId: '/stations',
};

const instants = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** The fields whose valid values the schema describes only in prose. */
const VALUES_BY_FIELD: Record<string, fc.Arbitrary<unknown>> = {
  defaultState: fc.constantFrom('IL', 'WI'),
  lat: fc.constant(POSITION.lat),
  limit: fc.constantFrom(1, 2, 200),
  lng: fc.constant(POSITION.lng),
  nerisId: fc.constantFrom('FD00000001', 'FD00000002'),
  search: fc.constantFrom('injected', 'inj 1', '2026-0001', HOSTILE_TEXT),
  status: fc.constantFrom('open,active', 'closed'),
  timeZone: fc.constantFrom('America/Chicago', 'Pacific/Kiritimati', 'Australia/Lord_Howe', 'UTC'),
};

export interface Context {
  operation: Operation;
  known: KnownValues;
}

function generateId(fieldName: string, { operation, known }: Context): fc.Arbitrary<string> {
  const collection = COLLECTIONS_BY_FIELD[fieldName];
  const ids = known.listRecords(collection ?? operation.route).map(({ id }) => id);
  if (ids.length === 0) return fc.uuid();
  const knownIds = fc.constantFrom(...ids);
  return collection ? knownIds : fc.oneof({ arbitrary: fc.uuid(), weight: 5 }, knownIds);
}

/** A NERIS field's description starts with the name of its list: "From `actions`." */
function findNerisCodes({ description }: Schema, known: KnownValues): string[] | undefined {
  const lists = Object.entries(known.nerisCatalog.lists);
  const [, options] = lists.find(([name]) => description?.includes(`rom \`${name}\``)) ?? [];
  return options?.map(({ code }) => code);
}

function generateString(
  schema: Schema,
  fieldName: string,
  context: Context,
): fc.Arbitrary<unknown> {
  switch (schema.format) {
    case 'uuid':
      return generateId(fieldName, context);
    case 'date':
      return instants.map((instant) => instant.slice(0, 10));
    case 'date-time':
      return instants;
    case 'email':
      return fc.uuid().map((id) => `${id}@example.org`);
    case 'binary':
      return context.operation.id === 'create_import'
        ? SPREADSHEETS
        : fc.constant(new File([drawPng(8, 6)], HOSTILE_TEXT));
    default:
      return fc.nat().map((suffix) => `${HOSTILE_TEXT} ${suffix}`);
  }
}

export function generateScalar(
  schema: Schema,
  fieldName: string,
  context: Context,
): fc.Arbitrary<unknown> {
  const choices = schema.enum ?? findNerisCodes(schema, context.known);
  if (choices) return fc.constantFrom(...choices);
  if (VALUES_BY_FIELD[fieldName]) return VALUES_BY_FIELD[fieldName];
  if (fieldName === 'cursor')
    return fc.constant(context.known.cursors.get(context.operation.id) ?? 0);

  switch (schema.type) {
    case 'string':
      return generateString(schema, fieldName, context);
    case 'integer':
      return fc.integer({ min: schema.minimum ?? 0, max: schema.maximum ?? 4 });
    case 'number':
      return fc.integer({ min: 1, max: 2400 }).map((hundredths) => hundredths / 100);
    case 'boolean':
      return fc.boolean();
    default:
      throw new Error(`field ${fieldName} has the unsupported type ${schema.type}`);
  }
}
