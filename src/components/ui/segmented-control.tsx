import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Text } from './text';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-neutral-tint p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-10 grow items-center justify-center rounded-lg px-2.5',
              isSelected && 'bg-surface',
            )}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              className={cn(!isSelected && 'text-neutral')}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
