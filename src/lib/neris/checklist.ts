import type { NerisChecklistCode, NerisChecklistItem } from '@/api/schema';
import { t } from '@/translations';

import type { NerisField, NerisGroup } from './fields';

export interface ChecklistRow {
  path: string;
  /** What is wrong with the answer. Undefined when the answer is missing. */
  error: string | undefined;
  label: string;
  /** The title of the field's group or list entry. */
  parentTitle: string;
}

function describeItemError(path: string, code: NerisChecklistCode): string | undefined {
  if (code === 'required') return undefined;
  if (path === 'location.postalCode') return t('neris.checklist.invalidPostalCode');
  return t(`neris.checklist.codes.${code}`);
}

/** Labels the server's items in the order of the form, and omits those of hidden fields. */
export function buildChecklistRows(items: NerisChecklistItem[], groups: NerisGroup[]) {
  const codesByPath = new Map(
    items.map(({ field, code }) => [field.replace(/\[(\d+)\]/g, '.$1'), code]),
  );

  function listRows(fields: NerisField[], parentTitle: string): ChecklistRow[] {
    return fields.flatMap((field) => {
      const { path, label } = field;
      const code = codesByPath.get(path);
      const entries = field.kind === 'list' ? field.entries : [];
      return [
        ...(code ? [{ path, label, parentTitle, error: describeItemError(path, code) }] : []),
        ...entries.flatMap((entry) => listRows(entry.fields, entry.title)),
      ];
    });
  }

  return groups.flatMap(({ name, fields }) => listRows(fields, t(`neris.groups.${name}`)));
}
