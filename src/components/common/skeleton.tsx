import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { t } from '@/translations';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-6 p-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-lg bg-neutral-tint" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-md bg-neutral-tint" />
            <View className="h-3 w-2/5 rounded-md bg-neutral-tint" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function SkeletonCard({ rowCount }: { rowCount?: number }) {
  return (
    <Card>
      <SkeletonRows rowCount={rowCount} />
    </Card>
  );
}

/** The summary card at the top of a record's screen. */
export function SkeletonSummary() {
  return (
    <Card aria-hidden className="gap-3 p-4">
      <View className="h-6 w-20 rounded-full bg-neutral-tint" />
      <View className="h-7 w-3/4 rounded-md bg-neutral-tint" />
      <View className="h-4 w-1/2 rounded-md bg-neutral-tint" />
    </Card>
  );
}
