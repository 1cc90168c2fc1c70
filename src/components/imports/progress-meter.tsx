import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatProgress } from '@/lib/imports';

export function ProgressMeter({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="secondary">{formatProgress(fraction)}</Text>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
