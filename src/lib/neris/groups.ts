/** Lays out the NERIS section. The server determines which answers are required. */

import type { NerisCatalog, NerisCodeLists, NerisPart, NerisSection } from '@/api/schema';

import { listFirstCodes, listNeededParts, listSuggestedActions } from './catalog';
import {
  createCodeField,
  createCodesField,
  createField,
  createListField,
  includeFieldsIf,
  type NerisField,
  type NerisGroup,
} from './fields';
import {
  listAlarmFields,
  listCookingFields,
  listFireFields,
  listOutsideFireFields,
  listStructureFireFields,
} from './fire-fields';
import { createPatientsField, listCasualtyFields } from './people-fields';

const SUGGESTED_LOCATION_USE_COUNT = 3;

/** In display order. */
export const NERIS_PARTS: NerisPart[] = [
  'structureFire',
  'outsideFire',
  'fire',
  'alarms',
  'cookingSuppression',
  'hazard',
  'patients',
];

function listLocationFields(lists: NerisCodeLists): NerisField[] {
  const addressFields = [
    createField('identifier', 'location.number', 'houseNumber'),
    createField('identifier', 'location.unit', 'unit'),
    createField('text', 'location.street', 'street'),
    createField('text', 'location.city', 'city'),
    createCodeField('location.state', 'state', lists.states),
    createField('postalCode', 'location.postalCode', 'postalCode'),
  ];
  const suggestedUses = listFirstCodes(lists.locationUses, SUGGESTED_LOCATION_USE_COUNT);
  return [
    ...addressFields.map((field) => ({ ...field, isHalfWidth: field.kind !== 'text' })),
    createCodeField('locationUse', 'locationUse', lists.locationUses, suggestedUses),
  ];
}

export function isAddressField({ path }: { path: string }): boolean {
  return path.startsWith('location.');
}

function listActionFields(section: NerisSection, catalog: NerisCatalog): NerisField[] {
  const { actions, noActionReasons } = catalog.lists;
  return [
    createCodesField('actions', 'actions', actions, listSuggestedActions(section, catalog)),
    ...includeFieldsIf(
      !section.actions?.length || Boolean(section.noActionReason),
      createCodeField('noActionReason', 'noActionReason', noActionReasons),
    ),
  ];
}

function listAidFields(section: NerisSection, lists: NerisCodeLists): NerisField[] {
  return [
    createListField('aids', 'aids', section.aids, () => [
      createCodeField('direction', 'aidDirection', lists.aidDirections),
      createCodeField('type', 'aidType', lists.aidTypes),
      createField('identifier', 'nerisId', 'aidNerisId'),
    ]),
    createCodesField('otherAgencies', 'otherAgencies', lists.otherAgencies),
  ];
}

function listHazardFields({ hazard }: NerisSection, lists: NerisCodeLists): NerisField[] {
  return [
    createCodeField('hazard.disposition', 'hazardDisposition', lists.hazardDispositions),
    createField('count', 'hazard.evacuatedCount', 'evacuatedCount'),
    createListField('hazard.chemicals', 'chemicals', hazard?.chemicals, () => [
      createField('text', 'name', 'chemicalName'),
      createCodeField('hazardClass', 'hazardClass', lists.hazardClasses),
      createField('boolean', 'wasReleased', 'wasReleased'),
    ]),
  ];
}

export function buildGroups(
  section: NerisSection,
  catalog: NerisCatalog,
  parts = listNeededParts(section, catalog),
): NerisGroup[] {
  const { lists } = catalog;
  const fieldsByPart: Record<NerisPart, NerisField[]> = {
    structureFire: listStructureFireFields(lists),
    outsideFire: listOutsideFireFields(lists),
    fire: listFireFields(lists),
    alarms: listAlarmFields(section, lists),
    cookingSuppression: listCookingFields(section, lists),
    hazard: listHazardFields(section, lists),
    patients: [createPatientsField(section, lists)],
  };
  const typesField = createCodesField('incidentTypes', 'incidentTypes', lists.incidentTypes);
  const timeFields = (['callReceivedAt', 'callAnsweredAt', 'callCreatedAt'] as const).map(
    (name) => ({ ...createField('time', name, name), isHalfWidth: true }),
  );
  const casualtiesField = createListField('casualties', 'casualties', section.casualties, (entry) =>
    listCasualtyFields(entry, catalog),
  );

  return [
    { name: 'incident', fields: [typesField] },
    { name: 'callTimes', fields: timeFields },
    { name: 'location', fields: listLocationFields(lists) },
    { name: 'actions', fields: listActionFields(section, catalog) },
    ...NERIS_PARTS.filter((name) => parts.includes(name)).map((name) => ({
      name,
      fields: fieldsByPart[name],
    })),
    { name: 'aid', fields: listAidFields(section, lists) },
    { name: 'casualties', fields: [casualtiesField] },
  ];
}
