/** Fields that show all of a few options at once. */

import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentType, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/list-row';
import { SelectableRow } from '@/components/common/selectable-row';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { type BoundFieldProps, Field } from './field';

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string | null
> {
  options: readonly Option[];
}

interface OptionProps {
  option: Option;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  Group,
  Item,
}: ChoiceFieldProps<Values> & {
  Group: ComponentType<{ children: ReactNode }>;
  Item: ComponentType<OptionProps>;
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <View role="radiogroup" aria-label={label}>
        <Group>
          {options.map((option) => (
            <Item
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Group>
      </View>
    </Field>
  );
}

function TileGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

function OptionTile({ option, isSelected, onPress }: OptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'min-h-12 min-w-[30%] grow items-center justify-center gap-1 rounded-lg border px-1 py-2.5',
        option.icon && 'basis-0',
        isSelected ? 'border-primary bg-primary-tint' : 'border-input-border bg-surface',
      )}
    >
      {option.icon && (
        <Icon as={option.icon} size={22} color={isSelected ? 'primary' : 'neutral'} />
      )}
      <Text
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={option.icon ? 1.4 : 2}
        className={cn(isSelected && 'text-primary')}
      >
        {option.label}
      </Text>
    </Pressable>
  );
}

function OptionRow({ option, ...props }: OptionProps) {
  return (
    <SelectableRow role="radio" title={option.label} subtitle={option.description} {...props} />
  );
}

/** Large tiles, three to a row, for options with short labels. */
export function TileChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  return <ChoiceField Group={TileGrid} Item={OptionTile} {...props} />;
}

/** One row per option, for options that need a description. */
export function RowChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  return <ChoiceField Group={RowGroup} Item={OptionRow} {...props} />;
}
