import { responseGoalFormSchema } from '../response-goal-form';
import { describeChange, formatSeconds } from '../statistics';
import { changeRangeKind, selectCalendarRange } from '../statistics-ranges';

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-04-01', '2027-04-01', '2027-06-30'],
  ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
] as const)('the %s of %s runs from %s to %s', (kind, date, from, to) => {
  expect(selectCalendarRange(kind, date)).toEqual({ kind, from, to });
});

test.each([
  ['2027-06-01', '2027-03-01'],
  ['2026-06-01', '2026-12-01'],
])('on 2027-03-09, the year of %s narrows to the month from %s', (date, expected) => {
  expect(changeRangeKind(selectCalendarRange('year', date), 'month', '2027-03-09').from).toBe(
    expected,
  );
});

test.each([
  [0, '0:00'],
  [365, '6:05'],
  [4500, '75:00'],
  [null, '–'],
])('formatSeconds(%s) is %s', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected);
});

test.each([
  [5.6, 'Calls, up 5.6%'],
  [-12.5, 'Calls, down 12.5%'],
  [0, 'Calls, level'],
  [null, 'Calls'],
])('describeChange(2, %s) is "%s"', (percent, expected) => {
  expect(describeChange(2, percent)).toBe(expected);
});

test('describeChange uses the singular for one incident', () => {
  expect(describeChange(1, -50)).toBe('Call, down 50%');
});

describe('responseGoalFormSchema', () => {
  const values = { minutes: '5', seconds: '20', targetPercent: '90' };

  test('adds the minutes and the seconds', () => {
    expect(responseGoalFormSchema.parse(values)).toEqual({
      responseSeconds: 320,
      targetPercent: 90,
    });
  });

  test.each([
    [{ minutes: '', seconds: '' }, 'minutes'],
    [{ minutes: '120', seconds: '1' }, 'minutes'],
    [{ minutes: '5.5' }, 'minutes'],
    [{ seconds: '60' }, 'seconds'],
    [{ targetPercent: '' }, 'targetPercent'],
    [{ targetPercent: '101' }, 'targetPercent'],
  ])('rejects %j on %s', (overrides, field) => {
    const { error } = responseGoalFormSchema.safeParse({ ...values, ...overrides });

    expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
  });

  test('reports a blank time together with a blank percentage', () => {
    const blankValues = { minutes: '', seconds: '', targetPercent: '' };

    const { error } = responseGoalFormSchema.safeParse(blankValues);

    expect(error?.issues.map(({ path }) => path)).toEqual([['targetPercent'], ['minutes']]);
  });
});
