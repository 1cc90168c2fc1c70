import type { NerisLocation, NerisSection } from '@/api/schema';
import { formatDateTime } from '@/lib/instants';
import { t } from '@/translations';

import { getAnswer, getCodes } from './answers';
import { findOptions } from './catalog';
import type { NerisField, NerisGroup, NerisValueField } from './fields';
import { isAddressField } from './groups';

interface FormattedAnswer {
  label: string;
  value: string;
}

export function formatAddress(location: NerisLocation | null | undefined): string {
  const { number, street, unit, city, state, postalCode } = location ?? {};
  return [[number, street], [unit && t('neris.unitNumber', { unit })], [city], [state, postalCode]]
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

function formatValue(section: NerisSection, field: NerisValueField, timeZone: string): string {
  if ('options' in field) {
    const options = findOptions(field.options, getCodes(section, field.path));
    return options.map(({ label }) => label).join('\n');
  }
  const answer = getAnswer<string | number | boolean>(section, field.path);
  if (answer === null) return '';
  if (typeof answer === 'boolean') return t(answer ? 'neris.yes' : 'neris.no');
  return field.kind === 'time' ? formatDateTime(answer, timeZone) : String(answer);
}

/** Returns the answered fields of `group`. A list entry is one answer, with a line per field. */
export function formatAnswers(section: NerisSection, group: NerisGroup, timeZone: string) {
  function formatField(field: NerisField): FormattedAnswer[] {
    if (field.kind !== 'list') {
      const value = formatValue(section, field, timeZone);
      return value === '' || isAddressField(field) ? [] : [{ label: field.label, value }];
    }
    return field.entries.map(({ title, fields }) => {
      const lines = fields
        .flatMap(formatField)
        .map(({ label, value }) => `${label}: ${value.replace(/\n/g, ', ')}`);
      return { label: title, value: lines.join('\n') || t('forms.notSet') };
    });
  }

  const address = group.name === 'location' ? formatAddress(section.location) : '';
  const answers = group.fields.flatMap(formatField);
  return address ? [{ label: t('neris.address'), value: address }, ...answers] : answers;
}
