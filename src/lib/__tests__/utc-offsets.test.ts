import { formatDateTime } from '../instants';
import { fromPickerValue, registerUtcOffsets, toPickerValue } from '../utc-offsets';

// The system has Phoenix on UTC-7 all year, so these rules simulate a change that it lacks.
const CHANGED_ZONE = 'America/Phoenix';
const INSTANT = new Date('2027-01-09T06:30:00Z');
const PICKER_VALUE = new Date('2027-01-09T07:30:00Z');

registerUtcOffsets(CHANGED_ZONE, [
  { startsAt: '2026-03-08T09:00:00Z', endsAt: '2045-01-01T00:00:00Z', offsetSeconds: -6 * 3600 },
]);

test("the server's rules override those of the system", () => {
  expect(formatDateTime(INSTANT.getTime(), CHANGED_ZONE)).toBe('Jan 9, 2027, 00:30');
});

test("an instant before the server's rules uses those of the system", () => {
  expect(formatDateTime('2026-03-08T08:59:59Z', CHANGED_ZONE)).toBe('Mar 8, 2026, 01:59');
});

test("the system's picker starts at the time that the app shows", () => {
  expect(toPickerValue(INSTANT, CHANGED_ZONE)).toEqual(PICKER_VALUE);
});

test("a picked time is read by the server's rules", () => {
  expect(fromPickerValue(PICKER_VALUE, CHANGED_ZONE)).toEqual(INSTANT);
});

test.each(['2026-11-01T06:30:00Z', '2026-11-01T07:30:00Z'])(
  'where the rules agree, the repeated hour keeps the picked instant %s',
  (instant) => {
    expect(fromPickerValue(new Date(instant), 'America/Chicago')).toEqual(new Date(instant));
  },
);
