import { buildIncident, buildResponderStatus } from '@test/builders';

import { applyPendingToDetail, applyPendingToIncident } from '../pending-statuses';

test('three pending changes by one member count that member once', () => {
  const pending = ['responding', 'on_scene', 'cleared'].map((state) =>
    buildResponderStatus({ state }),
  );

  expect(applyPendingToIncident(buildIncident(), pending)).toMatchObject({
    status: 'active',
    ownState: 'cleared',
    responderCount: 0,
    totalResponded: 1,
  });
});

test('a pending change on another incident has no effect', () => {
  const incident = buildIncident();

  expect(applyPendingToIncident(incident, [buildResponderStatus({ incidentId: 'other' })])).toBe(
    incident,
  );
});

test('a pending change that a poll has already returned is not shown twice', () => {
  const entry = buildResponderStatus();

  expect(applyPendingToDetail(buildIncident({ timeline: [entry] }), [entry]).timeline).toEqual([
    entry,
  ]);
});

test('a pending change does not reopen a closed incident', () => {
  const result = applyPendingToDetail(buildIncident({ status: 'closed' }), [
    buildResponderStatus(),
  ]);

  expect(result).toMatchObject({ status: 'closed', responderCount: 0 });
});
