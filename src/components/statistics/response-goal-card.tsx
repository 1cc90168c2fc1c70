import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { DividedRows } from '@/components/common/list-row';
import { Section } from '@/components/common/section';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { usePermission } from '@/hooks/departments/use-department';
import { describeSeconds, formatIncidentCount, formatPercent } from '@/lib/statistics';
import { t } from '@/translations';

import type { StatisticsCardProps } from './card-props';
import { CountRow } from './count-button';

export function ResponseGoalCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const canEdit = usePermission('manage_department');
  const { responseSeconds, targetPercent, withinGoalCount, percent, isMet } =
    statistics.responseGoal;
  const { count, missingCount } = statistics.responseTime;
  const tone = isMet ? 'success' : 'warning';
  const rows = [
    { responseTime: 'within_goal', incidentCount: withinGoalCount },
    { responseTime: 'over_goal', incidentCount: count - withinGoalCount },
    { responseTime: 'missing', incidentCount: missingCount },
  ] as const;

  return (
    <Section
      title={t('statistics.goal.heading', { time: describeSeconds(responseSeconds) })}
      accessory={
        isMet !== null && (
          <Badge tone={tone} label={t(`statistics.goal.${isMet ? 'met' : 'missed'}`)} />
        )
      }
    >
      <View className="gap-2">
        <View className="py-1">
          <ProgressBar fraction={(percent ?? 0) / 100} tone={tone} />
          <View
            className="absolute inset-y-0 -ml-0.5 w-0.5 rounded-full bg-foreground"
            style={{ left: `${targetPercent}%` }}
          />
        </View>
        <Text variant="secondary">
          {percent === null
            ? t('statistics.goal.noResult', { targetPercent })
            : t('statistics.goal.result', {
                percent: formatPercent(percent),
                incidents: formatIncidentCount(count),
                targetPercent,
              })}
        </Text>
      </View>
      <View className="-mx-4 -my-2">
        <DividedRows>
          {rows.map(({ responseTime, incidentCount }) => (
            <CountRow
              key={responseTime}
              label={t(`search.responseTimes.${responseTime}`)}
              count={incidentCount}
              onPress={() => onOpenIncidents({ responseTime })}
            />
          ))}
        </DividedRows>
      </View>
      {canEdit && (
        <Button
          variant="outline"
          icon={Pencil}
          label={t('statistics.goal.edit')}
          onPress={() => router.navigate('/statistics/response-goal')}
        />
      )}
    </Section>
  );
}
