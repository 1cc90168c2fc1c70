import { renderHook } from '@testing-library/react-native';

import { NetworkError } from '@/lib/errors';

import { useIdempotentCreate } from '../common/use-idempotent-create';

test('an id is not reused after an attempt to delete its record', async () => {
  const createRecord = jest.fn().mockRejectedValueOnce(new NetworkError());
  const deleteRecord = jest.fn().mockRejectedValueOnce(new NetworkError());
  const runCreate = renderHook(() => useIdempotentCreate(createRecord, deleteRecord)).result
    .current;
  await runCreate({ role: 'responder' }).catch(() => {});
  await runCreate({ role: 'admin' }).catch(() => {});

  await runCreate({ role: 'responder' });

  const [firstId, lastId] = createRecord.mock.calls.map(([{ id }]) => id);
  expect(lastId).not.toBe(firstId);
  expect(deleteRecord.mock.calls).toEqual([[firstId], [firstId], [expect.any(String)]]);
});
