import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { formatIncidentCount, formatNumber } from '@/lib/statistics';

interface CountProps {
  label: string;
  count: number;
  onPress: () => void;
}

/** The incident count of a chart's selection. It is the full-size touch target for a small mark. */
export function CountButton({ label, count, onPress }: CountProps) {
  return (
    <Pressable
      aria-label={`${formatIncidentCount(count)}, ${label}`}
      onPress={onPress}
      className="min-h-14 grow flex-row items-center justify-between gap-1 rounded-lg bg-background py-2 pl-3 pr-2"
    >
      <View className="shrink">
        <Text variant="strong">{formatIncidentCount(count)}</Text>
        <Text variant="caption">{label}</Text>
      </View>
      <Icon as={ChevronRight} color="muted" />
    </Pressable>
  );
}

export function CountRow({ label, count, onPress }: CountProps) {
  const isLargeText = useIsLargeTextLayout();
  return (
    <Pressable
      aria-label={`${label}: ${formatIncidentCount(count)}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4"
    >
      <View className={cn('flex-1 py-2', !isLargeText && 'flex-row items-center gap-3')}>
        <Text className={cn(!isLargeText && 'flex-1')}>{label}</Text>
        <Text variant="strong">{formatNumber(count)}</Text>
      </View>
      <Icon as={ChevronRight} color="muted" />
    </Pressable>
  );
}
