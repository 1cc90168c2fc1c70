import { buildIncident } from '@test/builders';

import { hasSameContent, mergeValues, pickConflictingValues } from '../report-conflicts';
import { buildPrefilledValues } from '../report-form';

const buildValues = (overrides) => ({ ...buildPrefilledValues(buildIncident(), []), ...overrides });

test("the server's trimming, sorting and formatting are not differences", () => {
  const typed = buildValues({
    narrative: 'Smoke ',
    personnelIds: ['b', 'a'],
    propertyLoss: '$1,500.50',
    onSceneAt: '2027-01-09T14:39:00-06:00',
  });
  const stored = buildValues({
    narrative: 'Smoke',
    personnelIds: ['a', 'b'],
    propertyLoss: '1500.50',
    onSceneAt: '2027-01-09T20:39:00Z',
  });

  expect(hasSameContent(typed, stored)).toBe(true);
});

test('a conflict keeps only the fields that the member edited', () => {
  const own = buildValues({ narrative: 'Mine' });
  const other = buildValues({ narrative: 'Theirs', injuries: '3' });

  expect(pickConflictingValues(own, buildValues({}), other)).toEqual({ narrative: 'Mine' });
});

test('merging loses no text and no photo of either version', () => {
  const current = buildValues({ narrative: 'Theirs', photoKeys: ['a', 'b'] });

  expect(mergeValues(current, { narrative: 'Mine', photoKeys: ['a', 'c'] })).toMatchObject({
    narrative: 'Theirs\n\nMine',
    photoKeys: ['a', 'b', 'c'],
  });
});

test('merging does not repeat text that the own version extends', () => {
  const merged = mergeValues(buildValues({ narrative: 'Smoke.' }), { narrative: 'Smoke. Fire.' });

  expect(merged.narrative).toBe('Smoke. Fire.');
});

test("the server's normalization of a NERIS section is not a difference", () => {
  const typed = { callReceivedAt: '2027-01-09T20:39:00.000Z', aids: [{ nerisId: 'FD1 ' }] };
  const stored = {
    aids: [{ direction: null, nerisId: 'FD1' }],
    callReceivedAt: '2027-01-09T20:39:00Z',
    fire: { waterSupply: null, appliances: [] },
  };

  expect(hasSameContent(buildValues({ neris: typed }), buildValues({ neris: stored }))).toBe(true);
});

test.each([{ hazard: { evacuatedCount: 0 } }, { casualties: [{}] }])(
  'the NERIS section %j differs from an empty one',
  (neris) => {
    expect(hasSameContent(buildValues({ neris }), buildValues({}))).toBe(false);
  },
);
