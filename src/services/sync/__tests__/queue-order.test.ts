import { appendMutation } from '../queue-order';

const buildSave = (id, overrides = {}) => ({
  id,
  kind: 'reportSave',
  recordKey: 'report',
  ...overrides,
});

test('a save replaces the pending save before it', () => {
  const added = buildSave('second');

  expect(appendMutation([buildSave('first')], added, true)).toEqual([added]);
});

test('a save that may have reached the server is not replaced', () => {
  const attempted = buildSave('first', { wasAttempted: true });
  const added = buildSave('second');

  expect(appendMutation([attempted], added, true)).toEqual([attempted, added]);
});
