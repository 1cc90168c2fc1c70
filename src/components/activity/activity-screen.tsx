import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { CardSegment, PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { GroupHeading } from '@/components/common/section';
import { ExportButton } from '@/components/exports/export-button';
import { useActivityList } from '@/hooks/activity/use-activity';
import { useTimeZone, useToday } from '@/hooks/departments/use-department';
import { type ActivityListRow, buildActivityRows, EMPTY_ACTIVITY_FILTER } from '@/lib/activity';
import { formatDayHeading } from '@/lib/dates';
import { t } from '@/translations';

import { ActivityFilters } from './activity-filters';
import { ActivityRow } from './activity-row';
import { NoActivity } from './no-activity';

export function ActivityScreen({ initialMemberId }: { initialMemberId?: string }) {
  const timeZone = useTimeZone();
  const today = useToday();
  const [filter, setFilter] = useState({
    ...EMPTY_ACTIVITY_FILTER,
    memberId: initialMemberId ?? null,
  });
  const query = useActivityList(filter);
  const rows = useMemo(
    () => query.data && buildActivityRows(query.data, timeZone),
    [query.data, timeZone],
  );
  const isFiltered = Object.values(filter).some((value) => value !== null);

  function renderRow(row: ActivityListRow) {
    if (row.kind === 'heading') {
      return (
        <View className="pb-2">
          <GroupHeading title={formatDayHeading(row.date, today)} />
        </View>
      );
    }
    return (
      <View className={row.isLast ? 'pb-4' : undefined}>
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <ActivityRow entry={row.entry} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen title={t('activity.title')} actions={<ExportButton list="activity" filters={filter} />}>
      <PagedList
        layout="plain"
        query={{ ...query, data: rows }}
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        header={
          <ContentColumn className="pt-3">
            <ActivityFilters filter={filter} onChange={setFilter} />
          </ContentColumn>
        }
        emptyState={
          isFiltered ? (
            <NoResults hasSearchField={false} onClear={() => setFilter(EMPTY_ACTIVITY_FILTER)} />
          ) : (
            <NoActivity />
          )
        }
      />
      <Fab label={t('activity.note.add')} onPress={() => router.navigate('/activity/note')} />
    </Screen>
  );
}
