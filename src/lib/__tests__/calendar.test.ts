import { buildIncident } from '@test/builders';

import { buildAgendaRows, getAdjacentPeriodDate, getGridRange } from '../calendar';

test('the month grid covers whole weeks', () => {
  expect(getGridRange('month', '2027-01-09')).toEqual({ from: '2026-12-27', to: '2027-02-06' });
});

test('the month after 31 January is February', () => {
  expect(getAdjacentPeriodDate('month', '2027-01-31', 1, '2027-01-09')).toBe('2027-02-01');
});

test('moving into the current period selects today', () => {
  expect(getAdjacentPeriodDate('week', '2027-01-02', 1, '2027-01-06')).toBe('2027-01-06');
});

test('the agenda has a heading for the selected date and for each date with incidents', () => {
  const incidents = [
    buildIncident({ id: 'second', openedAt: '2027-01-08T05:30:00Z' }),
    buildIncident({ id: 'first', openedAt: '2027-01-07T15:00:00Z' }),
  ];

  const rows = buildAgendaRows(incidents, '2027-01-09', 'America/Chicago');

  expect(rows.map(({ id }) => id)).toEqual(['2027-01-09', '2027-01-07', 'second', 'first']);
});
