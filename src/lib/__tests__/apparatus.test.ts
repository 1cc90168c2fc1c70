import { buildIncident } from '@test/builders';

import type { Apparatus } from '@/api/schema';

import { listPrefetchedApparatus } from '../apparatus';
import { formatUnclearedApparatus, listRecordableFields } from '../apparatus-assignments';
import { listApparatusChoices } from '../apparatus-choices';
import { toEpochMs } from '../instants';

const NOW = '2027-01-09T20:32:00Z';
const EMPTY_TIMES = { dispatchedAt: null, enRouteAt: null, onSceneAt: null, clearedAt: null };

function buildFleet(apparatusCount: number): Apparatus[] {
  return Array.from({ length: apparatusCount }, (_, index) => ({
    id: `apparatus-${index + 1}`,
    departmentId: 'department-1',
    unitNumber: `E${index + 1}`,
    kind: 'Engine',
    status: 'in_service',
    stationId: `station-${index + 1}`,
    stationName: null,
    vin: null,
    removedAt: null,
    lastCheckedAt: null,
    isCheckDue: true,
    openDefectCount: 0,
    currentIncidents: [],
  }));
}

describe('listApparatusChoices', () => {
  const listLabels = (...parameters: Parameters<typeof listApparatusChoices>) =>
    listApparatusChoices(...parameters).map(({ label }) => label);

  test('offers every apparatus of a small fleet', () => {
    expect(listLabels(buildFleet(3), [], [])).toEqual(['E1', 'E2', 'E3']);
  });

  test('offers only the referenced and selected apparatus of a large fleet', () => {
    const fleet = buildFleet(150);

    expect(listLabels(fleet, fleet.slice(0, 1), ['apparatus-90'])).toEqual(['E1', 'E90']);
  });

  test('distinguishes a removed apparatus from the one that has its number', () => {
    const removed = { id: 'removed-1', unitNumber: 'E1' };

    expect(listLabels(buildFleet(1), [removed], [])).toEqual(['E1 (removed)', 'E1']);
  });

  test('keeps a selected id whose record was deleted', () => {
    expect(listLabels([], [], ['deleted-1'])).toEqual(['Unknown unit']);
  });
});

describe('listRecordableFields', () => {
  test('omits a blank field before a given time', () => {
    const times = { ...EMPTY_TIMES, onSceneAt: NOW };

    expect(listRecordableFields({ closedAt: null }, times, toEpochMs(NOW))).toEqual(['clearedAt']);
  });

  test.each([
    { closedAt: '2027-01-09T19:33:00Z', expected: ['clearedAt'] },
    { closedAt: '2027-01-09T19:31:00Z', expected: [] },
  ])('returns $expected for a close at $closedAt', ({ closedAt, expected }) => {
    expect(listRecordableFields({ closedAt }, EMPTY_TIMES, toEpochMs(NOW))).toEqual(expected);
  });
});

test('formatUnclearedApparatus omits cleared apparatus and truncates the rest', () => {
  const apparatus = buildFleet(7).map((record, index) => ({
    ...record,
    ...EMPTY_TIMES,
    assignedAt: NOW,
    clearedAt: index === 0 ? NOW : null,
  }));

  expect(formatUnclearedApparatus(buildIncident({ apparatus }))).toBe('E2, E3, E4, E5 +2');
});

test("listPrefetchedApparatus limits a large fleet and starts with the member's station", () => {
  const prefetched = listPrefetchedApparatus(buildFleet(150), 'station-140');

  expect(prefetched).toHaveLength(12);
  expect(prefetched[0]?.unitNumber).toBe('E140');
});
