import { View } from 'react-native';

import { ContentColumn } from '@/components/common/screen';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { t } from '@/translations';

export function CheckProgress({ count, total }: { count: number; total: number }) {
  return (
    <View className="border-b border-border bg-surface">
      <ContentColumn className="flex-row items-center gap-3 py-2">
        <ProgressBar fraction={count / total} className="flex-1" />
        <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {t('apparatus.check.progress', { count, total })}
        </Text>
      </ContentColumn>
    </View>
  );
}
