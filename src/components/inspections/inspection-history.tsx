import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';

import { EmptyState } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useUnfinishedInspections } from '@/hooks/inspections/use-inspection-drafts';
import { useInspectionHistory } from '@/hooks/inspections/use-inspections';
import { formatDate } from '@/lib/dates';
import { describeViolationCount, listOpenFollowUps } from '@/lib/inspections';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { InspectionPendingMarker, InspectionResultBadge } from './inspection-badges';
import { InspectionDraftNotice, OpenFollowUpNotice } from './inspection-notices';

export function InspectionHistory({ occupancy }: { occupancy: OccupancySummary }) {
  const query = useInspectionHistory(occupancy.id);
  const drafts = useUnfinishedInspections().filter(
    ({ record }) => record.occupancyId === occupancy.id,
  );
  const unstartedFollowUps = listOpenFollowUps(query.data ?? []).filter(
    ({ id }) => !drafts.some(({ record }) => record.previousInspectionId === id),
  );
  const isIncomplete = query.isPartial && query.error !== null;
  const hasHeader = drafts.length > 0 || unstartedFollowUps.length > 0 || isIncomplete;
  const canAdd = !occupancy.removedAt;
  const addButtonProps = {
    label: t('inspections.new'),
    onPress: () => router.navigate(`/occupancies/${occupancy.id}/new-inspection`),
  };

  return (
    <>
      <PagedList
        query={query}
        header={
          hasHeader && (
            <ContentColumn className="gap-3 pt-3">
              {drafts.map((draft) => (
                <InspectionDraftNotice key={draft.record.id} draft={draft} />
              ))}
              {unstartedFollowUps.map((inspection) => (
                <OpenFollowUpNotice key={inspection.id} inspection={inspection} />
              ))}
              {isIncomplete && <Text variant="secondary">{t('inspections.partialHistory')}</Text>}
            </ContentColumn>
          )
        }
        renderItem={(inspection) => (
          <ListRow
            title={formatDate(inspection.date)}
            subtitle={joinDetails(inspection.inspectorName, describeViolationCount(inspection))}
            status={<InspectionResultBadge result={inspection.result} />}
            onPress={() => router.navigate(`/inspections/${inspection.id}`)}
          >
            <InspectionPendingMarker id={inspection.id} />
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t('inspections.empty.title')}
            message={t('inspections.empty.message')}
          >
            {canAdd && <Button icon={Plus} {...addButtonProps} />}
          </EmptyState>
        }
      />
      {canAdd && query.data?.length !== 0 && <Fab {...addButtonProps} />}
    </>
  );
}
