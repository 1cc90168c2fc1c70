import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import type { MemberTrainingHours, TrainingCategoryProgress } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { calculateProgressPercent } from '@/lib/training';
import { t } from '@/translations';

interface ProgressProps {
  progress: MemberTrainingHours;
}

/** A member's total hours, overall progress and categories. */
export function HoursSummary({ progress }: ProgressProps) {
  const { totalHours, creditedHours, targetHours } = progress;
  return (
    <View className="gap-4 p-4">
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="title">{t('training.hourCount', { count: totalHours })}</Text>
          <ProgressBadge progress={progress} />
        </View>
        {targetHours > 0 && (
          <>
            <TargetBar fraction={creditedHours / targetHours} />
            <Text variant="secondary">
              {t('training.hours.credited', { creditedHours, targetHours })}
            </Text>
          </>
        )}
      </View>
      <CategoryGrid progress={progress} />
    </View>
  );
}

export function ProgressBadge({ progress }: ProgressProps) {
  const percent = calculateProgressPercent(progress);
  if (percent === null) return <Badge label={t('training.hours.noTargets')} />;
  if (percent < 100)
    return <Badge tone="primary" label={t('training.hours.percent', { percent })} />;
  return <Badge tone="success" icon={CircleCheck} label={t('training.hours.targetsMet')} />;
}

/** Shows each category that has hours or a target. */
export function CategoryGrid({ progress }: ProgressProps) {
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {progress.categories
        .filter(({ hours, targetHours }) => hours > 0 || targetHours !== null)
        .map((entry) => (
          <CategoryCell key={entry.category} {...entry} />
        ))}
    </View>
  );
}

function CategoryCell({ category, hours, targetHours }: TrainingCategoryProgress) {
  const name = t(`training.categories.${category}`);
  const accessibilityLabel =
    targetHours === null
      ? t('training.hours.categoryLabel', {
          category: name,
          duration: t('training.hourCount', { count: hours }),
        })
      : t('training.hours.categoryTargetLabel', { category: name, hours, targetHours });

  return (
    <View accessible aria-label={accessibilityLabel} className="w-1/3 px-1.5">
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {t('training.hours.value', { hours })}
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {targetHours === null
            ? t('training.hours.unitSuffix')
            : t('training.hours.targetSuffix', { targetHours })}
        </Text>
      </Text>
      {targetHours !== null && <TargetBar fraction={hours / targetHours} className="mt-1 h-1.5" />}
    </View>
  );
}

function TargetBar(props: { fraction: number; className?: string }) {
  return <ProgressBar tone={props.fraction >= 1 ? 'success' : 'primary'} {...props} />;
}
