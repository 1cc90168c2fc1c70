import { buildSearchParams, parseSearchParams } from '../incident-search';

test('route parameters preserve 0 and false', () => {
  const filter = { weekday: 0, hour: 0, isImported: false };

  expect(parseSearchParams(buildSearchParams(filter))).toEqual(filter);
});

test('an invalid route parameter is ignored and the others are kept', () => {
  const params = { from: '2027-02-30', hour: '24', stationId: 'first', type: 'ems' };

  expect(parseSearchParams(params)).toEqual({ type: 'ems' });
});
