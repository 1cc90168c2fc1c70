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
    <View role="radiogroup" className="flex-row rounded-xl bg-neutral-tint px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={cn(
                'min-h-10 items-center justify-center rounded-lg border px-2',
                isSelected ? 'border-input-border bg-surface' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                className={cn(!isSelected && 'text-neutral')}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
