import { usePermission } from '@/hooks/departments/use-department';
import { HOUR_MS, SECOND_MS } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import type { StatisticsCardProps } from './card-props';
import { CountRow } from './count-button';
import { RankingList } from './ranking-list';

export function AttendanceCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const canViewAll = usePermission('manage_training');
  const { members, incidentCount, importedCount } = statistics.attendance;
  const isAllImported = importedCount === statistics.incidentCount;
  const rows = members.map((member) => ({
    ...member,
    id: member.memberId,
    title: member.name,
    subtitle: joinDetails(
      !member.active && t('members.deactivated'),
      t('statistics.attendance.trainingHours', { hours: member.trainingHours }),
    ),
  }));

  return (
    <RankingList
      title={t(canViewAll ? 'statistics.attendance.title' : 'statistics.attendance.ownTitle')}
      baseCount={incidentCount}
      rows={isAllImported ? [] : rows}
      emptyMessage={t(`statistics.attendance.${isAllImported ? 'allImported' : 'empty'}`)}
      onOpenRow={(memberId) => onOpenIncidents({ memberId })}
      footer={
        importedCount > 0 && (
          <CountRow
            label={t('statistics.attendance.imported')}
            count={importedCount}
            onPress={() => onOpenIncidents({ isImported: true })}
          />
        )
      }
    />
  );
}

export function ApparatusUseCard({ statistics, onOpenIncidents }: StatisticsCardProps) {
  const rows = statistics.apparatus.map(({ unitNumber, ...apparatus }) => ({
    ...apparatus,
    id: apparatus.apparatusId,
    title: apparatus.isRemoved ? t('apparatus.removedUnitNumber', { unitNumber }) : unitNumber,
    subtitle: t('statistics.apparatus.committedHours', {
      hours: (apparatus.committedSeconds * SECOND_MS) / HOUR_MS,
    }),
  }));

  return (
    <RankingList
      title={t('statistics.apparatus.title')}
      baseCount={statistics.incidentCount}
      rows={rows}
      emptyMessage={t('statistics.apparatus.empty')}
      onOpenRow={(apparatusId) => onOpenIncidents({ apparatusId })}
    />
  );
}
