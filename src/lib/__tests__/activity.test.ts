import { buildActivityEntry } from '@test/fake-server/activity';

import type { ActivityEntry } from '@/api/schema';
import {
  buildActivityRows,
  describeActivity,
  EMPTY_ACTIVITY_FILTER,
  getActivityRoute,
  setDateBound,
} from '@/lib/activity';

test.each<[Partial<ActivityEntry>, string]>([
  [{ action: 'responder_on_scene' }, 'arrived on scene at incident 2027-0001'],
  [
    { action: 'responder_on_scene', subjectLabel: 'Jo' },
    'marked Jo On Scene at incident 2027-0001',
  ],
  [
    { action: 'member_role_changed', entityLabel: 'Jo', subjectLabel: 'training_officer' },
    'changed the role of Jo to Training officer',
  ],
])('describeActivity(%j) returns "%s"', (fields, expected) => {
  expect(describeActivity(buildActivityEntry(fields))).toBe(expected);
});

test.each<[Partial<ActivityEntry>, string | null]>([
  [
    { entityType: 'report', entityId: 'report-1', incidentId: 'incident-2' },
    '/incidents/incident-2/report',
  ],
  [{ entityType: 'report', action: 'report_discarded' }, null],
  [{ entityType: 'training_session', action: 'training_deleted' }, null],
  [{ entityType: 'station', action: 'station_created' }, null],
  [{ entityType: 'department', action: 'records_imported' }, null],
])('getActivityRoute(%j) returns %s for a responder', (fields, expected) => {
  expect(getActivityRoute(buildActivityEntry(fields), [])).toBe(expected);
});

test('an import entry opens the imports for an admin', () => {
  const entry = buildActivityEntry({ entityType: 'department', action: 'records_imported' });

  expect(getActivityRoute(entry, ['manage_department'])).toBe('/imports');
});

test("entries are grouped by the date in the department's time zone", () => {
  const entries = ['2027-01-10T06:30:00Z', '2027-01-10T05:30:00Z', '2027-01-09T20:00:00Z'].map(
    (at) => buildActivityEntry({ at }),
  );

  expect(buildActivityRows(entries, 'America/Chicago')).toMatchObject([
    { date: '2027-01-10' },
    { isFirst: true, isLast: true },
    { date: '2027-01-09' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('a start date after the end date moves the end date', () => {
  const filter = { ...EMPTY_ACTIVITY_FILTER, to: '2027-01-05' };

  expect(setDateBound(filter, 'from', '2027-01-08')).toMatchObject({
    from: '2027-01-08',
    to: '2027-01-08',
  });
});
