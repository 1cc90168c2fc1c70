/** The ids, versions and cursors that the server has returned, for use in later requests. */

import type { NerisCatalog } from '@/api/schema';

import type { Operation, OperationId } from './openapi';
import { isObject } from './requests';

/** Older records are dropped, so that several requests target each record. */
const MAX_RECORDS_PER_COLLECTION = 30;

export interface KnownRecord {
  id: string;
  version?: unknown;
}

/** Returns `/reports` for `/reports/{id}/submit`. */
export const getCollection = (route: string) => `/${route.split('/')[1]}`;

export class KnownValues {
  private readonly records = new Map<string, KnownRecord[]>();
  readonly cursors = new Map<OperationId, string>();

  /** `protectedIds` are the callers' member ids: an edit could take a caller's access away. */
  constructor(
    readonly nerisCatalog: NerisCatalog,
    private readonly protectedIds: string[],
  ) {}

  listRecords(collection: string): KnownRecord[] {
    return this.records.get(collection) ?? [];
  }

  listAllIds(): string[] {
    return [...this.records.values()].flat().map(({ id }) => id);
  }

  addRecord(collection: string, record: KnownRecord) {
    if (this.protectedIds.includes(record.id)) return;
    this.removeRecord(collection, record.id);
    const records = [...this.listRecords(collection), record];
    this.records.set(collection, records.slice(-MAX_RECORDS_PER_COLLECTION));
  }

  private removeRecord(collection: string, removedId: unknown) {
    const records = this.listRecords(collection).filter(({ id }) => id !== removedId);
    this.records.set(collection, records);
  }

  /** `json` is the body of a successful response to a request for the record `pathId`. */
  addResponse({ id: operationId, method, route }: Operation, pathId: unknown, json: unknown) {
    const collection = getCollection(route);
    if (method === 'DELETE' && route === `${collection}/{id}`)
      this.removeRecord(collection, pathId);
    if (!isObject(json)) return;

    const { id = json.key, version, nextCursor } = json;
    if (typeof nextCursor === 'string') this.cursors.set(operationId, nextCursor);
    if (typeof id === 'string' && (route === collection || id === pathId)) {
      this.addRecord(collection, { id, version });
    }
  }
}
