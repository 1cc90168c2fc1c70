import type { ErrorCode } from '@/api/schema';

import { ApiError, describeError } from '../errors';

test('an unknown error code is described by the generic message', () => {
  const error = new ApiError({ status: 409, code: 'added_later' as ErrorCode, detail: '' });

  expect(describeError(error)).toBe("That didn't work. Try again.");
});
