import type { NerisCodeLists, NerisSection } from '@/api/schema';

import {
  createCodeField,
  createCodesField,
  createField,
  includeFieldsIf,
  type NerisField,
} from './fields';

function isPresent(system: { presence?: string | null } | undefined): boolean {
  return system?.presence === 'PRESENT';
}

export function listFireFields(lists: NerisCodeLists): NerisField[] {
  return [
    createCodeField('fire.waterSupply', 'waterSupply', lists.waterSupplies),
    createCodesField('fire.appliances', 'appliances', lists.suppressionAppliances),
    createCodeField('fire.investigationNeed', 'investigationNeed', lists.investigationNeeds),
    createCodesField('fire.investigators', 'investigators', lists.investigators),
  ];
}

export function listStructureFireFields(lists: NerisCodeLists): NerisField[] {
  return [
    createCodeField('structureFire.arrivalCondition', 'arrivalCondition', lists.arrivalConditions),
    createCodeField('structureFire.damage', 'damage', lists.damageLevels),
    createField('integer', 'structureFire.floorOfOrigin', 'floorOfOrigin'),
    createCodeField('structureFire.roomOfOrigin', 'roomOfOrigin', lists.rooms),
    createCodeField('structureFire.cause', 'fireCause', lists.structureFireCauses),
  ];
}

export function listOutsideFireFields(lists: NerisCodeLists): NerisField[] {
  return [
    createCodeField('outsideFire.cause', 'fireCause', lists.outsideFireCauses),
    createField('decimal', 'outsideFire.acresBurned', 'acresBurned'),
  ];
}

export function listAlarmFields({ alarms }: NerisSection, lists: NerisCodeLists): NerisField[] {
  const { presences, alarmOperations, fireSuppressionTypes, suppressionOperations } = lists;
  return [
    createCodeField('alarms.smokeAlarm.presence', 'smokeAlarm', presences),
    ...includeFieldsIf(
      isPresent(alarms?.smokeAlarm),
      createCodesField('alarms.smokeAlarm.types', 'smokeAlarmTypes', lists.smokeAlarmTypes),
      createField('boolean', 'alarms.smokeAlarm.wasWorking', 'smokeAlarmWorking'),
      createCodeField('alarms.smokeAlarm.operation', 'smokeAlarmResult', alarmOperations),
    ),
    createCodeField('alarms.fireAlarm.presence', 'fireAlarm', presences),
    ...includeFieldsIf(
      isPresent(alarms?.fireAlarm),
      createCodesField('alarms.fireAlarm.types', 'fireAlarmTypes', lists.fireAlarmTypes),
      createCodeField('alarms.fireAlarm.operation', 'fireAlarmResult', alarmOperations),
    ),
    createCodeField('alarms.otherAlarm.presence', 'otherAlarm', presences),
    ...includeFieldsIf(
      isPresent(alarms?.otherAlarm),
      createCodesField('alarms.otherAlarm.types', 'otherAlarmTypes', lists.otherAlarmTypes),
    ),
    createCodeField('alarms.fireSuppression.presence', 'sprinklers', presences),
    ...includeFieldsIf(
      isPresent(alarms?.fireSuppression),
      createCodesField('alarms.fireSuppression.types', 'sprinklerTypes', fireSuppressionTypes),
      createCodeField('alarms.fireSuppression.operation', 'sprinklerResult', suppressionOperations),
    ),
  ];
}

export function listCookingFields(section: NerisSection, lists: NerisCodeLists): NerisField[] {
  return [
    createCodeField('cookingSuppression.presence', 'cookingSuppression', lists.presences),
    ...includeFieldsIf(
      isPresent(section.cookingSuppression),
      createCodesField('cookingSuppression.types', 'cookingTypes', lists.cookingSuppressionTypes),
      createCodeField('cookingSuppression.operation', 'cookingResult', lists.suppressionOperations),
    ),
  ];
}
