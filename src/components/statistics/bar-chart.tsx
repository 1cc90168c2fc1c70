import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/statistics';
import type { Tone } from '@/lib/theme';

const LABEL_WIDTH = 92;
const DIGIT_WIDTH = 11;
/** Larger text would leave no width for the bars on a phone. */
const MAX_FONT_SCALE = 1.4;

interface Bar {
  label: string;
  value: number;
  tone?: Tone;
  onPress?: () => void;
}

interface BarChartProps {
  bars: Bar[];
  /** Returns a value with its unit, for screen readers. */
  describeValue?: (value: number) => string;
}

/** Horizontal bars, scaled to the largest value. */
export function BarChart({ bars, describeValue = formatNumber }: BarChartProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const digitCount = Math.max(0, ...bars.map(({ value }) => formatNumber(value).length));

  return (
    <View className="-my-2">
      {bars.map(({ label, value, tone, onPress }) => {
        const Container = onPress ? Pressable : View;
        return (
          <Container
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${label}: ${describeValue(value)}`}
            onPress={onPress}
            className={cn('flex-row items-center gap-2', onPress ? 'min-h-12' : 'min-h-9')}
          >
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="shrink"
              style={{ width: LABEL_WIDTH * fontScale }}
            >
              {label}
            </Text>
            <ProgressBar
              fraction={value / maxValue}
              tone={tone}
              className="flex-1 overflow-visible bg-transparent"
            />
            <Text
              variant="strong"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-right"
              style={{ minWidth: digitCount * DIGIT_WIDTH * fontScale }}
            >
              {formatNumber(value)}
            </Text>
          </Container>
        );
      })}
    </View>
  );
}
