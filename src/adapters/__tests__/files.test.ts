import { getSharedFilePath } from '../files';

test('a shared file has no path separator in its name', () => {
  expect(getSharedFilePath('Calls 1/2027.csv')).toBe('shared/Calls-1-2027.csv');
});
