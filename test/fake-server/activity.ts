import { randomUUID } from 'node:crypto';

import type { ActivityEntry } from '@/api/schema';
import { toZonedDate } from '@/lib/instants';

import { defineTable } from './database';
import { buildPage, getCurrentTime } from './responses';
import type { FakeRouter } from './router';

/** Holds notes only: no other route of the fake server writes an entry. */
const ACTIVITY = defineTable<ActivityEntry>();

export function buildActivityEntry(overrides: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: randomUUID(),
    departmentId: 'department-1',
    actorId: 'member-1',
    actorName: 'Sam Novak',
    action: 'incident_opened',
    entityType: 'incident',
    entityId: 'incident-1',
    entityLabel: '2027-0001',
    incidentId: null,
    subjectLabel: null,
    note: null,
    at: getCurrentTime(),
    ...overrides,
  };
}

export function addActivityRoutes(router: FakeRouter) {
  router.addRoute('get', '/activity', ({ query = {} }, caller) => {
    const { memberId, entityType, from, to } = query;
    const getDate = ({ at }: ActivityEntry) => toZonedDate(at, caller.department.timeZone);
    const entries = caller
      .getTable(ACTIVITY)
      .rows.filter((entry) => !memberId || entry.actorId === memberId)
      .filter((entry) => !entityType || entry.entityType === entityType)
      .filter((entry) => !from || getDate(entry) >= from)
      .filter((entry) => !to || getDate(entry) <= to);
    return buildPage(entries.reverse(), query);
  });

  router.addRoute('post', '/activity', ({ body }, caller) => {
    const entries = caller.getTable(ACTIVITY);
    const entry = buildActivityEntry({
      departmentId: caller.department.id,
      actorId: caller.member.id,
      actorName: caller.member.name,
      action: 'note_added',
      entityType: 'note',
      entityId: body.id ?? randomUUID(),
      entityLabel: '',
      note: body.note,
    });
    return entries.rows.find(({ entityId }) => entityId === body.id) ?? entries.insertRow(entry);
  });
}
