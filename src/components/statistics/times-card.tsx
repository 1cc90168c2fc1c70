import { View } from 'react-native';

import type { DurationStatistics, Statistics } from '@/api/schema';
import { Section } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { describeSeconds, formatSeconds } from '@/lib/statistics';
import { t } from '@/translations';

const DURATION_NAMES = ['turnoutTime', 'travelTime', 'responseTime'] as const;

export function TimesCard({ statistics }: { statistics: Statistics }) {
  return (
    <Section title={t('statistics.times.title')}>
      <View className="-mb-3">
        <View aria-hidden className="flex-row items-end pb-2">
          <Text variant="caption" className="flex-1">
            {t('statistics.times.unit')}
          </Text>
          <Cell variant="caption">{t('statistics.times.median')}</Cell>
          <Cell variant="caption">{t('statistics.times.p90')}</Cell>
        </View>
        {DURATION_NAMES.map((name) => (
          <DurationRow key={name} name={name} duration={statistics[name]} />
        ))}
      </View>
    </Section>
  );
}

interface DurationRowProps {
  name: (typeof DURATION_NAMES)[number];
  duration: DurationStatistics;
}

function DurationRow({ name, duration }: DurationRowProps) {
  const isNarrow = useIsNarrowLayout();
  const title = t(`statistics.times.${name}.title`);
  const missing = t('statistics.times.missingCount', { count: duration.missingCount });
  const median = describeSeconds(duration.medianSeconds);
  const p90 = describeSeconds(duration.p90Seconds);

  return (
    <View
      accessible
      role="group"
      aria-label={t('statistics.times.rowLabel', { title, median, p90, missing })}
      className="border-t border-border py-3"
    >
      <View className="flex-row items-center">
        <Text variant="strong" maxFontSizeMultiplier={1.4} className="flex-1">
          {title}
        </Text>
        <Cell variant="strong">{formatSeconds(duration.medianSeconds)}</Cell>
        <Cell variant="strong">{formatSeconds(duration.p90Seconds)}</Cell>
      </View>
      <View className={isNarrow ? undefined : 'flex-row flex-wrap justify-between gap-x-3'}>
        <Text variant="caption">{t(`statistics.times.${name}.definition`)}</Text>
        <Text variant="caption">{missing}</Text>
      </View>
    </View>
  );
}

function Cell(props: { variant: 'caption' | 'strong'; children: string }) {
  return <Text maxFontSizeMultiplier={1.4} className="w-1/4 text-right" {...props} />;
}
