import { buildIncident, buildResponderStatus } from '@test/builders';

import { alignPickedTime, deriveTimesFromTimeline, findTimeOrderErrors } from '../response-times';

const NO_TIMES = { dispatchedAt: null, enRouteAt: null, onSceneAt: null, clearedAt: null };

const buildInstant = (time) => `2027-01-09T${time}Z`;
const buildEntry = (memberId, state, time, overrides) =>
  buildResponderStatus({ memberId, state, occurredAt: buildInstant(time), ...overrides });

test('times are compared across a blank one, and the error is on the later field', () => {
  const times = {
    ...NO_TIMES,
    dispatchedAt: buildInstant('14:32:00'),
    onSceneAt: buildInstant('14:30:00'),
  };

  expect(findTimeOrderErrors(times, 'UTC')).toEqual([
    { field: 'onSceneAt', message: "On scene can't be before dispatched (14:32)." },
  ]);
});

test('01:05 EST follows 01:55 EDT', () => {
  const times = {
    ...NO_TIMES,
    enRouteAt: '2026-11-01T01:55:00-04:00',
    onSceneAt: '2026-11-01T01:05:00-05:00',
  };

  expect(findTimeOrderErrors(times, 'America/New_York')).toEqual([]);
});

test('a picked time in the minute of an earlier field takes its seconds', () => {
  const times = { ...NO_TIMES, enRouteAt: buildInstant('14:34:40') };

  expect(alignPickedTime(times, 'onSceneAt', buildInstant('14:34:00'))).toBe(times.enRouteAt);
});

test('the timeline gives the first departure, the first arrival and the last clearing', () => {
  const timeline = [
    buildEntry('first', 'responding', '20:35:00'),
    buildEntry('first', 'on_scene', '20:39:00'),
    buildEntry('first', 'cleared', '21:30:00'),
    buildEntry('second', 'responding', '20:33:00'),
    buildEntry('second', 'cleared', '21:00:00'),
  ];

  expect(deriveTimesFromTimeline(buildIncident(), timeline)).toEqual({
    dispatchedAt: buildInstant('20:32:00'),
    enRouteAt: buildInstant('20:33:00'),
    onSceneAt: buildInstant('20:39:00'),
    clearedAt: buildInstant('21:30:00'),
  });
});

test("a member's own clearing that synced late replaces their force-clear", () => {
  const timeline = [
    buildEntry('first', 'cleared', '22:00:00', { isForced: true }),
    buildEntry('first', 'cleared', '21:00:00', { isHistorical: true }),
  ];

  expect(deriveTimesFromTimeline(buildIncident(), timeline).clearedAt).toBe(
    buildInstant('21:00:00'),
  );
});

test('apparatus times count beside those of the responders', () => {
  const engine = {
    dispatchedAt: buildInstant('20:33:00'),
    enRouteAt: buildInstant('20:36:00'),
    onSceneAt: buildInstant('20:38:00'),
    clearedAt: buildInstant('21:45:00'),
  };
  const timeline = [
    buildEntry('first', 'responding', '20:35:00'),
    buildEntry('first', 'on_scene', '20:39:00'),
    buildEntry('first', 'cleared', '21:30:00'),
  ];

  expect(deriveTimesFromTimeline(buildIncident({ apparatus: [engine] }), timeline)).toEqual({
    ...engine,
    enRouteAt: buildInstant('20:35:00'),
  });
});

test('apparatus dispatched after the first departure does not put the times out of order', () => {
  const incident = buildIncident({
    apparatus: [{ ...NO_TIMES, dispatchedAt: buildInstant('20:40:00') }],
  });

  const times = deriveTimesFromTimeline(incident, [buildEntry('first', 'responding', '20:35:00')]);

  expect(times.dispatchedAt).toBe(incident.openedAt);
});
