import { formatDuration, formatTime, formatTimeRelativeTo, toZonedDate } from '../instants';

test('an evening instant has the date of the department time zone', () => {
  expect(toZonedDate('2027-01-10T05:30:00Z', 'America/Chicago')).toBe('2027-01-09');
});

test('the hour after midnight is 00', () => {
  expect(formatTime('2027-01-10T06:20:00Z', 'America/Chicago')).toBe('00:20');
});

test.each([
  ['2027-01-09T20:32:00Z', '14:32'],
  ['2027-01-08T20:32:00Z', 'Jan 8, 14:32'],
  ['2026-12-31T20:32:00Z', 'Dec 31, 2026, 14:32'],
])('%s is shown as %s on 9 January 2027', (instant, expected) => {
  expect(formatTimeRelativeTo(instant, '2027-01-09T23:00:00Z', 'America/Chicago')).toBe(expected);
});

test.each([
  [8_000, '8 s'],
  [199_000, '3 min'],
  [7_200_000, '2 h'],
  [86_400_000, '1 day'],
  [-5_000, '0 s'],
])('%i ms is shown as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

describe("with Hermes' Intl", () => {
  const { DateTimeFormat } = Intl;

  afterEach(() => jest.restoreAllMocks());

  test('the hour after midnight is 00 where h23 is formatted as h24', () => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
      );

    expect(formatTime('2027-01-10T07:20:00Z', 'America/Denver')).toBe('00:20');
  });

  test('a zone that the system lists under an older name is formatted', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('timeZone is not listed');
      return new DateTimeFormat(locale, options);
    });

    expect(formatTime('2027-01-10T07:20:00Z', 'Asia/Kolkata')).toBe('12:50');
  });
});
