import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { describeSeconds, formatSeconds } from '@/lib/statistics';
import { t } from '@/translations';

/** Three tiles fit in a row at 320 pt. They wrap as the text size grows. */
const TILE_MIN_WIDTH = 88;
/** Below this window width, `10:31 min` fits on one line of a tile only with less padding. */
const FULL_PADDING_MIN_WIDTH = 375;

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` and `unit` for screen readers. */
  accessibleValue?: string;
}

function describeMetric({ label, value, accessibleValue = value }: MetricProps): string {
  return `${label}: ${accessibleValue}`;
}

export function buildDurationMetric(label: string, seconds: number | null): MetricProps {
  return {
    label,
    value: formatSeconds(seconds),
    unit: seconds === null ? undefined : t('statistics.tiles.durationUnit'),
    accessibleValue: describeSeconds(seconds),
  };
}

function MetricText({ label, value, unit }: MetricProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      <View className={cn('flex-row flex-wrap items-baseline', isNarrow ? 'gap-x-0.5' : 'gap-x-1')}>
        <Text
          variant={isNarrow ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="max-w-full font-bold"
        >
          {value}
        </Text>
        {unit ? <Text variant="caption">{unit}</Text> : null}
      </View>
      <Text variant="caption">{label}</Text>
    </>
  );
}

export function MetricRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** A value above its label, for use inside a card. */
export function Metric(props: MetricProps) {
  return (
    <View accessible role="group" aria-label={describeMetric(props)} className="max-w-full grow">
      <MetricText {...props} />
    </View>
  );
}

/** A metric that is its own card. */
export function MetricTile({ onPress, ...props }: MetricProps & { onPress?: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  const paddingClasses = width / fontScale < FULL_PADDING_MIN_WIDTH ? 'pl-2 pr-1' : 'pl-3 pr-2';
  const Container = onPress ? Pressable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      // Voice control finds a button by its visible text, so that text is its name.
      aria-label={onPress ? undefined : describeMetric(props)}
      onPress={onPress}
      className={cn('grow rounded-xl border border-border bg-surface py-3', paddingClasses)}
      style={{ flexBasis: TILE_MIN_WIDTH * fontScale }}
    >
      <MetricText {...props} />
    </Container>
  );
}
