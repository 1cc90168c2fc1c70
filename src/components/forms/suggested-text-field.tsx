import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FilterBar } from '@/components/common/filter-bar';
import { Chip } from '@/components/ui/chip';
import { filterBySearch } from '@/lib/text';

import { TextField, type TextFieldProps } from './text-field';

const MAX_SUGGESTIONS = 8;

/** A text field above the `suggestions` that match its text. Pressing one fills the field. */
export function SuggestedTextField<Values extends FieldValues>({
  suggestions,
  ...props
}: TextFieldProps<Values> & { suggestions: readonly string[] }) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const matches = filterBySearch([...new Set(suggestions)], value, (text) => text)
    .filter((text) => text !== value)
    .slice(0, MAX_SUGGESTIONS);

  return (
    <View className="gap-2">
      <TextField autoComplete="off" {...props} />
      {matches.length > 0 && (
        <FilterBar>
          {matches.map((text) => (
            <Chip
              key={text}
              role="button"
              label={text}
              isSelected={false}
              onPress={() => onChange(text)}
            />
          ))}
        </FilterBar>
      )}
    </View>
  );
}
