import { renderHook } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/lib/errors';

import { useRepeatableCreate } from '../common/use-repeatable-create';

const STORED = { name: 'Edited by another member', rank: 'Captain' };
const LOST_RESPONSE = new NetworkError();
const REJECTION = new ApiError({ status: 422, code: 'validation_failed', detail: '' });

/** Fails each of `failedAttempts`, and returns the updates of a last attempt with `fields`. */
async function listUpdates(failedAttempts, fields) {
  const runCreate = renderHook(useRepeatableCreate).result.current;
  const updateRecord = jest.fn();
  for (const { error, ...attempt } of failedAttempts) {
    const createRecord = () => Promise.reject(error);
    await runCreate({ id: 'id', fields: attempt, createRecord, updateRecord }).catch(() => {});
  }
  await runCreate({ id: 'id', fields, createRecord: async () => STORED, updateRecord });
  return updateRecord.mock.calls.map(([changes]) => changes);
}

test('a repeat updates only the fields that changed since the earlier attempt', async () => {
  const attempts = [{ name: 'Jo', rank: 'Captain', error: LOST_RESPONSE }];

  expect(await listUpdates(attempts, { name: 'Jo', rank: 'Chief' })).toEqual([{ rank: 'Chief' }]);
});

test('a repeat updates a field that was changed and then restored', async () => {
  const attempts = ['Chief', 'Captain'].map((rank) => ({ rank, error: LOST_RESPONSE }));

  expect(await listUpdates(attempts, { rank: 'Chief' })).toEqual([{ rank: 'Chief' }]);
});

test('a repeat ignores the fields of a rejected attempt', async () => {
  const attempts = [
    { name: 'Duplicate', error: REJECTION },
    { name: 'Jo', error: LOST_RESPONSE },
  ];

  expect(await listUpdates(attempts, { name: 'Jo' })).toEqual([]);
});
