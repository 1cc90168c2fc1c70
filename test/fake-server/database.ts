import type { Department, Member } from '@/api/schema';

import { throwProblem } from './responses';

/** The rows of one table that belong to one department. */
export class Table<Row extends { id: string }> {
  rows: Row[] = [];

  insertRow(row: Row): Row {
    this.rows.push(row);
    return row;
  }

  findRow(id: string | null | undefined): Row | undefined {
    return this.rows.find((row) => row.id === id);
  }

  getRow(id: string): Row {
    return this.findRow(id) ?? throwProblem(404, 'not_found');
  }

  deleteRow(id: string): void {
    this.rows = this.rows.filter((row) => row.id !== id);
  }
}

/** Names a table and its row type. Each domain defines its own with `defineTable`. */
export type TableKey<Row extends { id: string }> = () => Table<Row>;

export function defineTable<Row extends { id: string }>(): TableKey<Row> {
  return () => new Table<Row>();
}

export class FakeDepartment {
  private readonly tables = new Map<unknown, unknown>();

  constructor(readonly record: Department) {}

  getTable<Row extends { id: string }>(key: TableKey<Row>): Table<Row> {
    if (!this.tables.has(key)) this.tables.set(key, key());
    return this.tables.get(key) as Table<Row>;
  }
}

export interface FakeDatabase {
  departments: FakeDepartment[];
}

export const MEMBERS = defineTable<Member>();
