/** Fields that show all of a few options at once. */

import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ListRow, RowGroup } from '@/components/common/list-row';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { Pressable } from '@/components/ui/pressable';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';

import { type BoundFieldProps, Field } from './field';

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string | null
> {
  options: readonly Option[];
}

/** Large tiles, three to a row, for options with short labels. */
export function TileChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={cn(
                'min-h-12 min-w-[30%] grow items-center justify-center gap-1 rounded-lg border px-1 py-2.5',
                option.icon && 'basis-0',
                isSelected ? 'border-primary bg-primary-tint' : 'border-input-border bg-surface',
              )}
            >
              {option.icon && (
                <Icon as={option.icon} size={22} color={isSelected ? 'primary' : 'neutral'} />
              )}
              <Text variant="label" className={cn(isSelected && 'text-primary')}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

/** One row per option, for options that need a description. */
export function RowChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={<SelectionMark shape="radio" isSelected={option.value === value} />}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
