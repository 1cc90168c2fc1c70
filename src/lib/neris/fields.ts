/** Describes the fields that the editor, the readable view and the checklist all render. */

import type { NerisOption, NerisPart } from '@/api/schema';
import { t } from '@/translations';
import type { en } from '@/translations/en';

type Translations = (typeof en)['neris'];
type LabelKey = keyof Translations['fields'];

interface BaseField {
  path: string;
  label: string;
  isHalfWidth?: boolean;
}

export interface NerisCodeField extends BaseField {
  kind: 'code' | 'codes';
  options: NerisOption[];
  /** The options to offer without opening the whole list. */
  suggestedCodes?: string[];
}

export interface NerisTextField extends BaseField {
  kind: 'text' | 'identifier' | 'postalCode';
}

export interface NerisNumberField extends BaseField {
  kind: 'count' | 'integer' | 'decimal';
}

export interface NerisListField extends BaseField {
  kind: 'list';
  addLabel: string;
  entries: { title: string; fields: NerisField[] }[];
}

type PlainField = NerisTextField | NerisNumberField | (BaseField & { kind: 'time' | 'boolean' });
export type NerisValueField = NerisCodeField | PlainField;
export type NerisField = NerisValueField | NerisListField;

export interface NerisGroup {
  name: NerisPart | 'incident' | 'callTimes' | 'location' | 'actions' | 'aid' | 'casualties';
  fields: NerisField[];
}

function describeField(path: string, labelKey: LabelKey): BaseField {
  return { path, label: t(`neris.fields.${labelKey}`) };
}

export function createField(kind: PlainField['kind'], path: string, labelKey: LabelKey) {
  return { kind, ...describeField(path, labelKey) } satisfies PlainField;
}

export function createCodeField(
  path: string,
  labelKey: LabelKey,
  options: NerisOption[],
  suggestedCodes?: string[],
): NerisCodeField {
  return { kind: 'code', ...describeField(path, labelKey), options, suggestedCodes };
}

export function createCodesField(...args: Parameters<typeof createCodeField>): NerisCodeField {
  return { ...createCodeField(...args), kind: 'codes' };
}

/** The paths that `listEntryFields` returns are relative to its entry. */
export function createListField<Entry>(
  path: string,
  name: keyof Translations['lists'],
  entries: Entry[] | undefined,
  listEntryFields: (entry: Entry) => NerisField[],
): NerisListField {
  return {
    kind: 'list',
    path,
    label: t(`neris.lists.${name}.label`),
    addLabel: t(`neris.lists.${name}.add`),
    entries: (entries ?? []).map((entry, index) => ({
      title: t(`neris.lists.${name}.entry`, { number: index + 1 }),
      fields: listEntryFields(entry).map((field) => ({
        ...field,
        path: `${path}.${index}.${field.path}`,
      })),
    })),
  };
}

export function includeFieldsIf(condition: boolean, ...fields: NerisField[]): NerisField[] {
  return condition ? fields : [];
}
