/** Applies the data of the server's catalog. */

import type {
  IncidentType,
  NerisCatalog,
  NerisOption,
  NerisPart,
  NerisSection,
} from '@/api/schema';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

const SUGGESTED_TYPE_COUNT = 4;

function listSelectedTypes(section: NerisSection, { lists }: NerisCatalog) {
  return lists.incidentTypes.filter(({ code }) => section.incidentTypes?.includes(code));
}

/** Follows the steps in the API's description of `NerisPart`. */
export function listNeededParts(section: NerisSection, catalog: NerisCatalog): NerisPart[] {
  const { partReplacements, aidWaiver } = catalog.rules;
  const { aids = [] } = section;
  const parts = new Set(listSelectedTypes(section, catalog).flatMap((type) => type.parts));
  for (const { part, replacedBy } of partReplacements) {
    if (parts.has(replacedBy)) parts.delete(part);
  }
  const isWaived =
    aids.length > 0 &&
    aids.every((aid) => aid.direction === aidWaiver.direction && aid.type === aidWaiver.type);
  return [...parts].filter((part) => !isWaived || !aidWaiver.parts.includes(part));
}

export function listSuggestedActions(section: NerisSection, catalog: NerisCatalog): string[] {
  return listSelectedTypes(section, catalog).flatMap((type) => type.suggestedActions);
}

/** Orders the types: recent ones, those of `category`, the rest. Suggests a few of `category`. */
export function rankIncidentTypes(
  { lists }: NerisCatalog,
  category: IncidentType,
  recentCodes: string[],
) {
  const recentTypes = findOptions(lists.incidentTypes, recentCodes).map((type) => ({
    ...type,
    group: joinDetails(t('neris.editor.recent'), type.group),
  }));
  const otherTypes = lists.incidentTypes.filter(({ code }) => !recentCodes.includes(code));
  const options = [
    ...recentTypes,
    ...otherTypes.filter((type) => type.category === category),
    ...otherTypes.filter((type) => type.category !== category),
  ];
  const likelyTypes = options.filter((type) => type.category === category);
  return { options, suggestedCodes: listFirstCodes(likelyTypes, SUGGESTED_TYPE_COUNT) };
}

export function listFirstCodes(options: NerisOption[], count: number): string[] {
  return options.slice(0, count).map(({ code }) => code);
}

/** Returns the options in the order of `codes`, and omits a code that has none. */
export function findOptions<Option extends NerisOption>(options: Option[], codes: string[]) {
  return codes.flatMap((code) => options.filter((option) => option.code === code));
}

export function toSelectOptions(options: NerisOption[]) {
  return options.map(({ code, label, group }) => ({ value: code, label, description: group }));
}

/** Adds or removes `code`. One of `exclusiveCodes` replaces the others, and they replace it. */
export function toggleCode(codes: string[], code: string, exclusiveCodes: string[]): string[] {
  if (codes.includes(code)) return codes.filter((other) => other !== code);
  if (exclusiveCodes.includes(code)) return [code];
  return [...codes.filter((other) => !exclusiveCodes.includes(other)), code];
}
