import {
  buildAxisLabels,
  calculateAxisMax,
  formatPeriod,
  getHeatmapOpacity,
  sumHeatmapCounts,
} from '../charts';
import { listDates } from '../dates';

test.each([
  [0, 2],
  [3, 4],
  [57, 60],
  [138, 140],
  [12_501, 13_000],
])('the axis for a count of %i ends at %i', (maxCount, expected) => {
  expect(calculateAxisMax(maxCount)).toBe(expected);
});

test('a month of days has a label on every fourth day', () => {
  const days = listDates({ from: '2027-01-01', to: '2027-01-31' }).map((date) => ({
    from: date,
    to: date,
  }));

  expect(buildAxisLabels(days, 'day').filter(Boolean).join(' ')).toBe('1 5 9 13 17 21 25 29');
});

test.each([
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-02-01', '2026-02-28', 'February 2026'],
  ['2026-02-01', '2026-02-10', 'Feb 1 – Feb 10, 2026'],
  ['2026-12-29', '2027-01-04', 'Dec 29, 2026 – Jan 4, 2027'],
])('the period from %s to %s is named "%s"', (from, to, expected) => {
  expect(formatPeriod({ from, to })).toBe(expected);
});

test.each([
  [{}, 15],
  [{ weekday: 0 }, 3],
  [{ hour: 0 }, 5],
  [{ weekday: 1, hour: 1 }, 8],
])('the heatmap selection %j sums to %i', (selection, expected) => {
  expect(
    sumHeatmapCounts(
      [
        [1, 2],
        [4, 8],
      ],
      selection,
    ),
  ).toBe(expected);
});

test.each([
  [0, 0, 0],
  [0, 900, 0],
  [1, 900, 0.25],
  [900, 900, 1],
])('a heatmap count of %i out of %i has opacity %d', (count, maxCount, expected) => {
  expect(getHeatmapOpacity(count, maxCount)).toBe(expected);
});
