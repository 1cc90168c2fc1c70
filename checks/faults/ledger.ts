/** What the server acknowledged, as the rows that the database must hold. */

import assert from 'node:assert/strict';

import { queryLines } from '../support/sql';

const ROW_QUERIES = {
  incidents: 'SELECT id, address, created_by FROM incidents WHERE NOT is_imported',
  closedIncidents: "SELECT id FROM incidents WHERE status = 'closed' AND NOT is_imported",
  statusChanges:
    'SELECT id, incident_id, member_id, state FROM responder_statuses WHERE NOT is_forced',
  forcedClears: 'SELECT incident_id, member_id FROM responder_statuses WHERE is_forced',
  reports: `SELECT reports.id, incident_id, version, report_status, narrative FROM reports
            JOIN incidents
              ON incidents.department_id = reports.department_id AND incidents.id = incident_id`,
  equipmentChecks: 'SELECT id, apparatus_id, ok_count FROM equipment_checks',
  equipmentCheckItems: 'SELECT check_id, item_id FROM equipment_check_items',
  inspections: 'SELECT id, occupancy_id FROM inspections',
  photos: 'SELECT media_key, uploaded_by FROM media',
  photoReferences: 'SELECT media_key, owner_id FROM media_references',
  activityEntries: `SELECT action, entity_id, actor_id FROM activity_entries
                    WHERE entity_type IN ('incident', 'report', 'inspection')
                       OR action = 'equipment_checked'`,
};

type RowKind = keyof typeof ROW_QUERIES;

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MAX_LISTED_ROWS = 3;

/** Formats `values` as `queryLines` formats a row. */
function formatRow(values: (string | number)[]): string {
  const texts = values.map(String);
  return texts.map((text) => (UUID_PATTERN.test(text) ? text.replaceAll('-', '') : text)).join(' ');
}

/** Returns the rows of `left` that remain after removing one for each row of `right`. */
function subtractRows(left: string[], right: string[]): string[] {
  const counts = new Map<string, number>();
  for (const row of right) counts.set(row, (counts.get(row) ?? 0) + 1);
  return left.filter((row) => {
    const count = counts.get(row) ?? 0;
    counts.set(row, count - 1);
    return count <= 0;
  });
}

export class Ledger {
  /** The acknowledged writes by kind. */
  readonly writeCounts: Record<string, number> = {};
  private readonly expectedRows = new Map<string, string[]>();

  get writeCount(): number {
    return Object.values(this.writeCounts).reduce((total, count) => total + count, 0);
  }

  countWrite(kind: string) {
    this.writeCounts[kind] = (this.writeCounts[kind] ?? 0) + 1;
  }

  expectRow(kind: RowKind, ...values: (string | number)[]) {
    const rows = this.expectedRows.get(kind) ?? [];
    rows.push(formatRow(values));
    this.expectedRows.set(kind, rows);
  }

  /** Fails unless the database holds each expected row exactly once, and no other. */
  async verifyRows(databaseUrl: URL) {
    const failures = [];
    for (const [kind, sql] of Object.entries(ROW_QUERIES)) {
      const expected = this.expectedRows.get(kind) ?? [];
      const actual = await queryLines(databaseUrl, sql);
      const differences = {
        missing: subtractRows(expected, actual),
        unexpected: subtractRows(actual, expected),
      };
      for (const [label, rows] of Object.entries(differences)) {
        const examples = rows.slice(0, MAX_LISTED_ROWS).join('; ');
        if (rows.length > 0) failures.push(`${kind}: ${rows.length} ${label}, such as ${examples}`);
      }
    }
    assert.ok(failures.length === 0, failures.join('\n'));
  }
}
