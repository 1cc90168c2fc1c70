import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View, type ViewProps } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { findOptions } from '@/lib/neris/catalog';
import type { NerisCodeField } from '@/lib/neris/fields';
import { t } from '@/translations';

const MAX_INLINE_OPTIONS = 4;

export function ChipGroup(props: ViewProps) {
  return <View className="-my-1 flex-row flex-wrap gap-x-2" {...props} />;
}

/** Returns the codes that show as chips whether or not they are selected. */
export function listInlineCodes({ options, suggestedCodes = [] }: NerisCodeField): string[] {
  return options.length <= MAX_INLINE_OPTIONS ? options.map(({ code }) => code) : suggestedCodes;
}

interface CodeChipsProps {
  field: NerisCodeField;
  selectedCodes: string[];
  onToggle: (code: string) => void;
  onShowAll: () => void;
}

/** The likely and the selected options, and a chip that opens the whole list. */
export function CodeChips({ field, selectedCodes, onToggle, onShowAll }: CodeChipsProps) {
  const isSingle = field.kind === 'code';
  const codes = new Set([...listInlineCodes(field), ...selectedCodes]);
  const options = findOptions(field.options, [...codes]);

  return (
    <ChipGroup role={isSingle ? 'radiogroup' : 'group'} aria-label={field.label}>
      {options.map(({ code, label }) => (
        <Chip
          key={code}
          role={isSingle ? 'radio' : 'checkbox'}
          label={label}
          isSelected={selectedCodes.includes(code)}
          onPress={() => onToggle(code)}
        />
      ))}
      {options.length < field.options.length && (
        <Chip
          role="button"
          label={t('neris.editor.more')}
          isSelected={false}
          trailingIcon={ChevronDown}
          onPress={onShowAll}
        />
      )}
    </ChipGroup>
  );
}
