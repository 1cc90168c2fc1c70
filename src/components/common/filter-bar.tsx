import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Option, SingleChoiceProps } from '@/components/ui/option';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { t } from '@/translations';

import { OptionSheet } from './option-sheet';

/** A row of chips inside a `ContentColumn`. It scrolls from edge to edge. */
export function FilterBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** Chips of which exactly one is selected. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

interface FilterMenuProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens its options in a sheet. A null value means no filter. */
export function FilterMenu<Value extends string>({ label, ...props }: FilterMenuProps<Value>) {
  const sheet = useDisclosure();
  const selected = props.options.find((option) => option.value === props.value);
  return (
    <>
      <Chip
        role="button"
        label={selected?.label ?? label}
        isSelected={selected !== undefined}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet title={label} nullLabel={t('common.all')} {...props} {...sheet.props} />
    </>
  );
}
