import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { ScrollView, View } from 'react-native';

import { formatNumber } from '@/lib/statistics';
import { t } from '@/translations';

import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Text } from './text';

interface TabBarProps<Value extends string> extends SingleChoiceProps<Value> {
  /** Shown under the labels, where a large count pushes no tab off the screen. */
  counts?: Record<string, number>;
}

/** Underlined tabs. They share the width, and scroll when their labels do not fit. */
export function TabBar<Value extends string>({
  options,
  value,
  onChange,
  counts,
}: TabBarProps<Value>) {
  return (
    <View role="tablist" className="border-b border-border bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const count = counts?.[option.value];
          const colorClass = isSelected ? 'text-primary' : 'text-muted';
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={cn(
                'min-h-12 grow items-center justify-center border-b-2 px-2 py-1.5',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
            >
              <Text variant="label" maxFontSizeMultiplier={1.4} className={colorClass}>
                {option.label}
              </Text>
              {count !== undefined && (
                <Text variant="strong" maxFontSizeMultiplier={1.4} className={colorClass}>
                  {count > 0 ? formatNumber(count) : t('statistics.noValue')}
                </Text>
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
