import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { ScrollView, View } from 'react-native';

import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Text } from './text';

/** Underlined tabs. They share the width, and scroll when their labels do not fit. */
export function TabBar<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View role="tablist" className="border-b border-border bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={cn(
                'min-h-12 grow items-center justify-center border-b-2 px-2.5',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.4}
                className={isSelected ? 'text-primary' : 'text-muted'}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
