import { appendMutation, findNextMutation, isBlockedByFailure } from '../queue-order';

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

test('a follow-up is blocked by the failed save of the inspection that it follows', () => {
  const buildInspectionSave = (id, status, previousInspectionId) => ({
    kind: 'inspectionSave',
    recordKey: id,
    status,
    payload: { inspection: { id, previousInspectionId } },
  });
  const followUp = buildInspectionSave('second', 'pending', 'first');
  const mutations = [buildInspectionSave('first', 'failed', null), followUp];

  expect(findNextMutation(mutations, () => true)).toBeUndefined();
  expect(isBlockedByFailure(mutations, followUp)).toBe(true);
});
