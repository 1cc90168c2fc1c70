import { buildIncident, buildResponderStatus } from '@test/builders';

import { DAY_MS, HOUR_MS } from '../instants';
import {
  buildDraftContent,
  buildPrefilledValues,
  buildStorableValues,
  createSubmissionSchema,
} from '../report-form';

const VALID_VALUES = { ...buildPrefilledValues(buildIncident(), []), narrative: 'a'.repeat(20) };

function listInvalidFields(overrides) {
  const { error } = createSubmissionSchema('UTC').safeParse({ ...VALID_VALUES, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('a narrative of 20 characters is valid', () => {
  expect(listInvalidFields({})).toEqual([]);
});

test('the narrative is trimmed and counted in characters', () => {
  expect(listInvalidFields({ narrative: `  ${'🔥'.repeat(19)}  ` })).toEqual(['narrative']);
});

test('time order is checked while another field is invalid', () => {
  expect(listInvalidFields({ injuries: '-1', clearedAt: '2020-01-01T00:00:00Z' })).toEqual([
    'injuries',
    'clearedAt',
  ]);
});

test.each([
  [HOUR_MS / 2, []],
  [DAY_MS, ['clearedAt']],
])('a time %i ms in the future makes the fields %j invalid', (offsetMs, expectedFields) => {
  const clearedAt = new Date(Date.now() + offsetMs).toISOString();

  expect(listInvalidFields({ clearedAt })).toEqual(expectedFields);
});

test('personnel omit a member whose only entry is Cleared', () => {
  const timeline = [
    buildResponderStatus({ memberId: 'attended' }),
    buildResponderStatus({ memberId: 'absent', state: 'cleared' }),
  ];

  expect(buildPrefilledValues(buildIncident(), timeline).personnelIds).toEqual(['attended']);
});

test('a blank property loss is saved as unknown', () => {
  expect(buildDraftContent(VALID_VALUES).propertyLoss).toBeNull();
});

test('an unreadable property loss does not stop the rest of the draft', () => {
  const values = { ...VALID_VALUES, narrative: 'Edited', propertyLoss: 'a lot' };

  expect(buildStorableValues(values, { ...VALID_VALUES, propertyLoss: '500' })).toMatchObject({
    narrative: 'Edited',
    propertyLoss: '500',
  });
});

test('times that cross midnight on 31 December are valid', () => {
  const times = { dispatchedAt: '2026-12-31T23:58:00Z', clearedAt: '2027-01-01T00:20:00Z' };

  expect(listInvalidFields(times)).toEqual([]);
});

test('the assigned apparatus are prefilled', () => {
  const incident = buildIncident({ apparatus: [{ id: 'engine-1' }] });

  expect(buildPrefilledValues(incident, []).apparatusIds).toEqual(['engine-1']);
});
