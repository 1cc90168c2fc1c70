import type { NerisCasualty, NerisCatalog, NerisCodeLists, NerisSection } from '@/api/schema';

import { listFirstCodes } from './catalog';
import {
  createCodeField,
  createCodesField,
  createField,
  createListField,
  includeFieldsIf,
  type NerisField,
} from './fields';

const SUGGESTED_CARE_COUNT = 3;

export function listCasualtyFields(casualty: NerisCasualty, catalog: NerisCatalog): NerisField[] {
  const { lists, rules } = catalog;
  const isInjured = casualty.injury !== 'UNINJURED';
  return [
    createCodeField('personType', 'personType', lists.personTypes),
    createCodeField('injury', 'injury', lists.injuries),
    ...includeFieldsIf(
      isInjured,
      createCodeField('injuryCause', 'injuryCause', lists.injuryCauses),
    ),
    createCodeField('rescue', 'rescue', lists.rescues),
    ...includeFieldsIf(
      rules.firefighterRescues.some((code) => code === casualty.rescue),
      createCodeField('rescueMethod', 'rescueMethod', lists.rescueMethods),
    ),
    ...includeFieldsIf(casualty.personType === 'FF', ...listFirefighterFields(isInjured, lists)),
  ];
}

function listFirefighterFields(isInjured: boolean, lists: NerisCodeLists): NerisField[] {
  return [
    createField('text', 'firefighter.rank', 'rank'),
    createField('decimal', 'firefighter.yearsOfService', 'yearsOfService'),
    createField('boolean', 'firefighter.declaredMayday', 'declaredMayday'),
    ...includeFieldsIf(
      isInjured,
      createCodeField('firefighter.jobClassification', 'job', lists.jobClassifications),
      createCodeField('firefighter.duty', 'duty', lists.duties),
      createCodeField('firefighter.activity', 'activity', lists.injuryActivities),
      createCodesField('firefighter.protectiveEquipment', 'equipment', lists.protectiveEquipment),
    ),
  ];
}

/** Shows an empty first patient, which is stored only once it has an answer. */
export function createPatientsField(section: NerisSection, lists: NerisCodeLists): NerisField {
  const patients = section.patients?.length || section.noActionReason ? section.patients : [{}];
  const suggestedCare = listFirstCodes(lists.patientCare, SUGGESTED_CARE_COUNT);
  return createListField('patients', 'patients', patients, () => [
    createCodeField('care', 'patientCare', lists.patientCare, suggestedCare),
    createCodeField('status', 'patientStatus', lists.patientStatuses),
    createCodeField('transport', 'patientTransport', lists.patientTransports),
    createField('identifier', 'careReportNumber', 'careReportNumber'),
  ]);
}
