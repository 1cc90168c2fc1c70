import { NERIS_CATALOG } from '@test/neris-catalog';

import { listNeededParts, toggleCode } from '../catalog';
import { buildChecklistRows } from '../checklist';
import { buildGroups, NERIS_PARTS } from '../groups';

const ROOM_FIRE = 'FIRE||STRUCTURE_FIRE||ROOM_AND_CONTENTS_FIRE';
const TRASH_FIRE = 'FIRE||OUTSIDE_FIRE||TRASH_RUBBISH_FIRE';
const SUPPORT_GIVEN = { direction: 'GIVEN', type: 'SUPPORT_AID' };

const flattenFields = (parents) =>
  parents.flatMap(({ fields }) =>
    fields.flatMap((field) => [field, ...flattenFields(field.entries ?? [])]),
  );

test('a structure fire replaces the outside-fire part', () => {
  const parts = listNeededParts({ incidentTypes: [TRASH_FIRE, ROOM_FIRE] }, NERIS_CATALOG);

  expect(parts).toEqual(['fire', 'structureFire', 'alarms']);
});

test.each([
  [[SUPPORT_GIVEN], false],
  [[SUPPORT_GIVEN, { ...SUPPORT_GIVEN, direction: 'RECEIVED' }], true],
])('with the aid entries %j, the alarms part is needed: %s', (aids, expected) => {
  const parts = listNeededParts({ incidentTypes: [ROOM_FIRE], aids }, NERIS_CATALOG);

  expect(parts.includes('alarms')).toBe(expected);
});

test('an exclusive code is never combined with another', () => {
  expect(toggleCode(['HELMET'], 'NONE', ['NONE'])).toEqual(['NONE']);
  expect(toggleCode(['NONE'], 'HELMET', ['NONE'])).toEqual(['HELMET']);
});

test("each of the catalog's code lists has a field", () => {
  const system = { presence: 'PRESENT' };
  const section = {
    aids: [{}],
    casualties: [{ personType: 'FF', rescue: 'RESCUED_BY_FIREFIGHTER' }],
    alarms: { smokeAlarm: system, fireAlarm: system, otherAlarm: system, fireSuppression: system },
    cookingSuppression: system,
    hazard: { chemicals: [{}] },
  };

  const fields = flattenFields(buildGroups(section, NERIS_CATALOG, NERIS_PARTS));

  const unusedLists = Object.entries(NERIS_CATALOG.lists).filter(
    ([, list]) => !fields.some(({ options }) => options === list),
  );
  expect(unusedLists).toEqual([]);
});

test('a checklist item of a list entry names the entry and the field', () => {
  const groups = buildGroups({ aids: [{}, {}] }, NERIS_CATALOG);

  const rows = buildChecklistRows([{ field: 'aids[1].nerisId', code: 'duplicate' }], groups);

  expect(rows).toMatchObject([
    { label: 'Their NERIS ID', parentTitle: 'Department 2', error: 'This is listed twice.' },
  ]);
});
