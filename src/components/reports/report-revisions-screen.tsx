import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';

import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useReport, useReportRevisions } from '@/hooks/reports/use-report';
import { formatDateTime } from '@/lib/instants';
import { joinDetails, preventWrapping } from '@/lib/text';
import { t } from '@/translations';

export function ReportRevisionsScreen({ id }: { id: string }) {
  const timeZone = useTimeZone();
  const incident = useReport(id).data?.incident;

  return (
    <Screen
      title={t('reports.revisions.title')}
      subtitle={joinDetails(incident?.number, incident?.address)}
    >
      <PagedList
        query={useReportRevisions(id)}
        renderItem={({ number, amendmentReason, reviewer, approvedAt }) => (
          <ListRow
            hasChevron
            title={t('reports.revisions.number', { number })}
            subtitle={amendmentReason ?? t('reports.revisions.original')}
            leading={<IconTile icon={FileCheck} tone="success" />}
            onPress={() => router.navigate(`/reports/${id}/revisions/${number}`)}
          >
            <Text variant="caption" className="pt-0.5">
              {joinDetails(reviewer.name, preventWrapping(formatDateTime(approvedAt, timeZone)))}
            </Text>
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon={FileClock}
            title={t('reports.revisions.emptyTitle')}
            message={t('reports.revisions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
