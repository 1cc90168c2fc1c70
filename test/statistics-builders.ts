import type { DurationStatistics, Statistics } from '@/api/schema';

export const UNKNOWN_DURATION: DurationStatistics = {
  count: 0,
  missingCount: 3,
  medianSeconds: null,
  p90Seconds: null,
};

/** Three EMS incidents on Fridays at 17:00 in January 2027, of which one has no times. */
export function buildStatistics(overrides: Partial<Statistics> = {}): Statistics {
  const previousYear = { from: '2026-01-01', to: '2026-01-31', incidentCount: 2 };
  return {
    from: '2027-01-01',
    to: '2027-12-31',
    stationName: null,
    incidentCount: 3,
    previousYear,
    changePercent: 50,
    interval: 'month',
    periods: [
      { from: '2027-01-01', to: '2027-01-31', incidentCount: 3, previousYear },
      {
        from: '2027-02-01',
        to: '2027-02-28',
        incidentCount: 0,
        previousYear: { from: '2026-02-01', to: '2026-02-28', incidentCount: 1 },
      },
    ],
    byType: [{ type: 'ems', incidentCount: 3, percent: 100 }],
    byWeekdayAndHour: Array.from({ length: 7 }, (_, weekday) =>
      Array.from({ length: 24 }, (_, hour) => (weekday === 5 && hour === 17 ? 3 : 0)),
    ),
    turnoutTime: { count: 2, missingCount: 1, medianSeconds: 65, p90Seconds: 120 },
    travelTime: { count: 2, missingCount: 1, medianSeconds: 307, p90Seconds: 528 },
    responseTime: { count: 2, missingCount: 1, medianSeconds: 372, p90Seconds: 648 },
    responseGoal: {
      responseSeconds: 600,
      targetPercent: 80,
      withinGoalCount: 1,
      percent: 50,
      isMet: false,
    },
    attendance: { incidentCount: 3, importedCount: 0, members: [] },
    apparatus: [],
    training: { sessionCount: 0, sessionHours: 0, memberHours: 0, byCategory: [] },
    inspections: { inspectionCount: 0, passCount: 0, failCount: 0, reinspectCount: 0 },
    losses: { reportCount: 0, propertyLoss: 0, unknownLossCount: 0, injuries: 0 },
    ...overrides,
  };
}
