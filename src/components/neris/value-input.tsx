import { useState } from 'react';
import { Platform } from 'react-native';

import { DateTimeInput } from '@/components/forms/date-fields';
import { Chip } from '@/components/ui/chip';
import { Input, type InputProps } from '@/components/ui/input';
import { useNerisEditor } from '@/hooks/neris/use-neris-editor';
import { getAnswer } from '@/lib/neris/answers';
import type { NerisNumberField, NerisTextField, NerisValueField } from '@/lib/neris/fields';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/validation';
import { t } from '@/translations';

import { ChipGroup } from './code-chips';
import { CodeInput, CodesInput, IncidentTypesInput } from './code-inputs';

/** The numeric keypads of iOS have no hyphen. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const INPUT_PROPS: Record<(NerisTextField | NerisNumberField)['kind'], InputProps> = {
  text: { autoCapitalize: 'words' },
  identifier: { autoCapitalize: 'characters' },
  postalCode: { keyboardType: SIGNED_KEYBOARD_TYPE },
  count: { inputMode: 'numeric' },
  integer: { keyboardType: SIGNED_KEYBOARD_TYPE, placeholder: t('neris.editor.floorPlaceholder') },
  decimal: { inputMode: 'decimal' },
};

/** Each pattern also matches the prefixes of a number, such as `-` and `2.`. */
const NUMBER_PATTERNS: Record<NerisNumberField['kind'], RegExp> = {
  count: /^\d{0,7}$/,
  integer: /^-?\d{0,3}$/,
  decimal: /^\d{0,7}([.,]\d{0,3})?$/,
};

interface ValueInputProps<Field = NerisValueField> {
  field: Field;
  isInvalid: boolean;
}

export function ValueInput({ field, isInvalid }: ValueInputProps) {
  const { section, proposedCallTime, changeAnswer } = useNerisEditor();
  const { path, label } = field;

  switch (field.kind) {
    case 'code':
      return <CodeInput field={field} />;
    case 'codes':
      if (path === 'incidentTypes') return <IncidentTypesInput field={field} />;
      return <CodesInput field={field} onChange={(codes) => changeAnswer(path, codes)} />;
    case 'boolean':
      return <BooleanInput field={field} />;
    case 'count':
    case 'integer':
    case 'decimal':
      return <NumberInput field={field} isInvalid={isInvalid} />;
    case 'time':
      return (
        <DateTimeInput
          label={label}
          value={getAnswer<string>(section, path)}
          suggestedValue={proposedCallTime}
          isInvalid={isInvalid}
          onChange={(time) => changeAnswer(path, time)}
        />
      );
    default:
      return (
        <Input
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          value={getAnswer<string>(section, path) ?? ''}
          isInvalid={isInvalid}
          onChangeText={(text) => changeAnswer(path, text)}
          {...INPUT_PROPS[field.kind]}
        />
      );
  }
}

function BooleanInput({ field: { path, label } }: { field: NerisValueField }) {
  const { section, changeAnswer } = useNerisEditor();
  const answer = getAnswer<boolean>(section, path);

  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {[true, false].map((value) => (
        <Chip
          key={String(value)}
          label={t(value ? 'neris.yes' : 'neris.no')}
          isSelected={answer === value}
          onPress={() => changeAnswer(path, answer === value ? null : value)}
        />
      ))}
    </ChipGroup>
  );
}

function parseNumber(text: string): number | null {
  const value = Number.parseFloat(text.replace(',', '.'));
  return Number.isNaN(value) ? null : value;
}

function NumberInput({ field, isInvalid }: ValueInputProps<NerisNumberField>) {
  const { section, changeAnswer } = useNerisEditor();
  const answer = getAnswer<number>(section, field.path);
  const [typedText, setTypedText] = useState('');

  function changeText(text: string) {
    if (!NUMBER_PATTERNS[field.kind].test(text)) return;
    setTypedText(text);
    changeAnswer(field.path, parseNumber(text));
  }

  return (
    <Input
      aria-label={field.label}
      value={parseNumber(typedText) === answer ? typedText : String(answer ?? '')}
      isInvalid={isInvalid}
      onChangeText={changeText}
      {...INPUT_PROPS[field.kind]}
    />
  );
}
