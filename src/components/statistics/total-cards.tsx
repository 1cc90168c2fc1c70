import type { InspectionStatistics, LossStatistics, TrainingStatistics } from '@/api/schema';
import { Section } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import { INSPECTION_RESULT_TONES, INSPECTION_RESULTS } from '@/lib/inspections';
import { formatMoney } from '@/lib/money';
import { formatIncidentCount, formatNumber } from '@/lib/statistics';
import { t } from '@/translations';

import { BarChart } from './bar-chart';
import type { StatisticsCardProps } from './card-props';
import { Metric, MetricRow } from './metrics';

export function TypesCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const bars = statistics.byType.map(({ type, incidentCount }) => ({
    label: t(`incidents.types.${type}`),
    value: incidentCount,
    onPress: () => onOpenIncidents({ type }),
  }));
  return (
    <Section title={t('statistics.types.title')}>
      <BarChart bars={bars} describeValue={formatIncidentCount} />
    </Section>
  );
}

export function LossesCard({ losses }: { losses: LossStatistics }) {
  const { reportCount, unknownLossCount, propertyLoss, injuries } = losses;
  if (reportCount === 0) return <EmptyCard name="losses" />;

  return (
    <Section title={t('statistics.losses.title')}>
      <MetricRow>
        <Metric
          label={t('statistics.losses.propertyLoss')}
          value={unknownLossCount === reportCount ? t('common.unknown') : formatMoney(propertyLoss)}
        />
        <Metric label={t('statistics.losses.injuries')} value={formatNumber(injuries)} />
      </MetricRow>
      <Text variant="secondary">
        {t('statistics.losses.source', { count: reportCount })}
        {unknownLossCount > 0 &&
          ` ${t('statistics.losses.unknownCount', { count: unknownLossCount })}`}
      </Text>
    </Section>
  );
}

export function TrainingCard({ training }: { training: TrainingStatistics }) {
  const { sessionCount, sessionHours, memberHours, byCategory } = training;
  if (sessionCount === 0) return <EmptyCard name="training" />;

  const bars = byCategory
    .map((totals) => ({
      label: t(`training.categories.${totals.category}`),
      value: totals.memberHours,
    }))
    .sort((first, second) => second.value - first.value);
  return (
    <Section title={t('statistics.training.title')}>
      <MetricRow>
        <Metric
          label={t('statistics.training.sessions', { count: sessionCount })}
          value={formatNumber(sessionCount)}
        />
        <Metric label={t('statistics.training.sessionHours')} value={formatNumber(sessionHours)} />
        <Metric label={t('statistics.training.memberHours')} value={formatNumber(memberHours)} />
      </MetricRow>
      <Text variant="label">{t('statistics.training.byCategory')}</Text>
      <BarChart bars={bars} describeValue={(count) => t('training.hourCount', { count })} />
    </Section>
  );
}

export function InspectionsCard({ inspections }: { inspections: InspectionStatistics }) {
  const count = inspections.inspectionCount;
  if (count === 0) return <EmptyCard name="inspections" />;

  const bars = INSPECTION_RESULTS.map((result) => ({
    label: t(`inspections.results.${result}`),
    value: inspections[`${result}Count`],
    tone: INSPECTION_RESULT_TONES[result],
  }));
  return (
    <Section
      title={t('statistics.inspections.title')}
      accessory={<Text variant="secondary">{t('statistics.inspections.total', { count })}</Text>}
    >
      <BarChart bars={bars} />
    </Section>
  );
}

function EmptyCard({ name }: { name: 'losses' | 'training' | 'inspections' }) {
  return (
    <Section title={t(`statistics.${name}.title`)}>
      <Text variant="secondary">{t(`statistics.${name}.empty`)}</Text>
    </Section>
  );
}
