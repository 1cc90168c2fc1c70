import {
  buildNewInspectionValues,
  createInspectionSchema,
  type InspectionFormValues,
  reconcileViolations,
} from '../inspection-form';
import { describeFollowUp } from '../inspections';
import { MAX_LONG_TEXT_LENGTH } from '../validation';

const TODAY = '2027-01-09';

function buildValues(overrides: Partial<InspectionFormValues>): InspectionFormValues {
  return {
    ...buildNewInspectionValues(TODAY, 'member-1', 'Exit blocked'),
    result: 'fail',
    ...overrides,
  };
}

test.each<[Partial<InspectionFormValues>, string[]]>([
  [{}, []],
  [{ date: '2027-01-10' }, ['date']],
  [{ date: '2027-01-01' }, ['date']],
  [{ date: '2027-01-10', result: null }, ['date', 'result']],
  [{ violations: ' \n' }, ['violations']],
  [{ violations: '', result: 'reinspect' }, []],
  [{ followUpDate: null }, ['followUpDate']],
  [{ followUpDate: '2027-01-08' }, ['followUpDate']],
  [{ followUpDate: TODAY }, []],
])('a Fail with %j has errors on %j', (overrides, expectedFields) => {
  const { error } = createInspectionSchema({ today: TODAY, previousDate: '2027-01-02' }).safeParse(
    buildValues(overrides),
  );

  expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(expectedFields);
});

test('a missing result is reported while the violations are too long', () => {
  const { error } = createInspectionSchema({ today: TODAY }).safeParse(
    buildValues({ result: null, violations: 'a'.repeat(MAX_LONG_TEXT_LENGTH + 1) }),
  );

  expect(error?.issues.map(({ path }) => path[0])).toEqual(['violations', 'result']);
});

test('a Pass has no follow-up date', () => {
  expect(
    createInspectionSchema({ today: TODAY }).parse(buildValues({ result: 'pass' })).followUpDate,
  ).toBeNull();
});

test.each([
  ['pass', 'Exit blocked', ''],
  ['pass', 'Exit cleared', 'Exit cleared'],
  ['fail', '', 'Exit blocked'],
] as const)('choosing %s in a follow-up turns "%s" into "%s"', (result, violations, expected) => {
  expect(reconcileViolations(buildValues({ result, violations }), 'Exit blocked')).toBe(expected);
});

test.each([
  ['2027-01-08', 'Overdue since Jan 8'],
  [TODAY, 'Follow-up due today'],
  ['2027-01-10', 'Follow-up Jan 10'],
])('a follow-up on %s reads "%s"', (date, expectedLabel) => {
  expect(describeFollowUp(date, TODAY).label).toBe(expectedLabel);
});
