import { router } from 'expo-router';
import { View } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/departments/use-department';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { formatTimeAgo, formatTimeRelativeTo } from '@/lib/instants';
import type { ReportRow } from '@/lib/reports';
import { joinDetails, preventWrapping } from '@/lib/text';
import { t } from '@/translations';

import { ReportStatusBadge } from './report-status-badge';
import { ReportSyncMarker } from './report-sync-marker';

export function ReportListRow({ row, now }: { row: ReportRow; now: number }) {
  const { member, department } = useMembership();
  const { isSubmitQueued } = useDraftState(row.id);
  const status = isSubmitQueued ? 'queued' : row.status;
  const { report } = row;

  return (
    <ListRow
      hasChevron
      title={row.address}
      subtitle={joinDetails(
        row.number,
        t(`incidents.types.${row.type}`),
        preventWrapping(formatTimeRelativeTo(row.openedAt, now, department.timeZone)),
      )}
      leading={<IconTile icon={INCIDENT_TYPE_ICONS[row.type]} />}
      onPress={() => router.navigate(`/incidents/${row.id}/report`)}
    >
      {status !== 'none' && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
          {status !== 'submitted' && <ReportStatusBadge status={status} />}
          {report?.isAmendment && <Badge tone="primary" label={t('reports.amend.badge')} />}
          {report && (
            <Text variant="caption">
              {joinDetails(
                report.authorId !== member.id && report.authorName,
                preventWrapping(formatTimeAgo(report.submittedAt ?? report.updatedAt, now)),
              )}
            </Text>
          )}
        </View>
      )}
      {status === 'returned' && (
        <Text variant="secondary" numberOfLines={2} className="pt-1 text-danger">
          {report?.reviewComment}
        </Text>
      )}
      <ReportSyncMarker incidentId={row.id} />
    </ListRow>
  );
}
