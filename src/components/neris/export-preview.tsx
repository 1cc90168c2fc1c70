import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileArchive from 'lucide-react-native/icons/file-archive';

import type { NerisExportPreview, NerisOmission } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { GroupHeading } from '@/components/common/section';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDateTime } from '@/lib/instants';
import { formatNumber } from '@/lib/statistics';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

/** Counts what an export holds, and lists the omissions, of which the server sends at most 100. */
export function ExportPreview({ preview }: { preview: NerisExportPreview }) {
  const { exportedCount, omittedCount, omissions } = preview;
  if (exportedCount + omittedCount === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title={t('neris.export.emptyTitle')}
        message={t('neris.export.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Notice
        tone={exportedCount > 0 ? 'success' : 'warning'}
        icon={FileArchive}
        title={t('neris.export.readyCount', { count: exportedCount })}
        message={t('neris.export.contents')}
      />
      {omittedCount > 0 && (
        <>
          <GroupHeading title={t('neris.export.omitted')} detail={formatNumber(omittedCount)} />
          <RowGroup>
            {omissions.map((omission) => (
              <OmissionRow key={omission.incidentId} omission={omission} />
            ))}
          </RowGroup>
        </>
      )}
      {omittedCount > omissions.length && (
        <Text variant="secondary" className="text-center">
          {t('neris.export.moreOmitted', { count: omittedCount - omissions.length })}
        </Text>
      )}
    </>
  );
}

function OmissionRow({ omission }: { omission: NerisOmission }) {
  const { incidentId, reason, checklist } = omission;
  const openedAt = formatDateTime(omission.incidentOpenedAt, useTimeZone());
  const isVoided = reason === 'voided';

  return (
    <ListRow
      hasChevron
      title={omission.incidentAddress}
      subtitle={joinDetails(omission.incidentNumber, openedAt)}
      onPress={() =>
        router.navigate(isVoided ? `/incidents/${incidentId}` : `/incidents/${incidentId}/report`)
      }
    >
      <BadgeRow>
        <Badge
          tone={reason === 'incomplete' ? 'warning' : 'neutral'}
          label={
            reason === 'incomplete'
              ? t('neris.checklist.count', { count: checklist.length })
              : t(`neris.export.reasons.${reason}`)
          }
        />
      </BadgeRow>
    </ListRow>
  );
}
