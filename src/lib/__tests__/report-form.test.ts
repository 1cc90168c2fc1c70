import { buildIncident, buildResponderStatus } from '@test/builders';

import { buildDraftContent, buildPrefilledValues, createSubmissionSchema } from '../report-form';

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
  expect(buildDraftContent({ ...VALID_VALUES, propertyLoss: 'a lot' })).toMatchObject({
    narrative: VALID_VALUES.narrative,
    propertyLoss: undefined,
  });
});
